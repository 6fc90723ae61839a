import { expect, fillFields, getButton, openTab, signIn, test } from './harness';

test('from an empty store, a manager reaches a first sale with only the app and the register', async ({
  page,
  store,
}) => {
  test.slow();
  await signIn(page, store.manager);

  await test.step('Today leads to the first product', async () => {
    await getButton(page, /^Add your products/).click();
    await getButton(page, 'Add a product').click();
    await fillFields(page, { Name: 'Haircut', Category: 'Hair', Price: '60' });
    await getButton(page, 'Add product').click();
    await expect(getButton(page, /^Haircut/)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('Today leads to the first employee and their salary group', async () => {
    await getButton(page, /^Add your staff/).click();
    await getButton(page, 'Add your first employee').click();
    await fillFields(page, { Name: 'Maya Chen', Username: 'maya', PIN: '7391' });
    await getButton(page, /Add a salary group/).click();
    await fillFields(page, { 'Group name': 'Stylist', 'Hourly rate': '20', Commission: '10' });
    await getButton(page, 'Add group').click();
    await expect(getButton(page, 'Salary group, Stylist')).toBeVisible();
    await getButton(page, 'Add to team').click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, /Maya Chen Stylist · \$20\/h \+ 10%/)).toBeVisible();
  });

  await test.step('Today explains the register key', async () => {
    await openTab(page, 'Today');
    await expect(page.getByText('2 of 3 done')).toBeVisible();
    await getButton(page, /^Connect the register/).click();
    await expect(page.getByText('Connect it with your register key')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('a sale at the register appears on Today', async () => {
    const employee = await store.register.verifyPin('maya', '7391');
    const [product] = await store.register.listProducts();
    await store.register.createReceipt({
      employeeId: employee.id,
      lines: [{ productId: product.id, qty: 1, unitPrice: product.price }],
    });
    await expect(getButton(page, /Haircut.*\$60\.00/)).toBeVisible();
  });
});
