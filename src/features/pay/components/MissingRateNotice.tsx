import type { ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Notice } from '../../../ui';

export function MissingRateNotice(): ReactElement {
  const { user } = useSession();
  const nextStep =
    user.role === 'manager' ? 'Choose a salary group under Team.' : 'Ask your manager to set it.';

  return (
    <Notice
      tone="warning"
      title="Pay rate not set"
      message={`Hours and sales are recorded, but add no pay without a rate. ${nextStep}`}
    />
  );
}
