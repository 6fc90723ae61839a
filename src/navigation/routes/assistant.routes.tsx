import { AssistantScreen } from '../../screens/manager/AssistantScreen';
import type { AreaRoutes } from '../areaRoutes';

export type AssistantParamList = {
  Assistant: undefined;
};

export const assistantRoutes: AreaRoutes<AssistantParamList> = {
  manager: {
    Assistant: { component: AssistantScreen, title: 'Assistant', path: 'assistant' },
  },
};
