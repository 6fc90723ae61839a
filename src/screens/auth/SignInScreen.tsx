import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AuthLayout } from '../../features/auth/components/AuthLayout';
import { signInFormSchema } from '../../features/auth/signInForm.schema';
import { FormTextField, useZodForm } from '../../features/forms';
import type { AuthStackParamList } from '../../navigation/types';
import { Button, Stack, Text } from '../../ui';

const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 40,
} as const;

export function SignInScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthStackParamList, 'SignIn'>): ReactElement {
  const { login } = route.params;
  const form = useZodForm(signInFormSchema, {
    storeCode: login?.storeCode ?? '',
    username: login?.username ?? '',
  });

  const openPinStep = form.handleSubmit(values => {
    const isRemembered =
      values.storeCode === login?.storeCode && values.username === login.username;
    Keyboard.dismiss();
    navigation.navigate('Pin', { login: isRemembered ? login : values });
  });

  return (
    <AuthLayout>
      <Text color="textSecondary" align="center">
        Use the same login as at the register.
      </Text>
      <Stack gap="lg">
        <FormTextField
          {...IDENTIFIER_INPUT_PROPS}
          control={form.control}
          name="storeCode"
          label="Store code"
          icon="storefront-outline"
          onNext={() => form.setFocus('username')}
        />
        <FormTextField
          {...IDENTIFIER_INPUT_PROPS}
          control={form.control}
          name="username"
          label="Username"
          icon="account-outline"
          autoComplete="username"
          onNext={openPinStep}
        />
        <Button label="Continue" onPress={openPinStep} />
      </Stack>
    </AuthLayout>
  );
}
