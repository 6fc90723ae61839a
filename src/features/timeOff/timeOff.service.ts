import { api, type QueryParameters, type RequestBody, type Schema } from '../../core/api';
import type { Page } from '../../core/queries';

export type TimeOffRequest = Schema<'TimeOffRead'>;
export type TimeOffFilter = QueryParameters<'/time-off'>;
export type TimeOffValues = Omit<RequestBody<'post', '/time-off'>, 'id'>;
export type TimeOffDecision = RequestBody<'post', '/time-off/{request_id}/decision'>;

export function listTimeOff(query: TimeOffFilter): Promise<Page<TimeOffRequest>> {
  return api.get('/time-off', { query });
}

export async function listPendingTimeOff(): Promise<TimeOffRequest[]> {
  return (await api.get('/time-off/pending')).items;
}

export function requestTimeOff(id: string, values: TimeOffValues): Promise<TimeOffRequest> {
  return api.post('/time-off', { body: { id, ...values } });
}

export function cancelTimeOff(id: string): Promise<TimeOffRequest> {
  return api.post('/time-off/{request_id}/cancel', { path: { request_id: id } });
}

export function decideTimeOff(id: string, body: TimeOffDecision): Promise<TimeOffRequest> {
  return api.post('/time-off/{request_id}/decision', { path: { request_id: id }, body });
}
