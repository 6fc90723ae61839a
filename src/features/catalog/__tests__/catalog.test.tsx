import { fireEvent, screen } from '@testing-library/react-native';

import { productFixtures } from '../../../../dev/fixtures/catalog.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { CatalogScreen } from '../../../screens/manager/CatalogScreen';
import type { Product } from '../catalog.service';
import { filterProducts, listFilterOptions } from '../productFilters';

const { arganOil, balayage, handCream, perm } = productFixtures;
const PRODUCTS = [arganOil, balayage, handCream, perm];

function renderCatalog(items: Product[]) {
  return renderScreen(<CatalogScreen />, {
    role: 'manager',
    routes: { 'GET /products': { items } },
  });
}

test.each([
  ['all', ' CREME ', ['Crème Mains']],
  ['all', 'hair care', ['Argan Oil']],
  ['category:Color', '', ['Balayage', 'Perm']],
  ['category:Color', 'oil', []],
  ['lowStock', '', ['Crème Mains']],
  ['inactive', '', ['Perm']],
] as const)('filter %s with search "%s" matches %j', (filter, searchText, expectedNames) => {
  expect(filterProducts(PRODUCTS, filter, searchText).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});

test('sorts inactive products last', () => {
  expect(filterProducts([perm, balayage], 'all', '')).toEqual([balayage, perm]);
});

test('offers only the filters that match a product', () => {
  expect(listFilterOptions([arganOil, balayage]).map(({ label }) => label)).toEqual([
    'All',
    'Color',
    'Hair care',
  ]);
});

test.each([
  ['12 in stock', arganOil],
  ['Only 3 left', handCream],
  ['Out of stock', { ...handCream, stock: -1 }],
  ['Inactive', perm],
])('marks a row "%s"', async (marker, product) => {
  renderCatalog([product]);

  expect(await screen.findByRole('button', { name: product.name })).toHaveTextContent(marker, {
    exact: false,
  });
});

test('clears the search from the state without matches', async () => {
  renderCatalog(PRODUCTS);
  fireEvent.changeText(await screen.findByLabelText('Search catalog'), 'zzz');

  fireEvent.press(await screen.findByRole('button', { name: 'Show everything' }));

  expect(await screen.findByText('Balayage')).toBeOnTheScreen();
});

test('shows every product again once the last low-stock product is restocked', async () => {
  const { stub, emitServerEvent } = renderCatalog(PRODUCTS);
  fireEvent.press(await screen.findByRole('radio', { name: 'Low stock · 1' }));

  stub({ 'GET /products': { items: [balayage, { ...handCream, stock: 20, isLowStock: false }] } });
  emitServerEvent({ type: 'product.updated' });

  expect(await screen.findByText('20 in stock')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('leads from the empty catalog to the product form', async () => {
  const { openedRoutes } = renderCatalog([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Add a product' }));

  expect(openedRoutes).toEqual([{ name: 'ProductForm' }]);
});
