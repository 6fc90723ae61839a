import type { ReactElement } from 'react';

import { formatCount, isZero } from '../../../core/format';
import { ListRow, Pill } from '../../../ui';
import { PersonAvatar, useAppNavigation, useFormatters } from '../../common';
import { formatReceiptItems, getFirstName, STATUS_PILLS } from '../receiptLabels';
import type { ReceiptSummary } from '../receipts.types';

interface ReceiptRowProps {
  receipt: ReceiptSummary;
  /** `own` shows the commission; `team` shows the number, the employee and the customer. */
  variant: 'own' | 'team';
}

/** Opens the receipt when pressed. */
export function ReceiptRow({ receipt, variant }: ReceiptRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDateTime, formatMoney, formatSignedMoney } = useFormatters();
  const { employee, commission, status } = receipt;
  const itemsText = formatReceiptItems(receipt);
  const timeText = formatDateTime(receipt.createdAt);
  const isCompleted = status === 'completed';

  const sharedProps = {
    value: formatMoney(receipt.total),
    valueColor: isCompleted ? 'text' : 'textSecondary',
    trailing: isCompleted ? undefined : <Pill {...STATUS_PILLS[status]} />,
    onPress: () => navigation.navigate('ReceiptDetail', { receiptId: receipt.id }),
  } as const;

  if (variant === 'own') {
    return (
      <ListRow
        {...sharedProps}
        icon="receipt-text-outline"
        title={itemsText}
        subtitle={`${timeText} · ${formatCount(receipt.itemCount, 'item')}`}
        valueCaption={commission && !isZero(commission) ? formatSignedMoney(commission) : undefined}
      />
    );
  }
  const customerLine = receipt.customerName ? `\nFor ${receipt.customerName}` : '';
  return (
    <ListRow
      {...sharedProps}
      leading={<PersonAvatar person={employee} />}
      title={`#${receipt.number} · ${itemsText}`}
      subtitle={`${timeText} · ${getFirstName(employee.name)}${customerLine}`}
    />
  );
}
