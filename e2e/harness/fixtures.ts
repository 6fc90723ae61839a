import path from 'node:path';
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { getServerUrl } from './environment';
import { captureScreen, type CaptureOptions } from './screenshots';
import { createTestStore, type TestStore } from './testStore';

type Fixtures = {
  /** A new store that no other test sees. */
  store: TestStore;
  /** Another phone, with storage of its own. */
  secondPage: Page;
  /** Captures `page` into the directory named after the scenario file. */
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
};

function collectUncaughtErrors(context: BrowserContext): Error[] {
  const errors: Error[] = [];
  context.on('weberror', webError => errors.push(webError.error()));
  return errors;
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getServerUrl('PREVIEW_URL')),
  store: async ({}, provide) => provide(await createTestStore()),
  context: async ({ context }, provide) => {
    const errors = collectUncaughtErrors(context);
    await provide(context);
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const errors = collectUncaughtErrors(context);
    await provide(await context.newPage());
    await context.close();
    expect(errors, 'uncaught errors on the second phone').toEqual([]);
  },
  capture: ({ page }, provide, testInfo) => {
    const area = path.basename(testInfo.file, '.spec.ts');
    return provide((name, options) => captureScreen(page, area, name, options));
  },
});
