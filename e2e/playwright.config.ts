import { defineConfig } from '@playwright/test';
import { baseConfig } from './harness/baseConfig';

export default defineConfig(baseConfig, {
  testIgnore: ['**/e2e/screenshots/**', '**/e2e/development/**'],
});
