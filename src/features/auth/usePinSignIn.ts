import { useState } from 'react';

import { ApiError, getErrorMessage } from '../../core/errors';
import { useServices } from '../../core/services';
import { logIn } from './auth.service';
import type { RememberedLogin } from './authStorage';
import { PIN_LENGTH } from './pin.schema';
import { startSession } from './session';
import { useLockCountdown } from './useLockCountdown';

interface PinSignIn {
  digitCount: number;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  /** Zero unless the account is locked. */
  lockMinutes: number;
  addDigit: (digit: string) => void;
  deleteDigit: () => void;
  dismissLock: () => void;
}

/** Collects the PIN and signs in with its last digit. */
export function usePinSignIn({ storeCode, username, storeName }: RememberedLogin): PinSignIn {
  const services = useServices();
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { remainingMinutes, startCountdown, stopCountdown } = useLockCountdown();

  function showFailure(error: unknown): void {
    const lockedUntil = error instanceof ApiError && error.body.lockedUntil;
    if (lockedUntil && startCountdown(lockedUntil)) {
      return;
    }
    // The server does not say which value is wrong, but a login that has worked here has a `storeName`.
    const wrongPinMessage = storeName
      ? 'Wrong PIN. Try again.'
      : 'Wrong PIN, username or store code.';
    setErrorMessage(getErrorMessage(error, { invalid_credentials: wrongPinMessage }));
  }

  async function submitPin(completePin: string): Promise<void> {
    try {
      await startSession(services, await logIn({ storeCode, username, pin: completePin }));
    } catch (error) {
      setPin('');
      showFailure(error);
    }
  }

  function addDigit(digit: string): void {
    const nextPin = pin + digit;
    setPin(nextPin);
    setErrorMessage(undefined);
    if (nextPin.length === PIN_LENGTH) {
      submitPin(nextPin);
    }
  }

  return {
    digitCount: pin.length,
    isSubmitting: pin.length >= PIN_LENGTH,
    errorMessage,
    lockMinutes: remainingMinutes,
    addDigit,
    deleteDigit: () => setPin(pin.slice(0, -1)),
    dismissLock: stopCountdown,
  };
}
