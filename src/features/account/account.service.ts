import { api, type Schema, type User } from '../../core/api';
import { ApiError } from '../../core/errors';
import type { PickedPhoto } from '../../core/platform';

export type ProfileUpdate = Schema<'ProfileUpdate'>;
export type PinChange = Schema<'PinChange'>;

// The default timeout is too short for a photo on a slow uplink.
const UPLOAD_TIMEOUT_MS = 60_000;
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export function updateProfile(body: ProfileUpdate): Promise<User> {
  return api.patch('/me', { body });
}

export function changePin(body: PinChange): Promise<void> {
  return api.post('/me/pin', { body });
}

export async function uploadPhoto({ file, byteCount = 0 }: PickedPhoto): Promise<User> {
  // The server refuses in mid-upload, which can reset the connection and so look like being offline.
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new ApiError(null, {
      code: 'payload_too_large',
      message: `The photo has ${byteCount} bytes; the limit is ${MAX_PHOTO_BYTES}`,
    });
  }
  const body = new FormData();
  // React Native's FormData also accepts a `LocalFile`, which the DOM types do not declare.
  body.append('photo', file as Blob);
  return api.put('/me/photo', { body, timeout: UPLOAD_TIMEOUT_MS });
}

export function removePhoto(): Promise<User> {
  return api.delete('/me/photo');
}

export function deleteAccount(): Promise<void> {
  return api.delete('/me');
}
