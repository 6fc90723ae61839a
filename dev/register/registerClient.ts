import { randomUUID } from 'node:crypto';
import type { RequestBody, ResponseBody } from '../../src/core/api/types';
import { createApiClient } from '../scripts/apiClient';

type ReceiptPath = '/register/receipts/{receipt_id}';
type TimeClockPath = '/register/time-clock/{entry_id}';
type ReceiptBody = RequestBody<'put', ReceiptPath>;

export type Receipt = ResponseBody<'put', ReceiptPath>;
export type TimeClockEntry = ResponseBody<'put', TimeClockPath>;
export type RegisterProduct = ResponseBody<'get', '/register/products'>['items'][number];
export type RegisterEmployee = ResponseBody<'get', '/register/employees'>['items'][number];
export type Payment = NonNullable<ReceiptBody['payments']>[number];

export type Sale = Omit<ReceiptBody, 'payments' | 'isOpen'> & {
  /** The id of a declined receipt re-prices it. */
  id?: string;
  /** By default, one payment of the whole total, made with `method` and `tip`. */
  payments?: Payment[];
  method?: Payment['method'];
  tip?: string;
};

export type RegisterClient = ReturnType<typeof createRegisterClient>;

/** The register's side of the API, shared by the simulator and the end-to-end tests. */
export function createRegisterClient(apiUrl: string, registerKey: string) {
  const api = createApiClient(apiUrl, registerKey);

  function saveReceipt(id: string, body: ReceiptBody): Promise<Receipt> {
    return api.put(`/register/receipts/${id}`, body);
  }

  async function createReceipt(sale: Sale): Promise<Receipt> {
    const { id = randomUUID(), payments, method = 'card', tip, ...body } = sale;
    if (payments) {
      return saveReceipt(id, { ...body, payments });
    }
    // Saving the receipt unpaid returns its total, so tax is computed only by the server.
    const { total } = await saveReceipt(id, { ...body, payments: [], isOpen: true });
    return saveReceipt(id, { ...body, payments: [{ method, amount: total, tip }] });
  }

  return {
    createReceipt,
    saveReceipt,
    getReceipt: (id: string) => api.get<Receipt>(`/register/receipts/${id}`),
    listProducts: async () =>
      (await api.get<{ items: RegisterProduct[] }>('/register/products')).items,
    listEmployees: async () =>
      (await api.get<{ items: RegisterEmployee[] }>('/register/employees')).items,
    verifyPin: (username: string, pin: string) =>
      api.post<RegisterEmployee>('/register/verify-pin', { username, pin }),
    getOpenEntry: (employeeId: string) =>
      api.get<{ id: string; clockIn: string } | null>(`/dev/employees/${employeeId}/open-entry`),
    saveTimeClockEntry: (id: string, body: RequestBody<'put', TimeClockPath>) =>
      api.put<TimeClockEntry>(`/register/time-clock/${id}`, body),
  };
}
