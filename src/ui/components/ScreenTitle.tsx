import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './Stack';
import { Text } from './Text';

type ScreenTitleProps = {
  title: string;
  overline?: string;
  /** One or two `IconButton`s. */
  action?: ReactNode;
};

/** The large title at the top of a tab's first screen. */
export function ScreenTitle({ title, overline, action }: ScreenTitleProps) {
  return (
    <Inline gap="sm">
      <View style={styles.text}>
        {overline ? <Text variant="overline">{overline}</Text> : null}
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {action}
    </Inline>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
