import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Divider, fonts, IconButton, Inline, Stack, Text } from '../../../ui';
import type { AssistantTurn } from '../assistant.service';
import { LINK_LABELS, useOpenAnswerLink } from '../useOpenAnswerLink';
import { AnswerRows } from './AnswerRows';
import { AnswerBubble, QuestionBubble } from './Bubbles';

interface TurnViewProps {
  turn: AssistantTurn;
  isSpeaking: boolean;
  onToggleSpeech: () => void;
}

export function TurnView({ turn, isSpeaking, onToggleSpeech }: TurnViewProps): ReactElement {
  const openLink = useOpenAnswerLink();
  const { link, rows } = turn;

  return (
    <Stack>
      <QuestionBubble question={turn.question} />
      <AnswerBubble>
        <Text selectable>
          {turn.segments.map(({ text, isStrong }, index) => (
            <Text key={index} style={isStrong && styles.strong}>
              {text}
            </Text>
          ))}
        </Text>
        {rows.length > 0 && <AnswerRows rows={rows} omittedRowCount={turn.omittedRowCount} />}
        <Divider />
        <Inline justify={link ? 'space-between' : 'flex-end'} style={styles.actions}>
          {link && (
            <Button
              label={LINK_LABELS[link.screen]}
              variant="text"
              size="small"
              trailingIcon="chevron-right"
              onPress={() => openLink(link)}
              style={styles.link}
            />
          )}
          <IconButton
            icon={isSpeaking ? 'stop' : 'volume-high'}
            label={isSpeaking ? 'Stop reading' : 'Read aloud'}
            variant={isSpeaking ? 'primary' : 'accent'}
            onPress={onToggleSpeech}
          />
        </Inline>
      </AnswerBubble>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.bold },
  actions: { marginVertical: -2 },
  link: { flexShrink: 1 },
});
