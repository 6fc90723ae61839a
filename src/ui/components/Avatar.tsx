import { Image, StyleSheet, View, type ImageURISource } from 'react-native';
import { getPersonColors } from '../personColors';
import { radii, sizes } from '../tokens';
import { Text } from './Text';

export type AvatarProps = {
  name: string;
  /** Selects the colors. Pass the user id so that a rename keeps them. */
  personId?: string;
  size?: number;
  /** Drawn over the initials, which remain visible while it loads or if it fails. */
  source?: ImageURISource;
};

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

/** Decorative: the person's name must appear in the text or label beside it. */
export function Avatar({ name, personId = name, size = sizes.iconTile, source }: AvatarProps) {
  const { foreground, background } = getPersonColors(personId);

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        variant="label"
        allowFontScaling={false}
        style={{
          color: foreground,
          fontSize: size * 0.36,
          lineHeight: size * 0.5,
        }}
      >
        {getInitials(name)}
      </Text>
      {source && (
        // Android sends `headers` only for a source in array form.
        <Image
          source={source.headers ? [source] : source}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
