import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../../core/format';
import { Inline, ProgressBar, Stack, Text } from '../../../ui';
import type { AnswerRow } from '../assistant.service';

interface AnswerRowsProps {
  rows: AnswerRow[];
  omittedRowCount: number;
}

/** A ranking where the rows have a `fraction`, and otherwise a table. */
export function AnswerRows({ rows, omittedRowCount }: AnswerRowsProps): ReactElement {
  return (
    <Stack gap="sm">
      {rows.map(({ label, detail, value, fraction }, index) => (
        <Stack key={index} gap="xs" accessible>
          <Inline align="flex-start">
            <Stack fill gap="xxs">
              <Text variant="captionMedium">{label}</Text>
              {detail ? <Text variant="caption">{detail}</Text> : null}
            </Stack>
            <Text variant="caption" align="right" tabular style={styles.value}>
              {value}
            </Text>
          </Inline>
          {fraction !== null && (
            <View aria-hidden>
              <ProgressBar fraction={fraction} label={label} />
            </View>
          )}
        </Stack>
      ))}
      {omittedRowCount > 0 && (
        <Text variant="caption">and {formatInteger(omittedRowCount)} more</Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '62%' },
});
