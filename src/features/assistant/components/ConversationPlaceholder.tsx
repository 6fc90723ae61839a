import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, SkeletonBlock, spacing, Stack } from '../../../ui';
import { QueryState } from '../../common';
import { getSuggestions } from '../suggestedQuestions';
import type { Conversation } from '../useConversation';
import { Suggestions } from './Suggestions';

function TurnSkeleton(): ReactElement {
  return (
    <>
      <Stack align="flex-end">
        <SkeletonBlock height={42} width="62%" radius="lg" />
      </Stack>
      <SkeletonBlock height={140} width="92%" radius="lg" />
    </>
  );
}

/** Stands in for the turns while they load, after they failed to load, and before the first. */
export function ConversationPlaceholder({
  conversation: { turnsQuery, sendQuestion },
}: {
  conversation: Conversation;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <QueryState
        query={turnsQuery}
        skeleton={
          <>
            <TurnSkeleton />
            <TurnSkeleton />
          </>
        }
      >
        {() => (
          <>
            <EmptyState
              icon="chat-processing-outline"
              title="What would you like to know?"
              message="Ask about sales, pay, stock or the schedule. Answers come from your store’s own records."
            />
            <Suggestions wrap suggestions={getSuggestions([])} onSelect={sendQuestion} />
          </>
        )}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.screen, paddingTop: spacing.sm },
});
