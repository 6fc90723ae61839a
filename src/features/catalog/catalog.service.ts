import { api, type Schema } from '../../core/api';
import type { Page } from '../../core/queries';

export type Product = Schema<'ProductRead'>;
export type ProductWrite = Schema<'ProductWrite'>;

export function listProducts(): Promise<Page<Product>> {
  return api.get('/products');
}

export function saveProduct(productId: string, body: ProductWrite): Promise<Product> {
  return api.put('/products/{product_id}', { path: { product_id: productId }, body });
}
