import type { ReactElement } from 'react';

import { OptionSheet } from '../../../ui';
import type { Product } from '../../catalog/catalog.service';
import { useProducts } from '../../catalog/useProducts';
import { useFormatters } from '../../common';

interface ProductPickerSheetProps {
  isOpen: boolean;
  onSelect: (product: Product) => void;
  onClose: () => void;
}

/** Mounted with its form, so that the catalog has loaded by the time it opens. */
export function ProductPickerSheet({
  onSelect,
  ...sheetProps
}: ProductPickerSheetProps): ReactElement {
  const { formatMoney } = useFormatters();
  const query = useProducts();
  const products = query.data?.filter(product => product.active) ?? [];

  function selectProduct(productId: string): void {
    const product = products.find(({ id }) => id === productId);
    if (product) {
      onSelect(product);
    }
  }

  return (
    <OptionSheet
      {...sheetProps}
      title="Add item"
      emptyMessage={query.data ? 'No active products' : 'The catalog hasn’t loaded yet'}
      options={products.map(product => ({
        value: product.id,
        label: product.name,
        description: `${product.category} · ${formatMoney(product.price)}`,
      }))}
      value={null}
      onChange={selectProduct}
    />
  );
}
