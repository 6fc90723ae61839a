import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { ConfirmDialogProps } from '../../ui';

export const DISCARD_WORDING = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Intercepts leaving the screen while `form` is dirty, and returns the props of the dialog that
 * asks first. To leave without the prompt, call `form.reset()` before navigating.
 */
export function useDiscardPrompt<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): ConfirmDialogProps {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // `isDirty` is stale until the next render, so it misses a reset in the same tick as navigation.
  const isDirtyRef = useRef(false);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        callback: formState => {
          isDirtyRef.current = formState.isDirty ?? isDirtyRef.current;
        },
      }),
    [subscribe],
  );

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isDirtyRef.current) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    ...DISCARD_WORDING,
    isOpen: blockedAction !== null,
    isDestructive: true,
    onCancel: () => setBlockedAction(null),
    onConfirm: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
  };
}
