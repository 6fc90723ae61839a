import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type {
  Payment,
  Receipt,
  RegisterClient,
  RegisterEmployee,
  RegisterProduct,
  Sale,
} from './registerClient';

const DECISION_POLL_INTERVAL_MS = 1_000;
const UNDER_MINIMUM_RATIO = 0.85;
const PAYMENT_METHODS: Payment['method'][] = ['card', 'cash', 'giftCard', 'other'];

export type SaleOptions = {
  product: string[];
  discount?: string;
  tip?: string;
  method: string;
  customer?: string;
  email?: string;
};

function findProduct(products: RegisterProduct[], name: string): RegisterProduct {
  const product = products.find(item => item.name.toLowerCase() === name.trim().toLowerCase());
  if (!product) {
    throw new Error(
      `--product "${name}" is not one of: ${products.map(item => item.name).join(', ')}`,
    );
  }
  return product;
}

/** The payment is sent after the unpaid receipt, which a rejection would leave open. */
function parsePayment({ method, tip }: SaleOptions): Pick<Sale, 'method' | 'tip'> {
  const knownMethod = PAYMENT_METHODS.find(item => item === method);
  if (!knownMethod) {
    throw new Error(`--method "${method}" is not one of: ${PAYMENT_METHODS.join(', ')}`);
  }
  if (tip !== undefined && !/^\d{1,6}(\.\d{1,2})?$/.test(tip)) {
    throw new Error(`--tip "${tip}" is not an amount such as 12.50`);
  }
  return { method: knownMethod, tip };
}

async function buildSale(
  register: RegisterClient,
  employee: RegisterEmployee,
  options: SaleOptions,
  getUnitPrice: (product: RegisterProduct) => string,
): Promise<Sale> {
  const catalog = await register.listProducts();
  const products = options.product.map(name => findProduct(catalog, name));
  return {
    employeeId: employee.id,
    customerName: options.customer,
    customerEmail: options.email,
    discount: options.discount,
    lines: products.map(product => ({
      productId: product.id,
      qty: 1,
      unitPrice: getUnitPrice(product),
    })),
    ...parsePayment(options),
  };
}

function printReceipt({ number, total, status }: Receipt): void {
  console.log(`Receipt #${number}: total ${total}, ${status}`);
}

async function waitForDecision(
  register: RegisterClient,
  pendingReceipt: Receipt,
): Promise<Receipt> {
  console.log("Waiting for a manager's decision (Ctrl-C leaves the sale pending)…");
  let receipt = pendingReceipt;
  while (receipt.status === 'pendingApproval') {
    await sleep(DECISION_POLL_INTERVAL_MS);
    receipt = await register.getReceipt(receipt.id);
  }
  printReceipt(receipt);
  return receipt;
}

/** Sends the sale. If it needs approval, waits, and re-prices it at list price after a decline. */
async function completeSale(
  register: RegisterClient,
  employee: RegisterEmployee,
  options: SaleOptions,
  getUnitPrice: (product: RegisterProduct) => string,
): Promise<void> {
  const receipt = await register.createReceipt(
    await buildSale(register, employee, options, getUnitPrice),
  );
  printReceipt(receipt);
  if (receipt.status !== 'pendingApproval') {
    return;
  }
  const { status } = await waitForDecision(register, receipt);
  if (status === 'declined') {
    console.log('Re-pricing at list price.');
    const sale = await buildSale(register, employee, options, product => product.price);
    printReceipt(await register.createReceipt({ ...sale, id: receipt.id, discount: undefined }));
  }
}

export function createSale(
  register: RegisterClient,
  employee: RegisterEmployee,
  options: SaleOptions,
): Promise<void> {
  return completeSale(register, employee, options, product => product.price);
}

export function createUnderMinimumSale(
  register: RegisterClient,
  employee: RegisterEmployee,
  options: SaleOptions,
): Promise<void> {
  return completeSale(register, employee, options, product =>
    String(Math.floor(Number(product.minPrice) * UNDER_MINIMUM_RATIO)),
  );
}

export async function clockIn(register: RegisterClient, employee: RegisterEmployee): Promise<void> {
  if (await register.getOpenEntry(employee.id)) {
    throw new Error(`${employee.name} is already clocked in.`);
  }
  await register.saveTimeClockEntry(randomUUID(), {
    employeeId: employee.id,
    clockIn: new Date().toISOString(),
  });
  console.log(`${employee.name} clocked in.`);
}

export async function clockOut(
  register: RegisterClient,
  employee: RegisterEmployee,
): Promise<void> {
  const entry = await register.getOpenEntry(employee.id);
  if (!entry) {
    throw new Error(`${employee.name} is not clocked in.`);
  }
  await register.saveTimeClockEntry(entry.id, {
    employeeId: employee.id,
    clockIn: entry.clockIn,
    clockOut: new Date().toISOString(),
  });
  console.log(`${employee.name} clocked out.`);
}
