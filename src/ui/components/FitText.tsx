import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { estimateTextWidth } from '../textWidth';
import { typography } from '../tokens';
import { Text, type TextProps } from './Text';

type FitTextProps = Pick<TextProps, 'variant' | 'color' | 'align' | 'style'> & {
  children: string;
};

/**
 * A single-line figure that shrinks to its parent's width instead of truncating.
 * The size is computed here because `adjustsFontSizeToFit` ignores `lineHeight`
 * and picks different sizes on each platform. In a row, wrap it in a `flex: 1` view.
 */
export function FitText({ children, variant = 'amount', style, ...textProps }: FitTextProps) {
  const { width, onLayout } = useLayoutSize();
  const fontScale = useFontScale();
  const { fontSize, lineHeight } = typography[variant];
  const textWidth = estimateTextWidth(children, fontSize * fontScale);
  const scale = width > 0 ? Math.min(1, width / textWidth) : 1;

  return (
    <View onLayout={onLayout} style={styles.container}>
      <Text
        {...textProps}
        variant={variant}
        numberOfLines={1}
        style={[{ fontSize: Math.floor(fontSize * scale), lineHeight }, style]}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
