import type { ReactElement } from 'react';

import { formatInteger, formatWeekday } from '../../../core/format';
import { useIsOnline } from '../../../stores/connectivity.store';
import { HeroCard, Pill, Text } from '../../../ui';
import { useFormatters } from '../../common';
import type { TodaySummary } from '../today.service';
import { HourlySalesChart } from './HourlySalesChart';

const CAPTION_PROPS = { variant: 'caption', color: 'textSecondaryOnDark' } as const;

function LastWeekComparison({ summary }: { summary: TodaySummary }): ReactElement {
  const { formatMoney } = useFormatters();
  const { date, grossSales, changePct } = summary.comparison;
  const baseline = `last ${formatWeekday(date, 'long')} at this time`;

  if (changePct === null) {
    return <Text {...CAPTION_PROPS}>{`No sales ${baseline}`}</Text>;
  }
  // Before the first sale, every morning would otherwise read as a 100% drop.
  if (summary.receiptCount === 0) {
    return <Text {...CAPTION_PROPS}>{`${formatMoney(grossSales)} ${baseline}`}</Text>;
  }
  if (changePct === 0) {
    return <Text {...CAPTION_PROPS}>{`Level with ${baseline}`}</Text>;
  }
  const isIncrease = changePct > 0;
  const percent = `${formatInteger(Math.abs(changePct))}%`;

  return (
    <Text
      {...CAPTION_PROPS}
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
      <LastWeekComparison summary={summary} />
      <HourlySalesChart salesByHour={summary.salesByHour} currentHour={summary.currentHour} />
    </HeroCard>
  );
}
