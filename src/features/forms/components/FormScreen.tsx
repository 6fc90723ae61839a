import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ConfirmDialog, KeyboardScrollView, spacing } from '../../../ui';
import { StackScreen, useAppNavigation, type ScreenQuery } from '../../common';
import { useDiscardPrompt } from '../useDiscardPrompt';
import { useFormSubmit, type FormSubmitOptions } from '../useFormSubmit';
import { SubmitButton, type SubmitButtonOptions } from './SubmitButton';

type FormScreenProps<Input extends FieldValues, Output, Result> = FormSubmitOptions<
  Input,
  Output,
  Result
> &
  SubmitButtonOptions & {
    /** Replaces the route's header title. */
    title?: string;
    headerAction?: ReactNode;
    /** The queries whose data the screen shows. They give the offline banner its time. */
    queries?: ScreenQuery[];
    /** Pinned above the submit button, e.g. a running total. */
    summary?: ReactNode;
    children: ReactNode;
  };

/**
 * A stack screen with scrolling fields and a submit button pinned above the keyboard. It asks
 * before discarding edits, and goes back after saving unless `onSuccess` is given.
 */
export function FormScreen<Input extends FieldValues, Output, Result>({
  title,
  headerAction,
  queries,
  summary,
  children,
  form,
  onSubmit,
  onSuccess,
  errorMessages,
  errorFields,
  ...buttonOptions
}: FormScreenProps<Input, Output, Result>) {
  const navigation = useAppNavigation();
  const discardDialogProps = useDiscardPrompt(form);
  const submission = useFormSubmit({
    form,
    onSubmit,
    onSuccess: onSuccess ?? (() => navigation.goBack()),
    errorMessages,
    errorFields,
  });

  return (
    <StackScreen
      title={title}
      action={headerAction}
      queries={queries}
      scrollable={false}
      footer={
        <>
          {summary}
          <SubmitButton {...buttonOptions} {...submission} />
        </>
      }
    >
      <KeyboardScrollView contentStyle={styles.content}>{children}</KeyboardScrollView>
      <ConfirmDialog {...discardDialogProps} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.card, padding: spacing.screen, paddingTop: spacing.sm },
});
