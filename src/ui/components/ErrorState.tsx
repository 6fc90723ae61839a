import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';

type ErrorStateProps = Partial<Omit<EmptyStateProps, 'action'>> & {
  message: string;
  /** Omit when a retry cannot succeed, e.g. for a deleted record. */
  onRetry?: () => void;
  isRetrying?: boolean;
};

export function ErrorState({
  icon = 'alert-circle-outline',
  title = 'This didn’t load',
  tone = 'danger',
  onRetry,
  isRetrying,
  ...emptyStateProps
}: ErrorStateProps) {
  return (
    <EmptyState
      {...emptyStateProps}
      icon={icon}
      title={title}
      tone={tone}
      action={
        onRetry && (
          <Button
            label="Try again"
            variant="secondary"
            icon="refresh"
            loading={isRetrying}
            onPress={onRetry}
          />
        )
      }
    />
  );
}
