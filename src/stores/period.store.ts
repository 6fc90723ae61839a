import { create } from 'zustand';

export type Period = 'today' | 'week' | 'payPeriod' | 'month';

interface PeriodState {
  period: Period;
  /** A date inside an earlier period. Undefined follows the store's current date. */
  date: string | undefined;
}

/** The dashboard's selected period. */
export const usePeriodStore = create<PeriodState>(() => ({ period: 'today', date: undefined }));

export function selectPeriod(period: Period): void {
  usePeriodStore.setState({ period, date: undefined });
}

export function selectPeriodDate(date: string | undefined): void {
  usePeriodStore.setState({ date });
}

export function resetPeriod(): void {
  usePeriodStore.setState(usePeriodStore.getInitialState());
}
