import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../tokens';
import { DarkGradient } from './DarkGradient';
import { Stack } from './Stack';
import { Text } from './Text';

type BrandLogoProps = {
  /** `compact` omits the mark, for short screens. */
  compact?: boolean;
};

export function BrandLogo({ compact = false }: BrandLogoProps) {
  return (
    <Stack gap="sm" align="center">
      {!compact && (
        <View aria-hidden style={styles.mark}>
          <DarkGradient />
          <Text variant="title" color="accentOnDark" allowFontScaling={false} style={styles.letter}>
            S
          </Text>
        </View>
      )}
      <Text role="heading" variant="title">
        Salonside
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  letter: { fontSize: 38, lineHeight: 50, marginTop: -4 },
});
