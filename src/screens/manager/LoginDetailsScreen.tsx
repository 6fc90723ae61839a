import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { showToast, StackScreen, useAppNavigation, useRouteParams } from '../../features/common';
import { LoginDetailsCard } from '../../features/team/components/LoginDetailsCard';
import { useSession } from '../../stores/session.store';
import { Avatar, Button, Inline, Stack, Text } from '../../ui';

const AVATAR_SIZE = 72;

export function LoginDetailsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const { employeeId, name, username } = useRouteParams<'LoginDetails'>();

  function shareLoginDetails(): void {
    const message = `Your Salonside login for ${store.name}\nStore code: ${store.code}\nUsername: ${username}\nAsk your manager for your PIN.`;
    Share.share({ message }).catch(() => showToast('error', 'Couldn’t open sharing'));
  }

  return (
    <StackScreen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <Stack gap="sm">
        <Inline justify="center">
          <Avatar name={name} personId={employeeId} size={AVATAR_SIZE} />
        </Inline>
        <Text role="heading" variant="titleSmall" align="center">
          {name} is on the team
        </Text>
        <Text color="textSecondary" align="center">
          Hand over this login for the app and the register.
        </Text>
      </Stack>
      <LoginDetailsCard storeCode={store.code} username={username} />
      <Button
        label="Share login"
        variant="secondary"
        icon="share-variant-outline"
        onPress={shareLoginDetails}
      />
    </StackScreen>
  );
}
