import type { ReactElement } from 'react';

import { useIsOnline } from '../../stores/connectivity.store';
import { Button, IconButton, Stack, Text, type ButtonProps, type IconButtonProps } from '../../ui';

/** Says why the nearby actions are disabled. Renders nothing while online. */
export function OfflineHint({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : (
    <Text variant="caption" align="center">
      {message}
    </Text>
  );
}

interface WriteButtonProps extends ButtonProps {
  /** Such as "Reconnect to send a request". Buttons in a row pass null and share one `OfflineHint`. */
  offlineMessage: string | null;
}

/** A button that starts a write, and is therefore disabled while offline. */
export function WriteButton({
  offlineMessage,
  disabled,
  style,
  ...buttonProps
}: WriteButtonProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <Stack gap="sm" style={style}>
      <Button {...buttonProps} disabled={disabled || !isOnline} />
      {offlineMessage !== null && <OfflineHint message={offlineMessage} />}
    </Stack>
  );
}

/** For a header action, where the offline banner beside it gives the reason. */
export function WriteIconButton({ disabled, ...buttonProps }: IconButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return <IconButton {...buttonProps} disabled={disabled || !isOnline} />;
}
