export { expect } from '@playwright/test';
export * from './accounts';
export * from './email';
export * from './fixtures';
export * from './navigation';
export * from './network';
export * from './notifications';
export * from './seededSalon';
export * from './testStore';
