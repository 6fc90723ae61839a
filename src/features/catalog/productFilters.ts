import { matchesSearchText, type Option } from '../../ui';
import type { Product } from './catalog.service';

export type ProductFilter = 'all' | 'lowStock' | 'inactive' | `category:${string}`;

export function listCategories(products: Product[]): string[] {
  const categories = new Set(products.map(product => product.category));
  return [...categories].sort((first, second) => first.localeCompare(second));
}

function matchesFilter(product: Product, filter: ProductFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'lowStock':
      return product.isLowStock;
    case 'inactive':
      return !product.active;
    default:
      return filter === `category:${product.category}`;
  }
}

/** Lists the filters that match at least one of `products`. */
export function listFilterOptions(products: Product[]): Option<ProductFilter>[] {
  const lowStockCount = products.filter(product => product.isLowStock).length;
  const options: Option<ProductFilter>[] = [
    { value: 'all', label: 'All' },
    { value: 'lowStock', label: `Low stock · ${lowStockCount}` },
    ...listCategories(products).map(label => ({ value: `category:${label}` as const, label })),
    { value: 'inactive', label: 'Inactive' },
  ];
  return options.filter(({ value }) => products.some(product => matchesFilter(product, value)));
}

/** Returns the matches in their given order, with inactive products last. */
export function filterProducts(
  products: Product[],
  filter: ProductFilter,
  searchText: string,
): Product[] {
  const matches = products.filter(
    product =>
      matchesFilter(product, filter) &&
      matchesSearchText(`${product.name} ${product.category}`, searchText),
  );
  return [
    ...matches.filter(product => product.active),
    ...matches.filter(product => !product.active),
  ];
}
