import { defineConfig } from '@playwright/test';
import { baseConfig } from '../harness/baseConfig';
import { FONT_SCALE } from '../harness/screenshots';

export default defineConfig(baseConfig, {
  metadata: { isSeeded: true },
  // Chromium applies `text-size-adjust` only when it emulates a phone.
  use: { deviceScaleFactor: 2, isMobile: FONT_SCALE !== 1 },
});
