import { DefaultTheme, type Theme } from '@react-navigation/native';
import type {
  NativeStackHeaderProps,
  NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { colors, StackHeader, useReduceMotion } from '../ui';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

function renderHeader({ navigation, options, back }: NativeStackHeaderProps): ReactElement {
  const title = typeof options.headerTitle === 'string' ? options.headerTitle : options.title;

  return (
    <StackHeader
      title={title ?? ''}
      onBack={back && navigation.goBack}
      action={options.headerRight?.({ canGoBack: Boolean(back) })}
    />
  );
}

export function useStackScreenOptions(): NativeStackNavigationOptions {
  return { header: renderHeader, animation: useReduceMotion() ? 'fade' : 'default' };
}
