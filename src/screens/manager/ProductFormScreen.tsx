import type { ReactElement } from 'react';

import { ProductForm } from '../../features/catalog/components/ProductForm';
import { listCategories } from '../../features/catalog/productFilters';
import { useProducts } from '../../features/catalog/useProducts';
import { FormPlaceholder, useRouteParams } from '../../features/common';

export function ProductFormScreen(): ReactElement {
  const { productId } = useRouteParams<'ProductForm'>();
  const products = useProducts();
  const product = products.data?.find(({ id }) => id === productId);

  if (productId && !product) {
    return (
      <FormPlaceholder query={products} notFoundMessage="This product isn’t in your catalog." />
    );
  }
  return (
    <ProductForm
      product={product}
      categories={listCategories(products.data ?? [])}
      queries={[products]}
    />
  );
}
