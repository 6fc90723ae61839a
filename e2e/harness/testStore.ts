import { randomUUID } from 'node:crypto';
import {
  createRegisterClient,
  type Receipt,
  type Sale,
  type TimeClockEntry,
} from '../../dev/register/registerClient';
import { createApiClient } from '../../dev/scripts/apiClient';
import type { RequestBody, ResponseBody } from '../../src/core/api/types';
import { createAccountClient, type Account } from './accounts';
import { getServerUrl } from './environment';
import { createStoreCalendar } from './storeCalendar';

type ProductBody = RequestBody<'put', '/products/{product_id}'>;
type Product = ResponseBody<'put', '/products/{product_id}'>;
type SalaryGroupBody = RequestBody<'post', '/salary-groups'>;
type SalaryGroup = ResponseBody<'post', '/salary-groups'>;
type EmployeeBody = RequestBody<'post', '/employees'>;

export type TestUser = Account & { id: string; name: string };
export type TestStore = Awaited<ReturnType<typeof createTestStore>>;

type StoreOptions = { name?: string; currency?: string; taxRate?: string };
type SaleLine = { product: Product; qty?: number; unitPrice?: string };
type SaleOptions = Omit<Sale, 'employeeId' | 'lines'>;

const DEFAULT_PIN = '2468';

/** Creates an empty store with the manager Dana Reyes. Today is day 8 of its 14-day pay period. */
export async function createTestStore(options: StoreOptions = {}) {
  const apiUrl = getServerUrl('API_URL');
  const calendar = createStoreCalendar();
  const code = `store-${randomUUID().slice(0, 8)}`;
  const managerFields = {
    id: randomUUID(),
    name: 'Dana Reyes',
    username: 'dana',
    pin: DEFAULT_PIN,
  };
  const { registerKey } = await createApiClient(apiUrl).post<{ registerKey: string }>(
    '/dev/stores',
    {
      store: {
        code,
        name: 'Willow Salon',
        timezone: calendar.timezone,
        currency: 'USD',
        taxRate: '0',
        payPeriodType: 'biweekly',
        payPeriodAnchor: calendar.getDate(-7),
        ...options,
      },
      manager: { ...managerFields, role: 'manager' },
    },
  );
  const manager: TestUser = { ...managerFields, storeCode: code };
  const managerApi = await createAccountClient(manager);
  const register = createRegisterClient(apiUrl, registerKey);

  function createSalaryGroup(fields: Partial<SalaryGroupBody> = {}): Promise<SalaryGroup> {
    return managerApi.post('/salary-groups', {
      id: randomUUID(),
      name: 'Stylist',
      hourlyRate: '20.00',
      commissionPct: '10',
      ...fields,
    });
  }

  /** The username defaults to the name in lower case, with dots for spaces. */
  async function createEmployee(fields: Partial<EmployeeBody> = {}): Promise<TestUser> {
    const name = fields.name ?? 'Maya Chen';
    const body = {
      id: randomUUID(),
      name,
      username: name
        .toLowerCase()
        .replace(/[^a-z0-9]+/g, '.')
        .slice(0, 30),
      pin: DEFAULT_PIN,
      role: 'employee',
      ...fields,
    };
    await managerApi.post('/employees', body);
    return { id: body.id, name, storeCode: code, username: body.username, pin: body.pin };
  }

  /** Defaults to a commissionable, taxable service of 100.00 with no minimum price. */
  function createProduct(fields: Partial<ProductBody> = {}): Promise<Product> {
    return managerApi.put(`/products/${randomUUID()}`, {
      name: 'Haircut',
      category: 'Hair',
      productType: 'service',
      price: '100.00',
      minPrice: '0.00',
      cost: '0.00',
      taxable: true,
      commissionable: true,
      active: true,
      ...fields,
    });
  }

  function createReceipt(
    employee: TestUser,
    lines: SaleLine[],
    sale: SaleOptions = {},
  ): Promise<Receipt> {
    return register.createReceipt({
      employeeId: employee.id,
      lines: lines.map(({ product, qty = 1, unitPrice = product.price }) => ({
        productId: product.id,
        qty,
        unitPrice,
      })),
      ...sale,
    });
  }

  /** Takes timestamps, such as `store.getTimestamp('09:00')`. No `clockOut` leaves it open. */
  function createTimeClockEntry(
    employee: TestUser,
    clockIn: string,
    clockOut?: string,
  ): Promise<TimeClockEntry> {
    return register.saveTimeClockEntry(randomUUID(), {
      employeeId: employee.id,
      clockIn,
      clockOut,
    });
  }

  return {
    ...calendar,
    code,
    manager,
    managerApi,
    register,
    registerKey,
    createSalaryGroup,
    createEmployee,
    createProduct,
    createReceipt,
    createTimeClockEntry,
  };
}
