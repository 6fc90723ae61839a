import type { ReactElement } from 'react';

import { formatDuration, isZero } from '../../../core/format';
import { Inline, ListRow, Stack, Text } from '../../../ui';
import { PersonAvatar, useFormatters } from '../../common';
import { listPayParts } from '../payParts';
import type { PersonPay } from '../payroll.service';

interface PersonPayRowProps {
  pay: PersonPay;
  onPress: () => void;
}

export function PersonPayRow({ pay, onPress }: PersonPayRowProps): ReactElement {
  const formatters = useFormatters();
  const { formatDateRange, formatMoney, formatSignedMoney } = formatters;

  return (
    <ListRow
      leading={<PersonAvatar person={pay.person} />}
      title={pay.person.name}
      subtitle={formatDuration(pay.workedMinutes)}
      value={formatMoney(pay.estimatedPay)}
      valueCaption={isZero(pay.tipTotal) ? undefined : `+ ${formatMoney(pay.tipTotal)} tips`}
      hasChevron
      onPress={onPress}
    >
      <Stack gap="xxs">
        {listPayParts(pay, formatters).map(({ label, amountText }) => (
          <Inline key={label} wrap gap="xs" justify="space-between">
            <Text variant="caption">{label}</Text>
            <Text tabular variant="captionMedium" color="text">
              {amountText}
            </Text>
          </Inline>
        ))}
        {pay.adjustments.map(({ id, amount, cause, sourceStartDate, sourceEndDate }) => (
          <Text key={id} variant="caption" color="accentText">
            {`${cause}: ${formatSignedMoney(amount)} for ${formatDateRange(sourceStartDate, sourceEndDate)}`}
          </Text>
        ))}
      </Stack>
    </ListRow>
  );
}
