import type { ReactElement } from 'react';

import { Notice } from '../../../ui';

export function ClosedPeriodNotice(): ReactElement {
  return (
    <Notice
      icon="lock-outline"
      message="This pay period is closed. A change in pay becomes an adjustment in the current one."
    />
  );
}
