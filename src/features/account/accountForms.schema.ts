import { z } from 'zod';

import { newPinSchema, pinSchema } from '../auth/pin.schema';
import { createEmailSchema, createOptionalTextSchema, createRequiredTextSchema } from '../forms';

const MAX_PHONE_LENGTH = 40;
const MAX_ADDRESS_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

export const profileFormSchema = z.object({
  name: createRequiredTextSchema('Enter your name'),
  phone: createOptionalTextSchema(MAX_PHONE_LENGTH),
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  alertEmail: createOptionalTextSchema(MAX_EMAIL_LENGTH).pipe(createEmailSchema().nullable()),
});

export const changePinFormSchema = z
  .object({ oldPin: pinSchema, newPin: newPinSchema, confirmedPin: pinSchema })
  .refine(({ oldPin, newPin }) => newPin !== oldPin, {
    path: ['newPin'],
    error: 'Choose a PIN that’s different from your current one',
  })
  .refine(({ newPin, confirmedPin }) => confirmedPin === newPin, {
    path: ['confirmedPin'],
    error: 'This doesn’t match your new PIN',
  });

export const deletionFormSchema = z.object({
  confirmation: z.string().regex(/^\s*delete\s*$/i, 'Type the word DELETE to continue'),
});
