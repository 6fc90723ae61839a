import { api, type RequestBody, type Schema } from '../../core/api';

export type Shift = Schema<'ShiftRead'>;
export type UpcomingShift = Schema<'UpcomingShiftRead'>;
export type ShiftSuggestion = Schema<'ShiftSuggestion'>;
export type TimeOffSummary = Schema<'TimeOffSummary'>;
export type Week = Schema<'WeekRead'>;
export type WeekRow = Schema<'WeekRow'>;
export type CopyWeekResult = Schema<'CopyWeekResult'>;
export type ShiftValues = RequestBody<'put', '/shifts/{shift_id}'>;

export async function listShifts(startDate: string, endDate: string): Promise<Shift[]> {
  return (await api.get('/shifts', { query: { startDate, endDate } })).items;
}

export async function listUpcomingShifts(): Promise<UpcomingShift[]> {
  return (await api.get('/shifts/upcoming')).items;
}

export function getWeek(weekStart: string): Promise<Week> {
  return api.get('/shifts/week', { query: { date: weekStart } });
}

export function createShift(id: string, values: ShiftValues): Promise<Shift> {
  return api.post('/shifts', { body: { id, ...values } });
}

export function updateShift(id: string, values: ShiftValues): Promise<Shift> {
  return api.put('/shifts/{shift_id}', { path: { shift_id: id }, body: values });
}

export async function deleteShift(id: string): Promise<void> {
  await api.delete('/shifts/{shift_id}', { path: { shift_id: id } });
}

export function copyPreviousWeek(weekStart: string): Promise<CopyWeekResult> {
  return api.post('/shifts/copy-week', { body: { weekStart } });
}

export function publishWeek(weekStart: string): Promise<Schema<'PublishResult'>> {
  return api.post('/shifts/publish', { body: { weekStart } });
}
