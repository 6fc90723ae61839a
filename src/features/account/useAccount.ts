import { useQueryClient } from '@tanstack/react-query';

import type { User } from '../../core/api';
import type { ErrorMessages } from '../../core/errors';
import type { PickedPhoto } from '../../core/platform';
import { queryRoots } from '../../core/queries';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useWriteMutation, type WriteMutation } from '../common';
import {
  changePin,
  deleteAccount,
  removePhoto,
  updateProfile,
  uploadPhoto,
  type PinChange,
  type ProfileUpdate,
} from './account.service';

export const ACCOUNT_ERROR_MESSAGES: ErrorMessages = {
  wrong_pin: 'That isn’t your current PIN',
  account_locked:
    'Too many wrong PINs. Try again in 15 minutes, or ask a manager to reset your PIN.',
  last_manager:
    'You’re the only active manager. Make someone else a manager under Team, then try again.',
  payload_too_large: 'That photo is over 10 MB. Choose a smaller one.',
  photo_resolution_too_high: 'That photo is over 50 megapixels. Choose a smaller one.',
  photo_unreadable: 'We couldn’t read that file as a photo. Choose a JPEG or PNG.',
};

/** A write that responds with the current user, who then replaces the cached one. */
function useUserMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<User>,
  successMessage: string,
): WriteMutation<User, Variables> {
  const queryClient = useQueryClient();

  return useWriteMutation({
    mutationFn,
    onSuccess: user => queryClient.setQueryData(queryRoots.me, user),
    invalidates: ROOTS_BY_EVENT['employee.updated'],
    successMessage,
    errorDisplay: 'inline',
  });
}

export function useUpdateProfile(): WriteMutation<User, ProfileUpdate> {
  return useUserMutation(updateProfile, 'Profile saved');
}

export function useUploadPhoto(): WriteMutation<User, PickedPhoto> {
  return useUserMutation(uploadPhoto, 'Photo updated');
}

export function useRemovePhoto(): WriteMutation<User> {
  return useUserMutation(removePhoto, 'Photo removed');
}

export function useChangePin(): WriteMutation<void, PinChange> {
  return useWriteMutation({
    mutationFn: changePin,
    invalidates: [],
    successMessage: 'PIN changed',
    errorDisplay: 'inline',
  });
}

export function useDeleteAccount(): WriteMutation<void> {
  return useWriteMutation({ mutationFn: deleteAccount, invalidates: [], errorDisplay: 'inline' });
}
