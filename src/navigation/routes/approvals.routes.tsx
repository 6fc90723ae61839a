import { ApprovalDetailScreen } from '../../screens/manager/ApprovalDetailScreen';
import type { AreaRoutes } from '../areaRoutes';

export type ApprovalsParamList = {
  ApprovalDetail: { approvalId: string };
};

export const approvalsRoutes: AreaRoutes<ApprovalsParamList> = {
  manager: {
    ApprovalDetail: {
      component: ApprovalDetailScreen,
      title: 'Approval',
      path: 'approvals/:approvalId',
    },
  },
};
