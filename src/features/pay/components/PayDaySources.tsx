import type { ReactElement } from 'react';

import { formatDuration, formatTime, isZero } from '../../../core/format';
import { ListRow, Pill, RowGroup, SectionHeader } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import { formatReceiptItems } from '../../receipts/receiptLabels';
import type { PayDay, Punch } from '../pay.service';
import { formatCommissionLine, formatHourlyLine, formatPunch } from '../payText';

interface PayDaySourcesProps {
  day: PayDay;
  userId: string;
}

function getPunchNote({ end, isCorrected, isOvernight }: Punch): string {
  if (isOvernight) {
    return 'Split at midnight';
  }
  if (isCorrected) {
    return 'Set by a manager';
  }
  return end ? 'From the register' : 'On the clock';
}

function Punches({ day, userId }: PayDaySourcesProps): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();

  return (
    <>
      <SectionHeader
        title="Hours"
        detail={`${formatHourlyLine(day, formatters)} = ${formatters.formatMoney(day.hourlyPay)}`}
      />
      <RowGroup>
        {day.punches.map(punch => (
          <ListRow
            key={punch.entryId}
            icon={punch.isFlagged ? 'clock-alert-outline' : 'clock-outline'}
            iconTone={punch.isFlagged ? 'warning' : undefined}
            title={formatPunch(punch)}
            subtitle={getPunchNote(punch)}
            value={formatDuration(punch.minutes)}
            trailing={punch.isFlagged && <Pill tone="warning" label="Needs review" />}
            hasChevron
            onPress={() => navigation.navigate('Timecards', { userId, date: day.date })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function Receipts({ day }: { day: PayDay }): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { formatMoney } = formatters;

  return (
    <>
      <SectionHeader title="Sales" detail={`${formatMoney(day.commission)} commission`} />
      <RowGroup>
        {day.receipts.map(receipt => (
          <ListRow
            key={receipt.id}
            icon="receipt-text-outline"
            title={formatReceiptItems(receipt)}
            subtitle={[
              `#${receipt.number} · ${formatTime(receipt.createdAt)}`,
              formatCommissionLine({ ...receipt, commissionPct: day.commissionPct }, formatters),
            ].join('\n')}
            value={formatMoney(receipt.commission)}
            valueCaption={
              isZero(receipt.tipTotal) ? undefined : `${formatMoney(receipt.tipTotal)} tip`
            }
            hasChevron
            onPress={() => navigation.navigate('ReceiptDetail', { receiptId: receipt.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function Bonuses({ day }: { day: PayDay }): ReactElement {
  const { formatMoney } = useFormatters();

  return (
    <>
      <SectionHeader title="Bonuses" />
      <RowGroup>
        {day.bonuses.map(({ id, name, amount }) => (
          <ListRow key={id} icon="trophy-outline" title={name} value={formatMoney(amount)} />
        ))}
      </RowGroup>
    </>
  );
}

/** The punches, receipts and bonuses behind one day's pay. */
export function PayDaySources({ day, userId }: PayDaySourcesProps): ReactElement {
  return (
    <>
      {day.punches.length > 0 && <Punches day={day} userId={userId} />}
      {day.receipts.length > 0 && <Receipts day={day} />}
      {day.bonuses.length > 0 && <Bonuses day={day} />}
    </>
  );
}
