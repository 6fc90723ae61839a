import type { ReactElement } from 'react';

import { formatInteger } from '../../../core/format';
import { Card, FitText, Inline, Pill, Stack, Text } from '../../../ui';
import { useFormatters } from '../../common';
import { listChartPoints } from '../chartPoints';
import type { Report } from '../reports.service';
import { useValueFormatter } from '../useValueFormatter';
import { RankingChart } from './RankingChart';
import { ShareChart } from './ShareChart';
import { TimeSeriesChart } from './TimeSeriesChart';

function ChangePill({ report }: { report: Report }): ReactElement | null {
  const { changePct, unit } = report.headline;
  if (changePct === null) {
    return null;
  }
  if (changePct === 0) {
    return <Pill label="No change" />;
  }
  const isIncrease = changePct > 0;
  const directionTone = isIncrease ? 'success' : 'danger';
  return (
    <Pill
      // More hours worked is neither good nor bad news.
      tone={unit === 'minutes' ? 'neutral' : directionTone}
      label={`${isIncrease ? '↑' : '↓'} ${formatInteger(Math.abs(changePct))}%`}
    />
  );
}

function ReportChart({ report }: { report: Report }): ReactElement | null {
  const points = listChartPoints(report, useValueFormatter());
  const { title } = report.headline;

  if (points.every(point => point.value === 0)) {
    return null;
  }
  if (report.bucket !== null) {
    return points.length > 1 ? <TimeSeriesChart title={title} points={points} /> : null;
  }
  return report.type === 'payments' ? (
    <ShareChart title={title} points={points} />
  ) : (
    <RankingChart points={points} />
  );
}

export function ReportHeadlineCard({ report }: { report: Report }): ReactElement {
  const formatValue = useValueFormatter();
  const { formatDateRange } = useFormatters();
  const { title, unit, value, previousValue, previousStartDate, previousEndDate } = report.headline;
  const previousDates = formatDateRange(previousStartDate, previousEndDate);

  return (
    <Card gap="md">
      <Stack gap="xs">
        <Inline justify="space-between">
          <Text variant="overline">{title}</Text>
          <ChangePill report={report} />
        </Inline>
        <FitText variant="amountMedium" color={Number(value) < 0 ? 'danger' : 'text'}>
          {formatValue(value, unit)}
        </FitText>
        <Text variant="caption">{`vs. ${formatValue(previousValue, unit)} for ${previousDates}`}</Text>
      </Stack>
      <ReportChart report={report} />
    </Card>
  );
}
