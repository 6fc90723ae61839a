import type { ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Notice } from '../../../ui';

/** Renders nothing unless `effectiveDate` is in the past. */
export function BackdatedChangeNotice({
  effectiveDate,
}: {
  effectiveDate: string;
}): ReactElement | null {
  const { today } = useSession();

  return effectiveDate < today ? (
    <Notice
      tone="warning"
      message="Pay since that day will be recalculated. If a pay period is already closed, the difference is added to the current one."
    />
  ) : null;
}
