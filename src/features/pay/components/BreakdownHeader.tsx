import type { ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { AmountHeader, Pill, SkeletonBlock, SkeletonRows, Stack } from '../../../ui';
import { useFormatters } from '../../common';
import type { PayBreakdown } from '../pay.service';
import { PAY_DISCLAIMER } from '../payText';

interface BreakdownHeaderProps {
  breakdown: PayBreakdown;
  dateText: string;
  amount: string;
}

export function BreakdownHeader({
  breakdown: { isFinal, person },
  dateText,
  amount,
}: BreakdownHeaderProps): ReactElement {
  const { user } = useSession();
  const { formatMoney } = useFormatters();

  return (
    <AmountHeader
      overline={`${isFinal ? 'Final' : 'Estimate'} · ${dateText}`}
      amount={formatMoney(amount)}
      caption={PAY_DISCLAIMER}
    >
      {person.id !== user.id && <Pill tone="accent" icon="account-outline" label={person.name} />}
    </AmountHeader>
  );
}

export function BreakdownSkeleton(): ReactElement {
  return (
    <>
      <Stack align="center" gap="sm">
        <SkeletonBlock height={12} width={140} />
        <SkeletonBlock height={40} width={180} radius="sm" />
        <SkeletonBlock height={12} width={190} />
      </Stack>
      <SkeletonRows count={2} />
      <SkeletonRows leading="none" />
    </>
  );
}
