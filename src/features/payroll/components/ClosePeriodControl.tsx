import { useState, type ReactElement } from 'react';

import { formatCount } from '../../../core/format';
import { Card, KeyValueRow, Notice, Text } from '../../../ui';
import { useFormatters, WriteButton, WriteConfirmDialog } from '../../common';
import type { Payroll } from '../payroll.service';
import { useClosePayPeriod } from '../usePayroll';

export function ClosePeriodControl({ payroll }: { payroll: Payroll }): ReactElement {
  const { formatDateRange, formatMoney } = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closing = useClosePayPeriod();
  const { startDate, endDate, flaggedTimecardCount, rows, totals } = payroll;
  const missingRateCount = rows.filter(row => row.isRateMissing).length;

  return (
    <>
      <WriteButton
        label="Close pay period"
        icon="lock-outline"
        disabled={!payroll.canClose}
        offlineMessage={payroll.canClose ? 'Reconnect to close this pay period' : null}
        onPress={() => setIsDialogOpen(true)}
      />
      {flaggedTimecardCount > 0 && (
        <Text variant="caption" align="center">
          Correct or confirm {formatCount(flaggedTimecardCount, 'timecard')} first
        </Text>
      )}
      {isDialogOpen && (
        <WriteConfirmDialog
          title="Close this pay period?"
          message="Pay becomes final and your staff are notified. Later changes become adjustments, so it can’t be reopened. No money is sent."
          confirmLabel="Close period"
          mutation={closing}
          variables={startDate}
          onClose={() => setIsDialogOpen(false)}
        >
          <Card variant="inset" gap="xxs">
            <Text variant="caption">{formatDateRange(startDate, endDate)}</Text>
            <KeyValueRow
              emphasis="strong"
              label={formatCount(rows.length, 'person', 'people')}
              value={formatMoney(totals.estimatedPay)}
            />
          </Card>
          {missingRateCount > 0 && (
            <Notice
              tone="warning"
              message={`${formatCount(missingRateCount, 'person has', 'people have')} no pay rate, so their hours and sales add no pay.`}
            />
          )}
        </WriteConfirmDialog>
      )}
    </>
  );
}
