import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  spacing,
  Stack,
  Text,
} from '../../../ui';
import { PersonAvatar, useFormatters } from '../../common';
import { describeHistoryEntry, listHistoryChanges, type HistoryChange } from '../historyText';
import type { HistoryEntry } from '../receipts.types';

export function ReceiptHistory({ entries }: { entries: HistoryEntry[] }): ReactElement | null {
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>
        {entries.map(entry => (
          <HistoryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </>
  );
}

/** A row with changed values expands to show them. */
function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { formatDateTime, formatMoney } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = listHistoryChanges(entry, formatMoney);
  const hasChanges = changes.length > 0;
  const detail = entry.after.email ?? (entry.reason && `“${entry.reason}”`);

  return (
    <View>
      <ListRow
        leading={
          entry.actor ? <PersonAvatar person={entry.actor} /> : <IconTile icon="cash-register" />
        }
        title={describeHistoryEntry(entry)}
        titleColor={entry.action === 'emailFailed' ? 'danger' : undefined}
        subtitle={[detail, formatDateTime(entry.createdAt)].filter(Boolean).join('\n')}
        onPress={hasChanges ? () => setIsExpanded(!isExpanded) : undefined}
        accessory={
          hasChanges && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          )
        }
      />
      {isExpanded && (
        <Card variant="inset" gap="md" style={styles.changes}>
          {changes.map(change => (
            <ChangedValue key={change.label} {...change} />
          ))}
        </Card>
      )}
    </View>
  );
}

function ChangedValue({ label, before, after }: HistoryChange): ReactElement {
  return (
    <Stack gap="xxs">
      <Text variant="overline">{label}</Text>
      <Text variant="caption" aria-label={`Was ${before}`} style={styles.before}>
        {before}
      </Text>
      <Text variant="captionMedium" color="text" aria-label={`Now ${after}`}>
        {after}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  changes: { marginHorizontal: spacing.card, marginBottom: spacing.card },
  before: { textDecorationLine: 'line-through' },
});
