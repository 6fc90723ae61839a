import type { ReactElement } from 'react';

import { useSession } from '../../../stores/session.store';
import { Button, ListRow, RowGroup } from '../../../ui';
import { useSignOut } from '../../auth/useSignOut';
import { PersonAvatar } from '../../common';

export function AccountOverview(): ReactElement {
  const { user, store } = useSession();
  const { signOut, isSigningOut } = useSignOut();

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<PersonAvatar person={user} />}
          title={user.name}
          subtitle={user.username}
        />
        <ListRow
          icon="storefront-outline"
          title={store.name}
          subtitle={`Store code ${store.code}`}
        />
      </RowGroup>
      <Button
        label="Sign out"
        variant="secondary"
        icon="logout"
        loading={isSigningOut}
        onPress={signOut}
      />
    </>
  );
}
