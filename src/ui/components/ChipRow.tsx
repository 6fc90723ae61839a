import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../tokens';

type ChipRowProps = Pick<ViewProps, 'role' | 'aria-label'> & {
  children: ReactNode;
  /** Wraps onto more lines. By default the row scrolls to the edges of a padded screen. */
  wrap?: boolean;
  scrollViewRef?: Ref<ScrollView>;
};

export function ChipRow({ wrap = false, scrollViewRef, ...viewProps }: ChipRowProps) {
  if (wrap) {
    return <View {...viewProps} style={[styles.row, styles.wrap]} />;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View {...viewProps} style={[styles.row, styles.scrollContent]} />
    </ScrollView>
  );
}

// The negative vertical margins cancel the touch padding around each chip.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap', marginVertical: -spacing.xs },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.screen,
    marginVertical: -spacing.xs,
  },
  scrollContent: { paddingHorizontal: spacing.screen },
});
