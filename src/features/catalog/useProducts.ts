import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '../../core/queries';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useWriteMutation, type WriteMutation } from '../common';
import { catalogKeys } from './catalog.keys';
import { listProducts, saveProduct, type Product, type ProductWrite } from './catalog.service';

/** The whole catalog in name order, inactive products included. */
export function useProducts(): UseQueryResult<Product[]> {
  return useScreenQuery({
    queryKey: catalogKeys.products,
    queryFn: async () => (await listProducts()).items,
  });
}

export function useSaveProduct(productId: string): WriteMutation<Product, ProductWrite> {
  return useWriteMutation({
    mutationFn: (body: ProductWrite) => saveProduct(productId, body),
    invalidates: ROOTS_BY_EVENT['product.updated'],
    successMessage: product => `${product.name} saved`,
    errorDisplay: 'inline',
  });
}
