import { z } from 'zod';

export const PIN_LENGTH = 4;

const PIN_PATTERN = /^\d{4}$/;
const GUESSABLE_PINS = ['0000', '1234'];

export const pinSchema = z.string().regex(PIN_PATTERN, 'Enter 4 digits');

export const newPinSchema = pinSchema.refine(
  pin => !GUESSABLE_PINS.includes(pin),
  '0000 and 1234 are too easy to guess',
);
