import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, type TextInputProps } from 'react-native';

import { AuthLayout } from '../../features/auth/components/AuthLayout';
import { signInFormSchema, type SignInFormValues } from '../../features/auth/signInForm.schema';
import type { AuthStackParamList } from '../../navigation/types';
import { Button, Stack, Text, TextField, type TextFieldProps } from '../../ui';

export function SignInScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthStackParamList, 'SignIn'>): ReactElement {
  const { login } = route.params;
  const { control, handleSubmit, setFocus } = useForm<SignInFormValues>({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { storeCode: login?.storeCode ?? '', username: login?.username ?? '' },
  });

  const openPinStep = handleSubmit(values => {
    const isRemembered =
      values.storeCode === login?.storeCode && values.username === login.username;
    Keyboard.dismiss();
    navigation.navigate('Pin', { login: isRemembered ? login : values });
  });

  const renderField = (
    name: keyof SignInFormValues,
    props: Omit<TextFieldProps, 'value'> & TextInputProps,
  ) => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={40}
          returnKeyType="next"
        />
      )}
    />
  );

  return (
    <AuthLayout>
      <Text color="textSecondary" align="center">
        Sign in with the login you use at the register.
      </Text>
      <Stack gap="lg">
        {renderField('storeCode', {
          label: 'Store code',
          icon: 'storefront-outline',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus('username'),
        })}
        {renderField('username', {
          label: 'Username',
          icon: 'account-outline',
          autoComplete: 'username',
          onSubmitEditing: () => openPinStep(),
        })}
      </Stack>
      <Button label="Continue" onPress={openPinStep} />
    </AuthLayout>
  );
}
