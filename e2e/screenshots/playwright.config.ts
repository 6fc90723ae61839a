import { defineConfig } from '@playwright/test';
import { baseConfig } from '../harness/baseConfig';

export default defineConfig(baseConfig, {
  metadata: { isSeeded: true },
  use: { deviceScaleFactor: 2 },
});
