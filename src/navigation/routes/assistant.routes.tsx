import type { AreaRoutes } from '../areaRoutes';

export type AssistantParamList = {
  Assistant: undefined;
};

export const assistantRoutes: AreaRoutes<AssistantParamList> = {};
