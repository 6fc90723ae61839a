export * from './calendar';
export * from './dates';
export * from './decimal';
export * from './money';
export * from './numbers';
export * from './storeClock';
export * from './times';
