import type { ReactElement } from 'react';

import { ProductList } from '../../features/catalog/components/ProductList';
import { useProducts } from '../../features/catalog/useProducts';
import {
  QueryState,
  StackScreen,
  useAppNavigation,
  WriteButton,
  WriteIconButton,
} from '../../features/common';
import { EmptyState, SkeletonBlock, SkeletonRows } from '../../ui';

const SKELETON = (
  <>
    <SkeletonBlock height={48} radius="md" />
    <SkeletonBlock height={36} width="75%" radius="pill" />
    <SkeletonRows count={6} />
  </>
);

export function CatalogScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useProducts();
  const products = query.data ?? [];
  const openForm = (): void => navigation.navigate('ProductForm');

  return (
    <StackScreen
      action={
        <WriteIconButton icon="plus" label="New product" variant="primary" onPress={openForm} />
      }
      queries={[query]}
      scrollable={products.length === 0}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {() =>
          products.length > 0 ? (
            <ProductList products={products} />
          ) : (
            <EmptyState
              icon="tag-outline"
              title="Your catalog is empty"
              message="Add the services and retail products you sell, so that the register can ring them up."
              action={
                <WriteButton
                  label="Add a product"
                  icon="plus"
                  offlineMessage="Reconnect to add a product"
                  onPress={openForm}
                />
              }
            />
          )
        }
      </QueryState>
    </StackScreen>
  );
}
