import type { ReactElement } from 'react';

import type { Store } from '../../../core/api';
import { formatWeekday, getWeekStart } from '../../../core/format';
import { Card, KeyValueRow, SectionHeader, Text } from '../../../ui';

const PAY_PERIOD_LABELS: Record<Store['payPeriodType'], string> = {
  weekly: 'Every week',
  biweekly: 'Every two weeks',
  semimonthly: 'Twice a month',
};

/** The settings that are fixed when the store is created. */
export function StoreDetails({ store }: { store: Store }): ReactElement {
  const weekStart = getWeekStart(store.today, store.firstWeekday);

  return (
    <>
      <SectionHeader title="About this store" />
      <Card>
        <KeyValueRow label="Store code" value={store.code} valueColor="text" />
        <KeyValueRow
          label="Time zone"
          value={store.timezone.replace(/_/g, ' ')}
          valueColor="text"
        />
        <KeyValueRow label="Currency" value={store.currency} valueColor="text" />
        <KeyValueRow
          label="Pay period"
          value={PAY_PERIOD_LABELS[store.payPeriodType]}
          valueColor="text"
        />
        <KeyValueRow
          label="Week starts"
          value={formatWeekday(weekStart, 'long')}
          valueColor="text"
        />
      </Card>
      <Text variant="caption">
        These were set when your store was created. Logins and past pay depend on them, so they
        can’t be changed here.
      </Text>
    </>
  );
}
