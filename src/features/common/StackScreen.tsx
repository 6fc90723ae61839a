import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../ui';
import { ConnectivityBanner } from './ConnectivityBanner';
import { useAppNavigation } from './navigationHooks';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

interface HeaderOptions {
  /** Replaces the route's title, such as "Receipt #4182" once the receipt has loaded. */
  title?: string;
  /** An `IconButton` on the right of the header. */
  action?: ReactNode;
}

export function useStackHeader({ title, action }: HeaderOptions): void {
  const navigation = useAppNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: title, headerRight: () => action });
  }, [navigation, title, action]);
}

/** The scaffold of a screen under a stack header. */
export function StackScreen({
  title,
  action,
  ...bodyProps
}: HeaderOptions & ScreenBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useStackHeader({ title, action });

  return (
    <View style={styles.screen}>
      <ConnectivityBanner queries={bodyProps.queries} />
      <ScreenBody {...bodyProps} bottomInset={bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
