import { expect, test } from '@playwright/test';
import { getSalonAccount, openTab, signIn } from '../harness';
import { sendInterrupt, startNpmScript, waitForSummary } from './npmScripts';

const TEXTS_BY_TAB_BY_USERNAME = {
  maya: {
    Dashboard: '$173.20',
    Bonuses: 'Winter sales goal',
    Schedule: 'No shifts this day',
    Requests: 'Dentist appointment',
    Account: 'Signed in as maya',
  },
  dana: {
    Today: '$560.00',
    Approvals: '$25 under',
    Schedule: '8h scheduled',
    Team: 'Luis Ortega',
  },
};

let run;

test.beforeAll(async () => {
  run = await startNpmScript('dev:fixtures');
  await waitForSummary(run);
});

test.afterAll(() => sendInterrupt(run));

for (const username of ['maya', 'dana'] as const) {
  test(`npm run dev:fixtures answers every request of ${username}'s tabs`, async ({ browser }) => {
    const page = await browser.newPage({ baseURL: `http://127.0.0.1:${run.ports.PREVIEW_PORT}` });
    const failedUrls: string[] = [];
    page.on('response', response => response.status() >= 400 && failedUrls.push(response.url()));
    await signIn(page, getSalonAccount(username));

    for (const [tab, text] of Object.entries(TEXTS_BY_TAB_BY_USERNAME[username])) {
      await openTab(page, tab);
      await expect(page.getByText(text).last()).toBeVisible();
    }

    expect(failedUrls).toEqual([]);
    await page.close();
  });
}
