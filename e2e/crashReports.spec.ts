import { abortRequests, expect, signIn, test } from './harness';
import { causeRenderError } from './harness/crashes';

const REPORT_URL = '**/api/crash-reports';

test('the server accepts a crash report that carries no token', async ({ page, store }) => {
  await signIn(page, await store.createEmployee());
  const pendingResponse = page.waitForResponse(REPORT_URL);

  await causeRenderError(page);

  const response = await pendingResponse;
  expect(response.status()).toBe(204);
  expect(await response.request().allHeaders()).not.toHaveProperty('authorization');
});

test('a report that could not be sent goes out at the next launch', async ({ page, store }) => {
  await signIn(page, await store.createEmployee());
  const restoreRequests = await abortRequests(page, '/crash-reports');
  const pendingFailure = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/crash-reports'),
  );
  await causeRenderError(page);
  const unsentReport = (await pendingFailure).postDataJSON();

  await restoreRequests();
  const pendingResponse = page.waitForResponse(REPORT_URL);
  await page.reload();

  expect((await pendingResponse).request().postDataJSON()).toEqual(unsentReport);
});

test('Restart returns to the signed-in app', async ({ page, store }) => {
  await signIn(page, await store.createEmployee());
  const repairResponse = await causeRenderError(page);
  await repairResponse();

  await page.getByRole('button', { name: 'Restart Salonside' }).click();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});
