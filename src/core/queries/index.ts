export * from './pagedQuery';
export * from './queryClient';
export * from './queryRoots';
export * from './screenQuery';
