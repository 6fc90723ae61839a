import { useState } from 'react';

import { ApiError, getErrorMessage } from '../../core/errors';
import type { PhotoSource } from '../../core/platform';
import { useServices } from '../../core/services';
import { ACCOUNT_ERROR_MESSAGES, useRemovePhoto, useUploadPhoto } from './useAccount';

export type PhotoAction = PhotoSource | 'remove';

interface PhotoEditor {
  pendingAction: PhotoAction | null;
  isSaving: boolean;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
  runAction: (action: PhotoAction) => Promise<void>;
  openSettings: () => void;
}

const DEVICE_ERROR_MESSAGES: Record<PhotoAction, string> = {
  camera: 'Couldn’t open the camera. Try again, or choose from your library.',
  library: 'Couldn’t open that photo. Try again, or choose another one.',
  remove: 'Couldn’t remove your photo. Please try again.',
};

/** Replaces or removes the current user's photo, and calls `onSaved` once the server confirms. */
export function usePhotoEditor(onSaved: () => void): PhotoEditor {
  const { permissions, photoPicker } = useServices();
  const upload = useUploadPhoto();
  const removal = useRemovePhoto();
  const [pendingAction, setPendingAction] = useState<PhotoAction | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function requestCameraAccess(): Promise<boolean> {
    const result = await permissions.requestCamera();
    setIsCameraDenied(result === 'denied');
    if (result === 'unavailable') {
      setErrorMessage('This device has no camera. Choose from your library instead.');
    }
    return result === 'granted';
  }

  async function replacePhoto(source: PhotoSource): Promise<void> {
    if (source === 'camera' && !(await requestCameraAccess())) {
      return;
    }
    const photo = await photoPicker.pickPhoto(source);
    if (photo) {
      await upload.mutateAsync(photo, { onSuccess: onSaved });
    }
  }

  async function runAction(action: PhotoAction): Promise<void> {
    setPendingAction(action);
    setIsCameraDenied(false);
    setErrorMessage(undefined);
    try {
      if (action === 'remove') {
        await removal.mutateAsync(undefined, { onSuccess: onSaved });
      } else {
        await replacePhoto(action);
      }
    } catch (error) {
      setErrorMessage(
        error instanceof ApiError
          ? getErrorMessage(error, ACCOUNT_ERROR_MESSAGES)
          : DEVICE_ERROR_MESSAGES[action],
      );
    } finally {
      setPendingAction(null);
    }
  }

  function openSettings(): void {
    permissions
      .openSettings()
      .catch(() => setErrorMessage('Couldn’t open Settings. Open it from your home screen.'));
  }

  const isSaving = upload.isPending || removal.isPending;
  return { pendingAction, isSaving, isCameraDenied, errorMessage, runAction, openSettings };
}
