import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, Text, Touchable } from '../../../ui';
import { MAX_GRID_FONT_SCALE } from './gridLayout';

interface GridBlockProps {
  label: string;
  lines?: string[];
  textColor?: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  children?: ReactNode;
}

/** One shift, absence or empty day. The gap between blocks is inside the touch target. */
export function GridBlock({
  label,
  lines = [],
  textColor,
  style,
  onPress,
  children,
}: GridBlockProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.block, style]}>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="labelSmall"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[styles.text, line.length > 4 && styles.longText, { color: textColor }]}
          >
            {line}
          </Text>
        ))}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 1.5 },
  block: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  text: { fontSize: 11, lineHeight: 15 },
  longText: { fontSize: 10, letterSpacing: -0.4 },
});
