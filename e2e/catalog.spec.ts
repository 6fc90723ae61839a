import type { Page } from '@playwright/test';
import type { ResponseBody } from '../src/core/api/types';
import { expect, goOffline, openTab, signIn, test } from './harness';
import type { TestStore } from './harness/testStore';

async function openCatalog(page: Page, store: TestStore) {
  await signIn(page, store.manager);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Catalog/ }).click();
}

async function listProducts(store: TestStore) {
  return (await store.managerApi.get<ResponseBody<'get', '/products'>>('/products')).items;
}

function createArganOil(store: TestStore) {
  return store.createProduct({ name: 'Argan Oil', productType: 'retail', stock: 10 });
}

async function savePrice(page: Page, price: string) {
  await page.getByLabel('Price', { exact: true }).fill(price);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Argan Oil saved')).toBeVisible();
}

test('the first product is added from the empty catalog', async ({ page, store }) => {
  await openCatalog(page, store);

  await page.getByRole('button', { name: 'Add a product' }).click();
  await page.getByRole('radio', { name: 'Retail' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Crème Mains');
  await page.getByLabel('Category').fill('Hand & body');
  await page.getByLabel('Price', { exact: true }).fill('18,5');
  await page.getByLabel('Minimum price').fill('15');
  await page.getByLabel('In stock').fill('3');
  await page.getByRole('button', { name: 'Add product' }).click();

  await expect(page.getByRole('button', { name: /^Crème Mains/ })).toContainText('Only 3 left');
  expect(await listProducts(store)).toMatchObject([
    { price: '18.50', minPrice: '15.00', stock: 3 },
  ]);
});

test('a sale made while the form is open is shown and kept', async ({ page, store }) => {
  const product = await createArganOil(store);
  await openCatalog(page, store);
  await page.getByRole('button', { name: /^Argan Oil/ }).click();

  await store.createReceipt(store.manager, [{ product, qty: 2 }]);
  await expect(page.getByLabel('In stock')).toHaveValue('8');
  await savePrice(page, '36');

  expect(await listProducts(store)).toMatchObject([{ price: '36.00', stock: 8 }]);
});

test('a sale that the open form has not heard of is not overwritten', async ({ page, store }) => {
  const product = await createArganOil(store);
  // The socket stays unconnected, so no event reaches the app.
  await page.routeWebSocket(/\/events/, () => undefined);
  await openCatalog(page, store);
  await page.getByRole('button', { name: /^Argan Oil/ }).click();

  await store.createReceipt(store.manager, [{ product, qty: 2 }]);
  await expect(page.getByLabel('In stock')).toHaveValue('10');
  await savePrice(page, '36');

  expect(await listProducts(store)).toMatchObject([{ price: '36.00', stock: 8 }]);
});

test('the catalog is readable but not editable offline', async ({ page, store }) => {
  await createArganOil(store);
  await openCatalog(page, store);
  await expect(page.getByText('10 in stock')).toBeVisible();

  await goOffline(page);

  await expect(page.getByRole('button', { name: 'New product' })).toBeDisabled();
  await page.getByRole('button', { name: /^Argan Oil/ }).click();
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});
