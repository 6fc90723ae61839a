import { StyleSheet, View } from 'react-native';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, spacing, type ColorName } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function createToastRenderer(icon: IconName, iconColor: ColorName) {
  // The library keeps the last toast mounted off screen, where it must not be read out.
  return function renderToast({ text1, text2, isVisible }: ToastConfigParams<unknown>) {
    return (
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-hidden={!isVisible}
        style={styles.toast}
      >
        <Icon name={icon} color={iconColor} />
        <View style={styles.text}>
          <Text variant="bodyStrong" color="textOnDark">
            {text1}
          </Text>
          {text2 ? (
            <Text variant="caption" color="textSecondaryOnDark">
              {text2}
            </Text>
          ) : null}
        </View>
      </View>
    );
  };
}

export const toastConfig: ToastConfig = {
  success: createToastRenderer('check-circle', 'successOnDark'),
  error: createToastRenderer('alert-circle', 'dangerOnDark'),
  info: createToastRenderer('information', 'accentOnDark'),
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    marginHorizontal: spacing.screen,
    padding: spacing.card,
    borderRadius: radii.md,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 24px -8px ${colors.backdrop}`,
    // A toast covers the header, whose buttons must stay pressable.
    pointerEvents: 'none',
  },
  text: { flex: 1, gap: spacing.xxs },
});
