import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getDatePart } from '../../../core/format';
import { spacing, Stack, Text, useLayoutSize } from '../../../ui';
import { loadNextPage, NextPageStatus, useFormatters } from '../../common';
import type { AssistantTurn } from '../assistant.service';
import { getSuggestions } from '../suggestedQuestions';
import type { Conversation } from '../useConversation';
import { useReadAloud } from '../useReadAloud';
import { Suggestions } from './Suggestions';
import { TurnView } from './TurnView';
import { UnansweredQuestionView } from './UnansweredQuestionView';

/**
 * The list is inverted: offset 0 is the newest turn, so neither the keyboard nor an older page
 * moves it. Its header is therefore at the bottom, and its footer at the top.
 */
export function TurnList({ conversation }: { conversation: Conversation }): ReactElement {
  const { turnsQuery, unansweredQuestion, sendQuestion, retryQuestion } = conversation;
  const turns = turnsQuery.data ?? [];
  const listRef = useRef<FlatList<AssistantTurn>>(null);
  const { speakingTurnId, toggleSpeech } = useReadAloud();
  const { formatRelativeDate } = useFormatters();

  const listSize = useLayoutSize();
  const headerSize = useLayoutSize();
  const newestTurnSize = useLayoutSize();

  // An answer that is taller than the list is shown from its first line, not from its last row.
  const overflow = newestTurnSize.height + headerSize.height + 2 * spacing.md - listSize.height;
  const offset = unansweredQuestion ? 0 : Math.max(overflow, 0);
  const newestId = unansweredQuestion?.id ?? turns[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [newestId, offset]);

  function renderTurn(turn: AssistantTurn, index: number): ReactElement {
    // An answer says "today" and "this week" as of the day when it was asked.
    const date = getDatePart(turn.createdAt);
    const earlierTurn = turns[index + 1];
    const isFirstOfDay = !earlierTurn || getDatePart(earlierTurn.createdAt) !== date;
    return (
      <Stack style={styles.turn} onLayout={index === 0 ? newestTurnSize.onLayout : undefined}>
        {isFirstOfDay && (
          <Text variant="overline" align="center">
            {formatRelativeDate(date, 'weekday')}
          </Text>
        )}
        <TurnView
          turn={turn}
          isSpeaking={turn.id === speakingTurnId}
          onToggleSpeech={() => toggleSpeech(turn)}
        />
      </Stack>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      onLayout={listSize.onLayout}
      data={turns}
      keyExtractor={turn => turn.id}
      renderItem={({ item, index }) => renderTurn(item, index)}
      onEndReached={() => loadNextPage(turnsQuery)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View onLayout={headerSize.onLayout}>
          {unansweredQuestion ? (
            <UnansweredQuestionView question={unansweredQuestion} onRetry={retryQuestion} />
          ) : (
            <Suggestions
              key={turns[0]?.id}
              suggestions={getSuggestions(turns)}
              onSelect={sendQuestion}
            />
          )}
        </View>
      }
      ListFooterComponent={turnsQuery.hasNextPage ? <NextPageStatus query={turnsQuery} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  turn: { paddingBottom: spacing.md },
});
