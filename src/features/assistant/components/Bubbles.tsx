import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, colors, radii, spacing, Text } from '../../../ui';

export function QuestionBubble({ question }: { question: string }): ReactElement {
  return (
    <View style={styles.question}>
      <Text color="textOnDark" selectable>
        {question}
      </Text>
    </View>
  );
}

export function AnswerBubble({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.answer}>{children}</Card>;
}

const TAIL_RADIUS = 4;

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radii.lg,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  answer: { marginRight: spacing.xl, borderBottomLeftRadius: TAIL_RADIUS },
});
