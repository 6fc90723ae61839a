import type { Page } from '@playwright/test';
import {
  abortRequests,
  expect,
  failRequests,
  getSalonAccount,
  goOffline,
  holdRequests,
  openDeepLink,
  signIn,
  test,
} from '../harness';

function openCatalog(page: Page) {
  return openDeepLink(page, 'salonside://catalog');
}

test('Catalog', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openCatalog(page);
  await expect(page.getByRole('button', { name: /^Balayage/ })).toBeVisible();
  await capture('list');

  await page.getByRole('radio', { name: /^Low stock/ }).click();
  await capture('low-stock');

  await page.getByRole('searchbox').fill('zzz');
  await capture('no-matches');

  await page.getByRole('button', { name: 'Show everything' }).click();
  await goOffline(page);
  await capture('offline');

  await page.getByRole('button', { name: /^Argan Oil/ }).click();
  await capture('form-offline');
});

test('Product form', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openCatalog(page);
  await page.getByRole('button', { name: /^Argan Oil/ }).click();
  await capture('form-edit');

  await page.getByLabel('Minimum price').fill('500');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await capture('form-minimum-error');
});

test('First product', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await openCatalog(page);
  await expect(page.getByText('Your catalog is empty')).toBeVisible();
  await capture('empty');

  await page.getByRole('button', { name: 'Add a product' }).click();
  await capture('form-new');

  await page.getByLabel('Name', { exact: true }).fill('Blowout');
  await page.getByLabel('Category').fill('Hair');
  await page.getByLabel('Price', { exact: true }).fill('55');
  const releaseRequests = await holdRequests(page, '/products/');
  await page.getByRole('button', { name: 'Add product' }).click();
  await capture('form-submitting');

  releaseRequests();
  await expect(page.getByText('Blowout saved')).toBeVisible();
  await capture('saved');
});

test('Catalog with extreme data', async ({ page, store, capture }) => {
  const retail = { productType: 'retail' as const };
  await store.createProduct({
    ...retail,
    name: 'Bond-Building Overnight Repair Treatment',
    category: 'Professional color aftercare and styling',
    price: '1234567.89',
    minPrice: '1234567.00',
    stock: 999999,
  });
  await store.createProduct({ ...retail, name: 'Cuticle Oil', stock: -2 });
  await store.createProduct({ ...retail, name: 'Dry Shampoo', stock: 3 });
  await store.createProduct({ name: 'Perm', active: false });
  await signIn(page, store.manager);
  await openCatalog(page);
  await expect(page.getByText('Cuticle Oil')).toBeVisible();
  await capture('extreme');

  await page.getByText('Bond-Building').click();
  await capture('form-extreme');
});

test('Catalog while loading', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await holdRequests(page, '/products');
  await openCatalog(page);
  await capture('loading');
});

test('Catalog after a failure', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await failRequests(page, '/products');
  await openCatalog(page);
  await capture('error');
});

test('Catalog offline with nothing cached', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  await abortRequests(page);
  await openCatalog(page);
  await capture('offline-uncached');
});
