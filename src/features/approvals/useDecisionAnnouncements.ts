import { useIsFocused } from '@react-navigation/native';

import { useServerEvent } from '../../core/realtime';
import { useSession } from '../../stores/session.store';
import { showToast } from '../common';
import { getApproval } from './approvals.service';

/** Explains why a card left the pending list: another manager decided it. */
export function useDecisionAnnouncements(isEnabled: boolean): void {
  const { user } = useSession();
  const isFocused = useIsFocused();

  async function announceDecision(approvalId: string): Promise<void> {
    const { decidedBy, decidedByName, productName, status } = await getApproval(approvalId);
    if (decidedBy !== user.id) {
      showToast('info', `Already decided by ${decidedByName}: ${productName} ${status}`);
    }
  }

  useServerEvent(['approval.decided'], ({ id }) => {
    if (isEnabled && isFocused && id) {
      // After a failure the decision is still listed under Decided.
      announceDecision(id).catch(() => undefined);
    }
  });
}
