import { api, type Schema } from '../../core/api';

export type Product = Schema<'ProductRead'>;
export type ProductWrite = Schema<'ProductWrite'>;

export const catalogService = {
  listProducts: () => api.get('/products'),
  saveProduct: (productId: string, body: ProductWrite) =>
    api.put('/products/{product_id}', { path: { product_id: productId }, body }),
};
