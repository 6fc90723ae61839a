import type { ReactElement } from 'react';

import { useServices } from '../../../core/services';
import { useSession } from '../../../stores/session.store';
import { Button, ListRow, RowGroup, Text } from '../../../ui';
import { useSignOut } from '../../auth/useSignOut';
import { useAppNavigation } from '../../common';
import { ProfileCard } from './ProfileCard';

export function AccountOverview(): ReactElement {
  const navigation = useAppNavigation();
  const { deviceInfo } = useServices();
  const { user, store } = useSession();
  const { signOut, isSigningOut } = useSignOut();

  return (
    <>
      <ProfileCard />
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          title="Profile"
          subtitle={
            user.role === 'manager'
              ? 'Name, phone, address and alert email'
              : 'Name, phone and address'
          }
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="lock-outline"
          title="Change PIN"
          subtitle="For this app and the register"
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          icon="bell-outline"
          title="Notification settings"
          subtitle="Choose what you hear about"
          onPress={() => navigation.navigate('NotificationPreferences')}
        />
      </RowGroup>
      <RowGroup>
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
      <RowGroup>
        <ListRow
          icon="trash-can-outline"
          iconTone="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="caption" align="center">
        Salonside {deviceInfo.appVersion}
      </Text>
    </>
  );
}
