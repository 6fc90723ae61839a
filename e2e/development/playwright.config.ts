import { defineConfig } from '@playwright/test';
import { baseConfig } from '../harness/baseConfig';

// Not part of `npm test`, which must pass while `npm run dev` is running: Vite allows one
// development server per checkout.
export default defineConfig(baseConfig, { globalSetup: [], workers: 1 });
