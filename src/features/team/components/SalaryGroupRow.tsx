import type { ReactElement } from 'react';

import { formatCount } from '../../../core/format';
import { useSession } from '../../../stores/session.store';
import { Inline, ListRow, Pill } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import type { SalaryGroup } from '../team.service';
import { useRateFormatter } from '../useRateFormatter';

export function SalaryGroupRow({ group }: { group: SalaryGroup }): ReactElement {
  const navigation = useAppNavigation();
  const { today } = useSession();
  const { formatDate } = useFormatters();
  const formatRate = useRateFormatter();
  const nextChangeDate = group.rates
    .map(rate => rate.effectiveDate)
    .filter(effectiveDate => effectiveDate !== null && effectiveDate > today)
    .pop();

  return (
    <ListRow
      icon="cash-multiple"
      title={group.name}
      subtitle={`${formatRate(group)} · ${formatCount(group.memberCount, 'person', 'people')}`}
      onPress={() => navigation.navigate('SalaryGroupForm', { groupId: group.id })}
    >
      {nextChangeDate ? (
        <Inline>
          <Pill tone="accent" label={`Changes ${formatDate(nextChangeDate)}`} />
        </Inline>
      ) : null}
    </ListRow>
  );
}
