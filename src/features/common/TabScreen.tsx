import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, ScreenTitle, spacing } from '../../ui';
import { ConnectivityBanner } from './ConnectivityBanner';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  overline?: string;
  /** Usually `<NotificationBell />`. */
  action?: ReactNode;
}

/** The scaffold of a screen inside the tab bar. */
export function TabScreen({ title, overline, action, ...bodyProps }: TabScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ConnectivityBanner queries={bodyProps.queries} />
      <View style={styles.title}>
        <ScreenTitle title={title} overline={overline} action={action} />
      </View>
      <ScreenBody {...bodyProps} bottomInset={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  title: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.xxs },
});
