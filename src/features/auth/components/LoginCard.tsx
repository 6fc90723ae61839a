import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Button, Card, Inline, spacing, Stack, Text, useFontScale } from '../../../ui';
import type { RememberedLogin } from '../authStorage';

/** Above this font scale, the username needs the avatar's width. */
const MAX_AVATAR_FONT_SCALE = 1.25;

interface LoginCardProps {
  login: RememberedLogin;
  onChange: () => void;
}

export function LoginCard({ login, onChange }: LoginCardProps): ReactElement {
  const hasAvatar = useFontScale() <= MAX_AVATAR_FONT_SCALE;

  return (
    <Card style={styles.card}>
      <Inline>
        {hasAvatar && <Avatar name={login.name ?? login.username} personId={login.userId} />}
        <Stack fill gap="xxs">
          <Text variant="bodyStrong" numberOfLines={1}>
            {login.username}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {login.storeName ?? login.storeCode}
          </Text>
        </Stack>
        <Button label="Change" variant="text" onPress={onChange} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
