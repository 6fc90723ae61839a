import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { REPOSITORY_ROOT } from '../../dev/scripts/paths';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const TALL_VIEWPORT = { width: 390, height: 1800 };

/** Covers `onLayout` passes and short transitions, neither of which the page can be asked about. */
const LAYOUT_DELAY_MS = 350;

/** The phone's text size setting, such as 1.5 for 150%. */
export const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Keyboard focus for a ScrollView is a browser matter; phones scroll it by touch. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

export type CaptureOptions = {
  /** Also capture at 390×1800, to show what is otherwise scrolled out of view. */
  includeTall?: boolean;
};

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.failureSummary}`,
    ),
  );
}

/** Writes screenshots/<area>/<name>-<width>x<height>.png at each size, and checks accessibility. */
export async function captureScreen(
  page: Page,
  area: string,
  name: string,
  { includeTall = false }: CaptureOptions = {},
): Promise<void> {
  // A page that is not the app, such as an email, has no text size setting.
  await page.evaluate(fontScale => window.setFontScale?.(fontScale), FONT_SCALE);
  const suffix = FONT_SCALE === 1 ? '' : `-text-${Math.round(FONT_SCALE * 100)}`;
  // The default size is last, so the scenario continues at it.
  const viewports = [SMALL_PHONE_VIEWPORT, ...(includeTall ? [TALL_VIEWPORT] : []), PHONE_VIEWPORT];
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const fileName = `${name}-${viewport.width}x${viewport.height}${suffix}.png`;
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, 'screenshots', area, fileName),
      animations: 'disabled',
    });
  }
  expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
}
