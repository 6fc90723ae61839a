import { abortRequests, createAccountClient, expect, goOffline, signIn, test } from './harness';

/** Maya earns 20.00 an hour and 10% commission. A haircut costs 100.00. */
async function createStylist(store) {
  const group = await store.createSalaryGroup({ hourlyRate: '20.00', commissionPct: '10' });
  const maya = await store.createEmployee({ salaryGroupId: group.id });
  return { maya, haircut: await store.createProduct({ price: '100.00' }) };
}

async function createWorkday(store, dayOffset = 0) {
  const { maya, haircut } = await createStylist(store);
  await store.createTimeClockEntry(
    maya,
    store.getTimestamp('09:00', dayOffset),
    store.getTimestamp('17:00', dayOffset),
  );
  const receipt = await store.createReceipt(maya, [{ product: haircut }], {
    createdAt: store.getTimestamp('12:00', dayOffset),
  });
  return { maya, haircut, receipt };
}

function getPayCard(page) {
  return page.getByRole('button', { name: /See breakdown/ });
}

test('acceptance check 3: 8 hours at 20 and 100 in sales at 10% show 170', async ({
  page,
  store,
}) => {
  const { maya } = await createWorkday(store);

  await signIn(page, maya);

  await expect(getPayCard(page)).toContainText('$170.00');
});

test('acceptance check 4: a colleague’s receipt is neither found nor readable', async ({
  page,
  store,
}) => {
  const { receipt } = await createWorkday(store);
  const jordan = await store.createEmployee({ name: 'Jordan Lee' });
  await signIn(page, jordan);

  await page.getByRole('button', { name: 'Find a receipt' }).click();
  await page.getByRole('searchbox').fill(String(receipt.number));

  await expect(page.getByText('No receipt #1 in your sales')).toBeVisible();
  const client = await createAccountClient(jordan);
  await expect(client.get(`/receipts/${receipt.id}`)).rejects.toMatchObject({ status: 403 });
});

test('airplane mode shows the Dashboard’s figures with the banner', async ({ page, store }) => {
  await signIn(page, (await createWorkday(store)).maya);
  await expect(getPayCard(page)).toContainText('$170.00');

  await goOffline(page);

  await expect(page.getByText(/^Offline – updated \d\d:\d\d$/)).toBeVisible();
  await expect(getPayCard(page)).toContainText('$170.00');
});

test('a register sale appears without a refresh', async ({ page, store }) => {
  const { maya, haircut } = await createStylist(store);
  await signIn(page, maya);
  await expect(page.getByText('No sales in this period')).toBeVisible();

  await store.createReceipt(maya, [{ product: haircut }]);

  await expect(getPayCard(page)).toContainText('$10.00');
  await expect(page.getByRole('button', { name: /Haircut.*\+\$10\.00/ })).toBeVisible();
});

test('cached figures survive a restart without the server', async ({ page, store }) => {
  await signIn(page, (await createWorkday(store)).maya);
  await page.waitForFunction(() => {
    const storedText = Object.values(localStorage).join();
    return storedText.includes('170.00') && storedText.includes('Haircut');
  });

  await abortRequests(page);
  await page.reload();

  await expect(page.getByText(/^Offline – updated/)).toBeVisible();
  await expect(getPayCard(page)).toContainText('$170.00');
  await expect(page.getByRole('button', { name: /Haircut/ })).toBeVisible();
});

test('the breakdown leads to a day’s punch and receipt', async ({ page, store }) => {
  await signIn(page, (await createWorkday(store, -1)).maya);
  await page.getByRole('radio', { name: 'Pay period' }).click();
  await getPayCard(page).click();

  await page.getByRole('button', { name: /9:00 AM – 5:00 PM · 8h/ }).click();

  await expect(page.getByText('8h × $20.00 = $160.00')).toBeVisible();
  await expect(page.getByRole('button', { name: /\$100\.00 × 10%.*\$10\.00/ })).toBeVisible();
});

test('a void leaves a closed period final and adjusts the current one', async ({ page, store }) => {
  const { maya, receipt } = await createWorkday(store, -10);
  await store.managerApi.post('/payroll/close', { date: store.getDate(-10) });
  await store.managerApi.post(`/receipts/${receipt.id}/void`, { reason: 'Rung twice' });
  await signIn(page, maya);

  await page.getByRole('radio', { name: 'Pay period' }).click();
  await expect(getPayCard(page)).toContainText('−$10.00');
  await expect(page.getByText('Receipt #1 voided')).toBeVisible();

  await page.getByRole('button', { name: 'Previous pay period' }).click();
  await expect(getPayCard(page)).toContainText(/Final pay.*\$170\.00/);
});
