import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { createId } from '../../core/api';
import { hasErrorCode } from '../../core/errors';
import { usePagedQuery, type Page, type PagedQuery } from '../../core/queries';
import { useWriteMutation } from '../common';
import { assistantKeys } from './assistant.keys';
import { askQuestion, listTurns, type AssistantTurn, type Question } from './assistant.service';

type TurnPages = InfiniteData<Page<AssistantTurn>>;

/** A question that waits for its answer, or has failed if `errorMessage` is set. */
export interface UnansweredQuestion extends Question {
  errorMessage: string | undefined;
}

export interface Conversation {
  /** Newest first. */
  turnsQuery: PagedQuery<AssistantTurn>;
  unansweredQuestion: UnansweredQuestion | undefined;
  isAnswering: boolean;
  sendQuestion: (question: string) => void;
  retryQuestion: () => void;
}

function prependTurn(data: TurnPages | undefined, turn: AssistantTurn): TurnPages {
  const [firstPage, ...otherPages] = data?.pages ?? [];
  const otherTurns = firstPage?.items.filter(item => item.id !== turn.id) ?? [];
  return {
    pages: [{ ...firstPage, items: [turn, ...otherTurns] }, ...otherPages],
    pageParams: data?.pageParams ?? [null],
  };
}

function getFailureMessage(error: Error): string {
  return hasErrorCode(error, 'rate_limited')
    ? 'That’s a lot of questions. Wait a few minutes and try again.'
    : 'Assistant unavailable, try again';
}

export function useConversation(): Conversation {
  const queryClient = useQueryClient();
  const turnsQuery = usePagedQuery({ queryKey: assistantKeys.turns, fetchPage: listTurns });
  const { mutate, variables, error, isPending, isSuccess } = useWriteMutation({
    mutationFn: askQuestion,
    invalidates: ['assistant'],
    errorDisplay: 'inline',
    onSuccess: turn => {
      queryClient.setQueryData<TurnPages>(assistantKeys.turns, data => prependTurn(data, turn));
      AccessibilityInfo.announceForAccessibility(turn.spokenText);
    },
  });

  // After a timeout, a refetch can bring the turn of a request that appeared to fail.
  const isAnswered = isSuccess || turnsQuery.data?.some(turn => turn.id === variables?.id);

  return {
    turnsQuery,
    unansweredQuestion:
      variables && !isAnswered
        ? { ...variables, errorMessage: error ? getFailureMessage(error) : undefined }
        : undefined,
    isAnswering: isPending,
    sendQuestion: question => mutate({ id: createId(), question }),
    retryQuestion: () => variables && mutate(variables),
  };
}
