import type { ReactElement } from 'react';

import { addDays } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { ListRow, Pill, RowGroup, SectionHeader } from '../../../ui';
import { useFormatters } from '../../common';
import type { SalaryGroup } from '../team.service';
import { useRateFormatter } from '../useRateFormatter';
import { useUpdateSalaryGroup } from '../useSalaryGroups';
import { ScheduledChangeRow } from './ScheduledChangeRow';

export function RateHistory({ group: { id, rates } }: { group: SalaryGroup }): ReactElement {
  const { today } = useSession();
  const { formatDate, formatDateRange } = useFormatters();
  const formatRate = useRateFormatter();
  const update = useUpdateSalaryGroup(id, 'Change cancelled');
  // `rates` is sorted newest first, so the rates before this index are scheduled.
  const currentIndex = rates.findIndex(rate => !rate.effectiveDate || rate.effectiveDate <= today);

  function formatValidity(startDate: string | null, nextStartDate?: string | null): string {
    if (!nextStartDate) {
      return startDate ? `Since ${formatDate(startDate)}` : 'From the start';
    }
    const endDate = addDays(nextStartDate, -1);
    return startDate ? formatDateRange(startDate, endDate) : `Through ${formatDate(endDate)}`;
  }

  return (
    <>
      <SectionHeader title="Rate history" />
      <RowGroup>
        {rates.map((rate, index) =>
          index < currentIndex && rate.effectiveDate ? (
            <ScheduledChangeRow
              key={rate.effectiveDate}
              title={formatRate(rate)}
              effectiveDate={rate.effectiveDate}
              mutation={update}
              revertVariables={{ ...rates[index + 1], effectiveDate: rate.effectiveDate }}
            />
          ) : (
            <ListRow
              key={rate.effectiveDate ?? 'first'}
              icon={index === currentIndex ? 'cash-multiple' : 'history'}
              iconTone={index === currentIndex ? 'accent' : 'neutral'}
              title={formatRate(rate)}
              subtitle={formatValidity(rate.effectiveDate, rates[index - 1]?.effectiveDate)}
              trailing={index === currentIndex && <Pill tone="success" label="Current" />}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
