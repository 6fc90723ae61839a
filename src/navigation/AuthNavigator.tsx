import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useRememberedLogin } from '../features/auth/useRememberedLogin';
import { PinScreen } from '../screens/auth/PinScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { navigationTheme, useStackScreenOptions } from './screenOptions';
import type { AuthStackParamList } from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();

/** Opens on the PIN step when a login is remembered. Going back from it changes the login. */
export function AuthNavigator(): ReactElement | null {
  const { isLoading, login } = useRememberedLogin();
  const screenOptions = useStackScreenOptions();

  if (isLoading) {
    return null;
  }
  const routeNames = login ? ['SignIn', 'Pin'] : ['SignIn'];

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={{ routes: routeNames.map(name => ({ name, params: { login } })) }}
    >
      <Stack.Navigator screenOptions={{ ...screenOptions, headerShown: false, title: 'Sign in' }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Pin" component={PinScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
