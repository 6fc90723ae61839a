import {
  expect,
  failRequests,
  getButton,
  getSalonAccount,
  goOffline,
  holdRequests,
  openDeepLink,
  openTab,
  signIn,
  test,
} from '../harness';
import { pickValue } from '../harness/schedule';

async function openPreviousPeriod(page) {
  await getButton(page, 'Previous pay period').click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('Payroll', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openTab(page, 'Team');
  await page.getByText(/1 timecard to check/).scrollIntoViewIfNeeded();
  await capture('team-row');

  await openDeepLink(page, 'salonside://payroll');
  await expect(page.getByText('Previous period is still open')).toBeVisible();
  await capture('current', { includeTall: true });

  await openPreviousPeriod(page);
  await capture('blocked');

  await openPreviousPeriod(page);
  await capture('final');

  await goOffline(page);
  await capture('offline');
});

test('Timecards', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('dana'));
  await openDeepLink(page, 'salonside://timecards');
  await openPreviousPeriod(page);
  await capture('timecards-everyone');

  await page.getByRole('button', { name: /Needs review/ }).click();
  await capture('timecard-flagged');

  await getButton(page, 'Confirm').click();
  await capture('timecard-confirm');
});

test('An employee’s timecards', async ({ page, capture }) => {
  await signIn(page, getSalonAccount('maya'));
  await openDeepLink(page, 'salonside://timecards');
  await openPreviousPeriod(page);
  await capture('timecards-own');
});

test('Loading, empty and error', async ({ page, store, capture }) => {
  await signIn(page, store.manager);
  const releaseRequests = await holdRequests(page, '/payroll');
  await openDeepLink(page, 'salonside://payroll');
  await capture('loading');

  releaseRequests();
  await expect(page.getByText('No pay in this period')).toBeVisible();
  await capture('empty');

  await getButton(page, 'Open timecards').click();
  await expect(page.getByText('No timecards in this period')).toBeVisible();
  await capture('timecards-empty');

  await getButton(page, 'Add timecard').click();
  await getButton(page, 'Save timecard').click();
  await capture('timecard-add-invalid');

  await page.keyboard.press('Escape');
  await failRequests(page, '/timecards');
  await openPreviousPeriod(page);
  await capture('timecards-error');
});

test('Long name, large amounts and every flag', async ({ page, store, capture }) => {
  const group = await store.createSalaryGroup({ commissionPct: '99.125' });
  const name = 'Maximiliana-Wilhelmina Featherstonehaugh';
  const employee = await store.createEmployee({ name, salaryGroupId: group.id });
  const product = await store.createProduct({ price: '1234567.89' });
  await store.createReceipt(employee, [{ product }], {
    tip: '12345.67',
    createdAt: store.getTimestamp('12:00', -12),
  });
  await store.createTimeClockEntry(
    employee,
    store.getTimestamp('09:02', -14),
    store.getTimestamp('10:15', -10),
  );
  await store.createTimeClockEntry(
    await store.createEmployee({ name: 'Zoë', username: 'zoe' }),
    store.getTimestamp('22:00', -12),
    store.getTimestamp('02:00', -11),
  );
  await signIn(page, store.manager);
  await openDeepLink(page, `salonside://payroll?date=${store.getDate(-10)}`);
  await expect(page.getByText('Check before paying')).toBeVisible();
  await capture('extreme', { includeTall: true });

  await page.getByRole('button', { name: /Timecards.*worked/ }).click();
  await expect(page.getByText('Needs review')).toBeVisible();
  await capture('timecards-extreme');

  await page.getByRole('button', { name: /Needs review/ }).click();
  await getButton(page, 'Correct').click();
  await pickValue(page, 'Clock-out', '00:30');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Left after the bridal party');
  await capture('timecard-correct');

  await getButton(page, 'Save correction').click();
  await expect(page.getByText('Dana Reyes corrected it')).toBeVisible();
  await capture('timecard-history');

  await getButton(page, 'Delete').click();
  await capture('timecard-delete');

  await page.keyboard.press('Escape');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Close pay period').click();
  await capture('close-confirmation');
});

test('Payroll fails to load', async ({ page, store, capture }) => {
  await failRequests(page, '/payroll');
  await signIn(page, store.manager);
  await openDeepLink(page, 'salonside://payroll');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('error');
});
