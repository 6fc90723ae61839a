import { useAppNavigation, useOpenTab } from '../common';
import type { AnswerLink } from './assistant.service';

export const LINK_LABELS: Record<AnswerLink['screen'], string> = {
  report: 'Open report',
  payroll: 'Open payroll',
  timecards: 'Open timecards',
  sales: 'Open receipts',
  voids: 'Open receipts',
  schedule: 'Open schedule',
  timeOff: 'Open time off',
  approvals: 'Open approvals',
  bonuses: 'Open bonuses',
};

export function useOpenAnswerLink(): (link: AnswerLink) => void {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();

  return link => {
    const startDate = link.startDate ?? undefined;
    const endDate = link.endDate ?? undefined;
    const userId = link.userId ?? undefined;
    const receiptFilters = { startDate, endDate, employeeId: userId };

    switch (link.screen) {
      case 'report':
        return navigation.navigate('Reports', {
          type: link.reportType ?? undefined,
          startDate,
          endDate,
        });
      case 'payroll':
        return navigation.navigate('Payroll', { date: startDate });
      case 'timecards':
        return navigation.navigate('Timecards', { date: startDate, userId });
      case 'sales':
        return navigation.navigate('Sales', receiptFilters);
      case 'voids':
        return navigation.navigate('Sales', { ...receiptFilters, status: 'voided' });
      case 'bonuses':
        return navigation.navigate('BonusRules');
      case 'schedule':
        return openTab({ screen: 'Schedule', params: { date: startDate, section: 'shifts' } });
      case 'timeOff':
        return openTab({ screen: 'Schedule', params: { section: 'timeOff' } });
      case 'approvals':
        return openTab({ screen: 'Approvals' });
    }
  };
}
