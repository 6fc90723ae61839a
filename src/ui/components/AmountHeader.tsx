import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens';
import { FitText } from './FitText';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

type AmountHeaderProps = {
  amount: string;
  overline?: string;
  caption?: string;
  /** Greys and strikes through an amount that does not count, such as a voided total. */
  isStruckThrough?: boolean;
  /** Status `Pill`s. */
  children?: ReactNode;
};

/** The large centred amount at the top of a detail screen. */
export function AmountHeader({
  amount,
  overline,
  caption,
  isStruckThrough = false,
  children,
}: AmountHeaderProps) {
  return (
    <Stack gap="xxs" style={styles.header}>
      {overline ? (
        <Text variant="overline" align="center">
          {overline}
        </Text>
      ) : null}
      <FitText
        align="center"
        color={isStruckThrough ? 'textSecondary' : 'text'}
        style={isStruckThrough && styles.struckThrough}
      >
        {amount}
      </FitText>
      {caption ? (
        <Text variant="caption" align="center">
          {caption}
        </Text>
      ) : null}
      {children ? (
        <Inline wrap gap="xs" justify="center" style={styles.pills}>
          {children}
        </Inline>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.xs },
  struckThrough: { textDecorationLine: 'line-through' },
  pills: { marginTop: 6 },
});
