import type { AreaRoutes } from '../areaRoutes';

export type CatalogParamList = {
  Catalog: undefined;
};

export const catalogRoutes: AreaRoutes<CatalogParamList> = {};
