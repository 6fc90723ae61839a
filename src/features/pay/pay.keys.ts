import { queryRoots } from '../../core/queries';
import type { PaySelection } from './pay.service';

export const payKeys = {
  dashboard: (selection: PaySelection) => [...queryRoots.dashboard, 'summary', selection] as const,
  breakdown: (selection: PaySelection) =>
    [...queryRoots.dashboard, 'breakdown', selection] as const,
};
