import type { ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Button, Notice, Sheet, Stack } from '../../../ui';
import { OfflineHint, WriteButton } from '../../common';
import { usePhotoEditor } from '../usePhotoEditor';

const ACTION_BUTTONS = [
  { action: 'camera', label: 'Take a photo', icon: 'camera-outline', variant: 'secondary' },
  { action: 'library', label: 'Choose from library', icon: 'image-outline', variant: 'secondary' },
  { action: 'remove', label: 'Remove photo', icon: 'trash-can-outline', variant: 'danger' },
] as const;

/** Stays open during the picker and the upload: iOS cannot present a picker over a closing modal. */
export function PhotoSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { user } = useSession();
  const { pendingAction, isSaving, isCameraDenied, errorMessage, runAction, openSettings } =
    usePhotoEditor(onClose);
  const buttons = ACTION_BUTTONS.filter(({ action }) => action !== 'remove' || user.photoUrl);

  // Closing during an upload would hide its failure.
  function requestClose(): void {
    if (!isSaving) {
      onClose();
    }
  }

  return (
    <Sheet title="Your photo" subtitle="Only your store’s team can see it." onClose={requestClose}>
      <Stack gap="sm">
        {isCameraDenied && (
          <>
            <Notice
              tone="warning"
              icon="camera-off-outline"
              title="Camera access is off"
              message="Allow Salonside to use the camera in Settings, then try again."
            />
            <Button label="Open Settings" icon="cog-outline" onPress={openSettings} />
          </>
        )}
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        {buttons.map(({ action, ...buttonProps }) => (
          <WriteButton
            key={action}
            {...buttonProps}
            offlineMessage={null}
            loading={pendingAction === action}
            disabled={pendingAction !== null && pendingAction !== action}
            onPress={() => runAction(action)}
          />
        ))}
        <OfflineHint message="Reconnect to change your photo" />
      </Stack>
    </Sheet>
  );
}
