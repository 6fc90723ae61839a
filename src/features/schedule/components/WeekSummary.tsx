import type { ReactElement } from 'react';

import { formatDuration } from '../../../core/format';
import { Inline, Pill, Stack, Text } from '../../../ui';
import { OfflineHint, useFormatters, WriteButton } from '../../common';
import type { Week } from '../schedule.service';

interface WeekSummaryProps {
  week: Week;
  onCopy: () => void;
  onPublish: () => void;
}

/** The week's totals, beside its next step. */
export function WeekSummary({ week, onCopy, onPublish }: WeekSummaryProps): ReactElement {
  const { formatMoney } = useFormatters();
  const isEmpty = week.scheduledMinutes === 0;

  return (
    <>
      <Inline>
        <Stack fill gap="xxs">
          <Text variant="bodyStrong">
            {isEmpty ? 'No shifts yet' : `${formatDuration(week.scheduledMinutes)} scheduled`}
          </Text>
          <Text variant="caption">
            {isEmpty ? 'Tap + to add one' : `${formatMoney(week.hourlyCost)} in hourly pay`}
          </Text>
        </Stack>
        {isEmpty ? (
          <WriteButton
            label="Copy last week"
            variant="secondary"
            size="small"
            offlineMessage={null}
            onPress={onCopy}
          />
        ) : week.published ? (
          <Pill label="Published" tone="success" icon="check" />
        ) : (
          <WriteButton label="Publish" size="small" offlineMessage={null} onPress={onPublish} />
        )}
      </Inline>
      <OfflineHint message="Reconnect to change the schedule" />
    </>
  );
}
