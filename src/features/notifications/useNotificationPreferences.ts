import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useWriteMutation, type WriteMutation } from '../common';
import { notificationKeys } from './notifications.keys';
import {
  listPreferences,
  savePreference,
  type NotificationPreference,
} from './notifications.service';

/** One entry for each type that the user's role can receive. */
export function useNotificationPreferences(): UseQueryResult<NotificationPreference[]> {
  return useQuery({ queryKey: notificationKeys.preferences, queryFn: listPreferences });
}

export function useSavePreference(): WriteMutation<NotificationPreference, NotificationPreference> {
  const queryClient = useQueryClient();

  return useWriteMutation({
    mutationFn: savePreference,
    invalidates: [],
    onSuccess: saved =>
      queryClient.setQueryData<NotificationPreference[]>(
        notificationKeys.preferences,
        preferences => preferences?.map(entry => (entry.type === saved.type ? saved : entry)),
      ),
  });
}
