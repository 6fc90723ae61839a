import { z } from 'zod';

import { createRequiredTextSchema } from '../forms';

export const MAX_MESSAGE_LENGTH = 280;

export const messageFormSchema = z.object({
  text: createRequiredTextSchema('Write a message first', MAX_MESSAGE_LENGTH),
});
