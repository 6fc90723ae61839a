import { CatalogScreen } from '../../screens/manager/CatalogScreen';
import { ProductFormScreen } from '../../screens/manager/ProductFormScreen';
import type { AreaRoutes } from '../areaRoutes';

export type CatalogParamList = {
  Catalog: undefined;
  /** Without `productId`, the form adds a product. */
  ProductForm: { productId?: string } | undefined;
};

export const catalogRoutes: AreaRoutes<CatalogParamList> = {
  manager: {
    Catalog: { component: CatalogScreen, title: 'Catalog', path: 'catalog' },
    ProductForm: { component: ProductFormScreen, title: 'Product' },
  },
};
