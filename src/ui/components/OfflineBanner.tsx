import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner({ message }: { message: string }) {
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="textOnDark" />
      <Text variant="captionMedium" color="textOnDark" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
  message: { flexShrink: 1 },
});
