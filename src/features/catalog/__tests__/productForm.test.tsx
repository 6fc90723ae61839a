import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { productFixtures } from '../../../../dev/fixtures/catalog.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ProductFormScreen } from '../../../screens/manager/ProductFormScreen';
import type { Product } from '../catalog.service';

const { arganOil, balayage } = productFixtures;
const MINIMUM_ERROR = 'Can’t be above the price';

async function renderForm(product?: Product) {
  const rendered = renderScreen(<ProductFormScreen />, {
    role: 'manager',
    params: { productId: product?.id },
    routes: {
      'GET /products': { items: [product ?? arganOil, balayage] },
      'PUT /products/:id': arganOil,
    },
  });
  await screen.findByRole('radio', { name: 'Color' });

  /** Submits the form and returns the request's body. */
  async function saveProduct() {
    pressSubmit();
    await waitFor(() => expect(rendered.hasGoneBack()).toBe(true));
    return rendered.getRequests('PUT /products/:id')[0].body;
  }

  async function emitStockChange(stock: number) {
    rendered.stub({ 'GET /products': { items: [{ ...arganOil, stock }] } });
    rendered.emitServerEvent({ type: 'receipt.created' });
    await waitFor(() => expect(screen.queryByRole('radio', { name: 'Color' })).toBeNull());
  }

  return { ...rendered, saveProduct, emitStockChange };
}

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressSubmit() {
  fireEvent.press(screen.getByRole('button', { name: /^(Save changes|Add product)$/ }));
}

test('adds a service from a name, an existing category and a price', async () => {
  const { saveProduct } = await renderForm();

  fillField('Name', ' Gloss ');
  fireEvent.press(screen.getByRole('radio', { name: 'Color' }));
  fillField('Price', '42,5');

  expect(await saveProduct()).toEqual({
    name: 'Gloss',
    category: 'Color',
    productType: 'service',
    price: '42.50',
    minPrice: '0.00',
    cost: '0.00',
    taxable: true,
    commissionable: true,
    active: true,
  });
});

test('narrows the offered categories while typing', async () => {
  await renderForm();

  fillField('Category', 'ha');

  expect(screen.getByRole('radio', { name: 'Hair care' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Color' })).toBeNull();
});

test('rejects a minimum above the price', async () => {
  const { getRequests } = await renderForm(arganOil);

  fillField('Minimum price', '34.01');
  pressSubmit();

  expect(await screen.findByText(MINIMUM_ERROR)).toBeOnTheScreen();
  expect(getRequests('PUT /products/:id')).toEqual([]);
});

test('clears the minimum’s error once the price equals it', async () => {
  await renderForm(arganOil);
  fillField('Minimum price', '40');
  pressSubmit();
  await screen.findByText(MINIMUM_ERROR);

  fillField('Price', '40');

  await waitFor(() => expect(screen.queryByText(MINIMUM_ERROR)).toBeNull());
});

test('names an invalid price without comparing it to the minimum', async () => {
  await renderForm(arganOil);

  fillField('Price', 'abc');
  pressSubmit();

  expect(await screen.findByText('Enter an amount like 12.50')).toBeOnTheScreen();
  expect(screen.queryByText(MINIMUM_ERROR)).toBeNull();
});

test.each([12, -2])('omits an unchanged stock of %d', async stock => {
  const { saveProduct } = await renderForm({ ...arganOil, stock });

  expect(await saveProduct()).not.toHaveProperty('stock');
});

test('sends a stock that was changed to 0', async () => {
  const { saveProduct } = await renderForm(arganOil);

  fillField('In stock', '0');

  expect(await saveProduct()).toMatchObject({ stock: 0 });
});

test('follows a sale in the unedited stock field and still omits it', async () => {
  const { saveProduct, emitStockChange } = await renderForm(arganOil);

  await emitStockChange(10);

  expect(screen.getByLabelText('In stock')).toHaveDisplayValue('10');
  expect(await saveProduct()).not.toHaveProperty('stock');
});

test('keeps an edited stock through a sale', async () => {
  const { saveProduct, emitStockChange } = await renderForm(arganOil);
  fillField('In stock', '30');

  await emitStockChange(10);

  expect(await saveProduct()).toMatchObject({ stock: 30 });
});

test('ignores the hidden stock field of a service', async () => {
  const { saveProduct } = await renderForm(arganOil);
  fillField('In stock', 'abc');

  fireEvent.press(screen.getByRole('radio', { name: 'Service' }));

  expect(await saveProduct()).not.toHaveProperty('stock');
});

test('disables saving while offline', async () => {
  const { setIsOnline } = await renderForm(arganOil);

  setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});
