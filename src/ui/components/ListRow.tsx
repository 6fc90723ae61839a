import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { getMinLabelWidth } from '../textWidth';
import { colors, spacing, type ColorName, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Width at font scale 1 below which the value moves under the title. */
const MIN_TITLE_WIDTH = 96;

export type ListRowProps = Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked'> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Draws an `IconTile`. Use `leading` for an avatar or another element. */
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string;
  /** Drawn under `value`, e.g. a `Pill`. In a pressable row it must not be a control. */
  trailing?: ReactNode;
  /** Full-width content under the title, e.g. a `ProgressBar`. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `value`. */
  hasChevron?: boolean;
  /** Replaces the chevron at the end of the row. Unlike `trailing`, it never wraps. */
  accessory?: ReactNode;
  disabled?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  valueColor,
  valueCaption,
  trailing,
  children,
  onPress,
  hasChevron = onPress !== undefined && value === undefined,
  accessory,
  disabled = false,
  ...accessibilityProps
}: ListRowProps) {
  const fontScale = useFontScale();
  const hasValues = Boolean(value || valueCaption || trailing);
  const minWidth = hasValues ? getMinLabelWidth(title, fontScale, MIN_TITLE_WIDTH) : 0;

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.body}>
        <View style={styles.columns}>
          <View style={[styles.titles, { minWidth }]}>
            <Text variant="bodyStrong" color={titleColor}>
              {title}
            </Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
          {hasValues ? (
            <View style={styles.values}>
              {value ? (
                <Text tabular variant="bodyStrong" color={valueColor}>
                  {value}
                </Text>
              ) : null}
              {valueCaption ? <Text variant="caption">{valueCaption}</Text> : null}
              {trailing}
            </View>
          ) : null}
        </View>
        {children}
      </View>
      {accessory}
      {hasChevron && !accessory && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.card,
    paddingVertical: 11,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  disabled: { opacity: 0.5 },
  body: { flex: 1, gap: 6 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flex: 1, gap: 1 },
  values: { alignItems: 'flex-end', gap: 1, maxWidth: '100%' },
  chevron: { marginHorizontal: -spacing.xs },
});
