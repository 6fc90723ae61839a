import type { ReactElement } from 'react';

import { useIsOnline } from '../../stores/connectivity.store';
import { ConfirmDialog, type ConfirmDialogProps } from '../../ui';
import type { WriteMutation } from './useWriteMutation';

type WriteConfirmDialogProps<Result, Variables> = Pick<
  ConfirmDialogProps,
  'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'isDestructive' | 'children'
> & {
  mutation: WriteMutation<Result, Variables>;
  variables: Variables;
  onClose: () => void;
};

/** Runs `mutation` on confirmation and closes on success. Open while mounted. */
export function WriteConfirmDialog<Result, Variables>({
  mutation,
  variables,
  onClose,
  ...dialogProps
}: WriteConfirmDialogProps<Result, Variables>): ReactElement {
  const isOnline = useIsOnline();

  function closeDialog(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isConfirming={mutation.isPending}
      isConfirmDisabled={!isOnline}
      error={isOnline ? mutation.errorMessage : 'Reconnect to make this change'}
      onConfirm={() => mutation.mutate(variables, { onSuccess: onClose })}
      onCancel={closeDialog}
    />
  );
}
