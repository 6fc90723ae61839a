import { queryRoots } from '../../core/queries';

export const assistantKeys = {
  turns: [...queryRoots.assistant, 'turns'],
} as const;
