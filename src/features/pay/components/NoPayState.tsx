import type { ReactElement } from 'react';

import { Card, EmptyState } from '../../../ui';

export function NoPayState(): ReactElement {
  return (
    <Card>
      <EmptyState
        compact
        icon="calendar-blank-outline"
        title="No hours or sales"
        message="Clock-ins and sales from the register are listed here, day by day."
      />
    </Card>
  );
}
