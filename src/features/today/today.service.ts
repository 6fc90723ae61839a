import { api, type Schema } from '../../core/api';

export type TodaySummary = Schema<'TodayRead'>;

export function getTodaySummary(): Promise<TodaySummary> {
  return api.get('/today');
}
