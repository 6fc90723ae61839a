import type { ReactElement } from 'react';

import { ListRow, RowGroup, SectionHeader } from '../../../ui';

/** The server stores only a hash of the register key, so the app cannot display it. */
export function RegisterHelp(): ReactElement {
  return (
    <>
      <SectionHeader title="Register" />
      <RowGroup>
        <ListRow
          icon="cash-register"
          title="Connect it with your register key"
          subtitle="You got the key when your store was created. Enter it on the register, and sales and clock-ins appear here. Lost it? Whoever set up your store can issue a new one."
        />
      </RowGroup>
    </>
  );
}
