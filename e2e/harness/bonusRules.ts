import { randomUUID } from 'node:crypto';
import type { RequestBody, ResponseBody } from '../../src/core/api/types';
import type { TestStore } from './testStore';

/** Defaults to 50.00 for 200.00 in sales, open to everyone from yesterday for 8 more days. */
export function createBonusRule(
  store: TestStore,
  fields: Partial<RequestBody<'post', '/bonus-rules'>> = {},
): Promise<ResponseBody<'post', '/bonus-rules'>> {
  return store.managerApi.post('/bonus-rules', {
    id: randomUUID(),
    name: 'Winter goal',
    metric: 'sales',
    target: '200.00',
    amount: '50.00',
    start: store.getDate(-1),
    end: store.getDate(7),
    ...fields,
  });
}
