import type { ReactElement } from 'react';

import { formatInteger, isZero } from '../../../core/format';
import { ListRow, Pill, type PillProps } from '../../../ui';
import { useAppNavigation, useFormatters } from '../../common';
import type { Product } from '../catalog.service';

function getStatusPill({ active, isLowStock, stock }: Product): PillProps | undefined {
  if (!active) {
    return { label: 'Inactive' };
  }
  if (!isLowStock || stock === null) {
    return undefined;
  }
  return stock > 0
    ? { label: `Only ${stock} left`, tone: 'warning' }
    : { label: 'Out of stock', tone: 'danger' };
}

export function ProductRow({ product }: { product: Product }): ReactElement {
  const navigation = useAppNavigation();
  const { formatMoney, formatShortMoney } = useFormatters();
  const { category, minPrice, stock, active } = product;
  const pill = getStatusPill(product);

  return (
    <ListRow
      icon={product.productType === 'retail' ? 'shopping-outline' : 'spa-outline'}
      iconTone={active ? 'accent' : 'neutral'}
      title={product.name}
      titleColor={active ? 'text' : 'textSecondary'}
      subtitle={isZero(minPrice) ? category : `${category} · min ${formatShortMoney(minPrice)}`}
      value={formatMoney(product.price)}
      valueCaption={stock === null || pill ? undefined : `${formatInteger(stock)} in stock`}
      trailing={pill && <Pill {...pill} />}
      onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
    />
  );
}
