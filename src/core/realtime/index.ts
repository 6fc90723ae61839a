export * from './backoff';
export * from './events';
export * from './eventSocket';
export * from './invalidateOnEvents';
export * from './useServerEvent';
