import type { ReactElement } from 'react';

import { ProductForm } from '../../features/catalog/components/ProductForm';
import { listCategories } from '../../features/catalog/productFilters';
import { useProducts } from '../../features/catalog/useProducts';
import { QueryState, StackScreen, useRouteParams } from '../../features/common';
import { ErrorState, SkeletonRows } from '../../ui';

export function ProductFormScreen(): ReactElement {
  const { productId } = useRouteParams<'ProductForm'>();
  const products = useProducts();
  const product = products.data?.find(({ id }) => id === productId);

  if (productId && !product) {
    return (
      <StackScreen queries={[products]}>
        <QueryState query={products} skeleton={<SkeletonRows leading="none" />}>
          {() => <ErrorState title="Not available" message="This product isn’t in your catalog." />}
        </QueryState>
      </StackScreen>
    );
  }
  return <ProductForm product={product} categories={listCategories(products.data ?? [])} />;
}
