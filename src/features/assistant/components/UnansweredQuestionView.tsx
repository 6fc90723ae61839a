import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, Inline, Notice, Stack, Text } from '../../../ui';
import { WriteButton } from '../../common';
import type { UnansweredQuestion } from '../useConversation';
import { AnswerBubble, QuestionBubble } from './Bubbles';

interface UnansweredQuestionViewProps {
  question: UnansweredQuestion;
  onRetry: () => void;
}

export function UnansweredQuestionView({
  question: { question, errorMessage },
  onRetry,
}: UnansweredQuestionViewProps): ReactElement {
  return (
    <Stack>
      <QuestionBubble question={question} />
      <AnswerBubble>
        {errorMessage ? (
          <>
            <Notice tone="danger" message={errorMessage} />
            <WriteButton
              label="Try again"
              variant="secondary"
              size="small"
              icon="refresh"
              offlineMessage={null}
              onPress={onRetry}
            />
          </>
        ) : (
          <Inline gap="sm" accessible role="status">
            <ActivityIndicator aria-hidden color={colors.accentText} />
            <Text color="textSecondary">Looking that up…</Text>
          </Inline>
        )}
      </AnswerBubble>
    </Stack>
  );
}
