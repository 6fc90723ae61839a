import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../../stores/session.store';
import { Card, colors, Icon, Inline, Pill, radii, Stack, Text, Touchable } from '../../../ui';
import { PersonAvatar } from '../../common';
import { PhotoSheet } from './PhotoSheet';

const AVATAR_SIZE = 80;
const BADGE_SIZE = 30;

export function ProfileCard(): ReactElement {
  const { user } = useSession();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);

  return (
    <Card>
      <Inline gap="lg">
        <Touchable
          aria-label={user.photoUrl ? 'Change photo' : 'Add photo'}
          onPress={() => setIsPhotoSheetOpen(true)}
        >
          <PersonAvatar person={user} size={AVATAR_SIZE} />
          <View style={styles.badge}>
            <Icon name="camera" size={15} color="textOnDark" />
          </View>
        </Touchable>
        <Stack fill gap="xs">
          <Text role="heading" variant="titleSmall">
            {user.name}
          </Text>
          <Text variant="caption">Signed in as {user.username}</Text>
          <Inline>
            <Pill tone="accent" label={user.role === 'manager' ? 'Manager' : 'Employee'} />
          </Inline>
        </Stack>
      </Inline>
      {isPhotoSheetOpen && <PhotoSheet onClose={() => setIsPhotoSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
});
