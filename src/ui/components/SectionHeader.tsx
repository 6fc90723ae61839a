import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens';
import { Button } from './Button';
import { Text } from './Text';

type SectionHeaderProps = {
  title: string;
  /** Grey text on the right, e.g. "24 receipts". */
  detail?: string;
  action?: { label: string; onPress: () => void; 'aria-label'?: string };
};

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" style={styles.text}>
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: 6,
  },
  text: { flexShrink: 1 },
  // The 44 pt target overlaps the surrounding gaps, so all section headers have one height.
  action: { marginVertical: -11 },
});
