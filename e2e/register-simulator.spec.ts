import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { REPOSITORY_ROOT } from '../dev/scripts/paths';
import { expect, test } from './harness';
import { getServerUrl } from './harness/environment';

async function runSimulator(store, ...args) {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'simulate:register', '--', ...args, '--employee=dana'],
    {
      cwd: REPOSITORY_ROOT,
      env: {
        ...process.env,
        DEV_HOST: '127.0.0.1',
        API_PORT: new URL(getServerUrl('API_URL')).port,
        REGISTER_KEY: store.registerKey,
      },
    },
  );
  return stdout;
}

async function decideApproval(store, decision) {
  const listPending = async () => (await store.managerApi.get('/approvals?status=pending')).items;
  await expect.poll(listPending, { timeout: 60_000 }).toHaveLength(1);
  const [approval] = await listPending();
  await store.managerApi.post(`/approvals/${approval.id}/decision`, { decision });
}

test.beforeEach(({ store }) =>
  store.createProduct({ name: 'Balayage', price: '195.00', minPrice: '165.00' }),
);

test('sale completes a receipt at list price', async ({ store }) => {
  expect(await runSimulator(store, 'sale')).toBe('Receipt #1: total 195.00, completed\n');
});

test('sale names the catalog when the product is unknown', async ({ store }) => {
  await expect(runSimulator(store, 'sale', '--product=Perm')).rejects.toThrow(
    '--product "Perm" is not one of: Balayage',
  );
});

test('under-minimum keeps its price when approved', async ({ store }) => {
  const [output] = await Promise.all([
    runSimulator(store, 'under-minimum'),
    decideApproval(store, 'approved'),
  ]);

  expect(output).toContain('Receipt #1: total 140.00, completed');
});

test('under-minimum re-prices the same receipt when declined', async ({ store }) => {
  const [output] = await Promise.all([
    runSimulator(store, 'under-minimum'),
    decideApproval(store, 'declined'),
  ]);

  expect(output).toContain('Receipt #1: total 195.00, completed');
});

test('clock-in opens an entry', async ({ store }) => {
  await runSimulator(store, 'clock-in');

  expect(await store.register.getOpenEntry(store.manager.id)).not.toBeNull();
});

test('clock-out ends the open entry', async ({ store }) => {
  await store.createTimeClockEntry(store.manager, store.getTimestamp('09:00'));

  await runSimulator(store, 'clock-out');

  expect(await store.register.getOpenEntry(store.manager.id)).toBeNull();
});

test('an unknown payment method leaves no receipt behind', async ({ store }) => {
  await expect(runSimulator(store, 'sale', '--method=cheque')).rejects.toThrow('--method "cheque"');

  expect(await runSimulator(store, 'sale')).toContain('Receipt #1:');
});
