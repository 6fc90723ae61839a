import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionFooter, Button, colors, EmptyState, spacing, Text } from '../../../ui';

interface RecoveryScreenProps {
  isRepeatCrash: boolean;
  onRestart: () => void;
}

export function RecoveryScreen({ isRepeatCrash, onRestart }: RecoveryScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="lifebuoy"
          title={isRepeatCrash ? 'It happened again' : 'Salonside hit a problem'}
          message={
            isRepeatCrash
              ? 'This time, restarting loads a fresh copy of everything from your salon. You’ll stay signed in.'
              : 'Sorry about that. Your sales, hours and everything you saved are safe.'
          }
        />
        <Text variant="caption" align="center">
          We report the technical details so that this can be fixed. They include nothing about you
          or your clients.
        </Text>
      </ScrollView>
      <ActionFooter>
        <Button label="Restart Salonside" icon="refresh" onPress={onRestart} />
      </ActionFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.screen },
});
