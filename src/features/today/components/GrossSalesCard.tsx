import type { ReactElement } from 'react';

import { formatInteger, formatWeekday } from '../../../core/format';
import { useIsOnline } from '../../../stores/connectivity.store';
import { HeroCard, Pill, Text } from '../../../ui';
import { useFormatters } from '../../common';
import type { TodaySummary } from '../today.service';
import { HourlySalesChart } from './HourlySalesChart';

function LastWeekComparison({ date, changePct }: TodaySummary['comparison']): ReactElement {
  const baseline = `last ${formatWeekday(date, 'long')} at this time`;

  if (changePct === null || changePct === 0) {
    return (
      <Text variant="caption" color="textSecondaryOnDark">
        {changePct === null ? `No sales ${baseline}` : `Level with ${baseline}`}
      </Text>
    );
  }
  const isIncrease = changePct > 0;
  const percent = `${formatInteger(Math.abs(changePct))}%`;

  return (
    <Text
      variant="caption"
      color="textSecondaryOnDark"
      accessibilityLabel={`${isIncrease ? 'Up' : 'Down'} ${percent} from ${baseline}`}
    >
      <Text variant="label" color={isIncrease ? 'successOnDark' : 'dangerOnDark'}>
        {`${isIncrease ? '↑' : '↓'} ${percent}`}
      </Text>
      {` vs. ${baseline}`}
    </Text>
  );
}

export function GrossSalesCard({ summary }: { summary: TodaySummary }): ReactElement {
  const isOnline = useIsOnline();
  const { formatMoney } = useFormatters();

  return (
    <HeroCard
      overline="Gross sales"
      amount={formatMoney(summary.grossSales)}
      badge={isOnline && <Pill tone="onDark" icon="circle" label="Live" />}
    >
      <LastWeekComparison {...summary.comparison} />
      <HourlySalesChart salesByHour={summary.salesByHour} currentHour={summary.currentHour} />
    </HeroCard>
  );
}
