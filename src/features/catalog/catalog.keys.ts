import { queryRoots } from '../../core/queries';

export const catalogKeys = {
  products: [...queryRoots.products, 'list'],
} as const;
