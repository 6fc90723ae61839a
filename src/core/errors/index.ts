export * from './ApiError';
export * from './errorMessages';
