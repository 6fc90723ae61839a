import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useIsOnline } from '../../../stores/connectivity.store';
import { IconButton, Inline, sizes, Stack, Text, TextField } from '../../../ui';
import { OfflineHint } from '../../common';
import { MAX_QUESTION_LENGTH } from '../assistant.service';

const MIN_LENGTH_WITH_COUNTER = 400;

interface QuestionComposerProps {
  isAnswering: boolean;
  onSend: (question: string) => void;
}

export function QuestionComposer({ isAnswering, onSend }: QuestionComposerProps): ReactElement {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const canSend = isOnline && !isAnswering && text.trim() !== '';

  function submitQuestion(): void {
    if (canSend) {
      onSend(text.trim());
      setText('');
      // The keyboard would cover most of the answer.
      Keyboard.dismiss();
    }
  }

  return (
    <>
      <Inline gap="sm">
        <Stack fill>
          <TextField
            label="Ask about your store"
            isLabelHidden
            placeholder="Ask a question"
            value={text}
            maxLength={MAX_QUESTION_LENGTH}
            returnKeyType="send"
            submitBehavior="submit"
            onChangeText={setText}
            onSubmitEditing={submitQuestion}
          />
        </Stack>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          size={sizes.input}
          disabled={!canSend}
          onPress={submitQuestion}
        />
      </Inline>
      {text.length >= MIN_LENGTH_WITH_COUNTER && (
        <Text variant="caption" tabular>
          {text.length} of {MAX_QUESTION_LENGTH} characters
        </Text>
      )}
      <OfflineHint message="Reconnect to ask a question" />
    </>
  );
}
