import { useRef } from 'react';

import { createId } from '../../core/api';
import { usePagedQuery, type PagedQuery } from '../../core/queries';
import { useWriteMutation, type WriteMutation } from '../common';
import { teamKeys } from './team.keys';
import { listMessages, sendMessage, type TeamMessage } from './team.service';

/** Newest first. */
export function useMessages(): PagedQuery<TeamMessage> {
  return usePagedQuery({ queryKey: teamKeys.messages, fetchPage: listMessages });
}

export function useSendMessage(): WriteMutation<TeamMessage, { text: string }> {
  // A retry of the same text reuses its id, so a timed-out request cannot notify the team twice.
  const unconfirmedMessageRef = useRef<{ id: string; text: string }>(null);

  return useWriteMutation({
    mutationFn: ({ text }) => {
      if (unconfirmedMessageRef.current?.text !== text) {
        unconfirmedMessageRef.current = { id: createId(), text };
      }
      return sendMessage(unconfirmedMessageRef.current);
    },
    onSuccess: () => {
      unconfirmedMessageRef.current = null;
    },
    invalidates: ['messages'],
    successMessage: 'Message sent',
    errorDisplay: 'inline',
  });
}
