import { z } from 'zod';

export const signInFormSchema = z.object({
  storeCode: z.string().trim().toLowerCase().min(1, 'Enter your store code'),
  username: z.string().trim().toLowerCase().min(1, 'Enter your username'),
});
