import type { ReactElement } from 'react';

import { ListRow, RowGroup, SectionHeader } from '../../../ui';
import { useFormatters } from '../../common';
import type { Adjustment } from '../pay.service';

export function AdjustmentList({
  adjustments,
}: {
  adjustments: Adjustment[];
}): ReactElement | null {
  const { formatDateRange, formatSignedMoney } = useFormatters();

  if (adjustments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Adjustments" detail="Included in this pay" />
      <RowGroup>
        {adjustments.map(({ id, cause, amount, sourceStartDate, sourceEndDate }) => (
          <ListRow
            key={id}
            icon="history"
            title={cause}
            subtitle={`For ${formatDateRange(sourceStartDate, sourceEndDate)}`}
            value={formatSignedMoney(amount)}
            valueColor={amount.startsWith('-') ? 'danger' : 'success'}
          />
        ))}
      </RowGroup>
    </>
  );
}
