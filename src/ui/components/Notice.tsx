import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing, tones, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NOTICE_TONES = {
  info: { tone: 'neutral', icon: 'information-outline' },
  success: { tone: 'success', icon: 'check-circle-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  danger: { tone: 'danger', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

type NoticeProps = {
  message: string;
  title?: string;
  /** `danger` is announced by screen readers when it appears. */
  tone?: keyof typeof NOTICE_TONES;
  icon?: IconName;
  /** Makes the notice a button with a chevron. */
  onPress?: () => void;
};

export function Notice({
  message,
  title,
  tone = 'info',
  icon = NOTICE_TONES[tone].icon,
  onPress,
}: NoticeProps) {
  const { foreground, background } = tones[NOTICE_TONES[tone].tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  const content = (
    <>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="captionMedium" color={foreground}>
          {message}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={18} color={foreground} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={style}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 44,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
