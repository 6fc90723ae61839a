import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '../../../ui';
import { useAppNavigation } from '../../common';

export function PayrollRow(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="wallet-outline"
        title="Payroll"
        subtitle="Pay periods and timecards"
        onPress={() => navigation.navigate('Payroll')}
      />
    </RowGroup>
  );
}
