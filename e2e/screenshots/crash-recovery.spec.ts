import { signIn, test } from '../harness';
import { causeRenderError } from '../harness/crashes';

test('Recovery screen', async ({ page, store, capture }) => {
  await signIn(page, await store.createEmployee());
  await causeRenderError(page);
  await capture('first-crash');

  await page.getByRole('button', { name: 'Restart Salonside' }).click();
  await causeRenderError(page);
  await capture('repeat-crash');
});
