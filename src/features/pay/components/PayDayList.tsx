import type { ReactElement } from 'react';

import { ListRow, Pill, RowGroup, SectionHeader } from '../../../ui';
import { useFormatters } from '../../common';
import type { PayDay } from '../pay.service';
import { formatWorkedTime } from '../payText';

interface PayDayListProps {
  days: PayDay[];
  onSelect: (day: PayDay) => void;
}

export function PayDayList({ days, onSelect }: PayDayListProps): ReactElement {
  const { formatDate, formatMoney } = useFormatters();

  return (
    <>
      <SectionHeader title="By day" />
      <RowGroup>
        {days.map(day => (
          <ListRow
            key={day.date}
            title={formatDate(day.date, 'weekday')}
            subtitle={formatWorkedTime(day)}
            value={formatMoney(day.earnedPay)}
            trailing={
              day.punches.some(punch => punch.isFlagged) && (
                <Pill tone="warning" label="Needs review" />
              )
            }
            hasChevron
            onPress={() => onSelect(day)}
          />
        ))}
      </RowGroup>
    </>
  );
}
