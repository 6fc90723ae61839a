import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { formatCount } from '../../core/format';
import { AuthLayout } from '../../features/auth/components/AuthLayout';
import { LoginCard } from '../../features/auth/components/LoginCard';
import { usePinSignIn } from '../../features/auth/usePinSignIn';
import type { AuthStackParamList } from '../../navigation/types';
import { Button, EmptyState, PinDots, PinKeypad, Stack, Text } from '../../ui';

export function PinScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthStackParamList, 'Pin'>): ReactElement {
  const { login } = route.params;
  const {
    digitCount,
    isSubmitting,
    errorMessage,
    lockMinutes,
    addDigit,
    deleteDigit,
    dismissLock,
  } = usePinSignIn(login);
  const prompt = isSubmitting ? 'Signing in…' : 'Enter your 4-digit PIN';

  return (
    <AuthLayout>
      <LoginCard login={login} onChange={navigation.goBack} />
      {lockMinutes > 0 ? (
        <Stack>
          <EmptyState
            icon="lock-clock"
            tone="danger"
            title="Account locked"
            message={`Too many wrong PINs. Try again in ${formatCount(lockMinutes, 'minute')}, or ask your manager to reset your PIN.`}
            action={<Button label="My PIN was reset" variant="secondary" onPress={dismissLock} />}
          />
        </Stack>
      ) : (
        <>
          <Stack gap="sm">
            <Text
              role="alert"
              aria-live="polite"
              variant="bodyStrong"
              color={errorMessage ? 'danger' : 'text'}
              align="center"
            >
              {errorMessage ?? prompt}
            </Text>
            <PinDots filledCount={digitCount} hasError={Boolean(errorMessage)} />
          </Stack>
          <PinKeypad onDigit={addDigit} onDelete={deleteDigit} disabled={isSubmitting} />
        </>
      )}
    </AuthLayout>
  );
}
