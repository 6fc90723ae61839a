import { z } from 'zod';

import { createPercentSchema, createRequiredTextSchema } from '../forms';

export const storeFormSchema = z.object({
  name: createRequiredTextSchema('Enter your store’s name'),
  taxRate: createPercentSchema({ requiredMessage: 'Enter a tax rate, or 0' }),
});
