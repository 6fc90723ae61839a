import { api, type Schema } from '../../core/api';

export type Timecard = Schema<'TimecardRead'>;
export type TimecardList = Schema<'TimecardList'>;
export type TimecardCorrection = Schema<'TimecardCorrectionRead'>;
export type TimecardCreate = Schema<'TimecardCreate'>;
export type TimecardUpdate = Schema<'TimecardUpdate'>;
export type TimecardReview = Schema<'TimecardReview'>;
export type ReviewAction = 'confirm' | 'delete';

export interface TimecardSelection {
  /** Any day of the pay period. Undefined selects the current one. */
  date?: string;
  /** Undefined selects everyone for a manager, and the signed-in user for an employee. */
  userId?: string;
}

export function listTimecards(query: TimecardSelection): Promise<TimecardList> {
  return api.get('/timecards', { query });
}

export function addTimecard(body: TimecardCreate): Promise<Timecard> {
  return api.post('/timecards', { body });
}

export function correctTimecard(timecardId: string, body: TimecardUpdate): Promise<Timecard> {
  return api.put('/timecards/{entry_id}', { path: { entry_id: timecardId }, body });
}

export function reviewTimecard(
  timecardId: string,
  action: ReviewAction,
  body: TimecardReview,
): Promise<Timecard> {
  return api.post(`/timecards/{entry_id}/${action}`, { path: { entry_id: timecardId }, body });
}
