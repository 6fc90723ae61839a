import type { ReactElement } from 'react';

import { isZero } from '../../../core/format';
import { ListRow, RowGroup } from '../../../ui';
import { useFormatters } from '../../common';
import type { PayBreakdown } from '../pay.service';
import { formatCommissionLine, formatHourlyLine } from '../payText';

/** The amounts that add up to a period's pay, each with its calculation. */
export function PayParts({ breakdown }: { breakdown: PayBreakdown }): ReactElement {
  const formatters = useFormatters();
  const { formatMoney, formatSignedMoney } = formatters;
  const hourlyLines = breakdown.hourlyLines.map(line => formatHourlyLine(line, formatters));
  const commissionLines = breakdown.commissionLines.map(line =>
    formatCommissionLine(line, formatters),
  );
  const bonusNames = breakdown.days.flatMap(day => day.bonuses.map(bonus => bonus.name));

  return (
    <>
      <RowGroup>
        <ListRow
          icon="clock-outline"
          title="Hourly"
          subtitle={hourlyLines.join('\n') || 'No hours clocked'}
          value={formatMoney(breakdown.hourlyPay)}
        />
        <ListRow
          icon="percent-outline"
          title="Commission"
          subtitle={commissionLines.join('\n') || 'No sales'}
          value={formatMoney(breakdown.commission)}
        />
        {bonusNames.length > 0 && (
          <ListRow
            icon="trophy-outline"
            title="Bonuses"
            subtitle={bonusNames.join('\n')}
            value={formatMoney(breakdown.bonusTotal)}
          />
        )}
        {breakdown.adjustments.length > 0 && (
          <ListRow
            icon="history"
            title="Adjustments"
            subtitle="Changes to closed pay periods"
            value={formatSignedMoney(breakdown.adjustmentTotal)}
          />
        )}
      </RowGroup>
      {!isZero(breakdown.tipTotal) && (
        <RowGroup>
          <ListRow
            icon="hand-coin-outline"
            title="Tips"
            subtitle="On top of the total above"
            value={formatMoney(breakdown.tipTotal)}
          />
        </RowGroup>
      )}
    </>
  );
}
