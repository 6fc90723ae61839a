import { useState, type ReactElement } from 'react';

import { formatInteger } from '../../../core/format';
import { StatTile, TileRow } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import type { TodaySummary } from '../today.service';
import { OnTheClockSheet } from './OnTheClockSheet';

export function TodayTiles({ summary }: { summary: TodaySummary }): ReactElement {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const [isClockSheetOpen, setIsClockSheetOpen] = useState(false);
  const { date, receiptCount, averageTicket, onTheClock } = summary;

  return (
    <>
      <TileRow>
        <StatTile
          label="Receipts"
          value={formatInteger(receiptCount)}
          onPress={() => navigation.navigate('Sales', { startDate: date, endDate: date })}
        />
        <StatTile label="Avg. ticket" value={formatMoney(averageTicket)} />
        <StatTile
          label="On the clock"
          value={formatInteger(onTheClock.length)}
          onPress={() => setIsClockSheetOpen(true)}
        />
      </TileRow>
      {isClockSheetOpen && (
        <OnTheClockSheet summary={summary} onClose={() => setIsClockSheetOpen(false)} />
      )}
    </>
  );
}
