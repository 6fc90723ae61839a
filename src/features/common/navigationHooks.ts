import { useNavigation, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AppStackParamList, TabParamList } from '../../navigation/types';

type RouteParamList = AppStackParamList & TabParamList;

export function useAppNavigation(): NativeStackNavigationProp<AppStackParamList> {
  return useNavigation();
}

/** Returns the current route's params, as an empty object when it was opened without any. */
export function useRouteParams<Name extends keyof RouteParamList>(): NonNullable<
  RouteParamList[Name]
> {
  return (useRoute().params ?? {}) as NonNullable<RouteParamList[Name]>;
}

/** Returns a function that closes any stack screens and selects a tab. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabParamList>) => void {
  const navigation = useAppNavigation();
  return tab => navigation.navigate('Tabs', tab, { pop: true });
}
