import type { ReactElement } from 'react';

import { isZero } from '../../../core/format';
import { Inline, Pill, Text, type PillProps } from '../../../ui';
import { useFormatters } from '../../common';
import type { EditPreview } from '../useEditPreview';

/** The edited total, and how far the payments are from it. */
export function AllocationSummary({ preview }: { preview: EditPreview }): ReactElement {
  const { formatMoney } = useFormatters();
  const { totals, problem } = preview;

  function getPill(unallocatedAmount: string): PillProps {
    if (isZero(unallocatedAmount)) {
      return { label: 'Payments match', tone: 'success', icon: 'check' };
    }
    return unallocatedAmount.startsWith('-')
      ? { label: `${formatMoney(unallocatedAmount.slice(1))} overpaid`, tone: 'danger' }
      : { label: `${formatMoney(unallocatedAmount)} left to allocate`, tone: 'warning' };
  }

  if (!totals) {
    return <Text variant="caption">{problem ?? 'Adding up the total…'}</Text>;
  }
  return (
    <Inline wrap gap="xs" justify="space-between" aria-live="polite">
      <Text tabular variant="heading">{`Total ${formatMoney(totals.total)}`}</Text>
      <Pill {...getPill(totals.unallocatedAmount)} />
    </Inline>
  );
}
