import { parseArgs } from 'node:util';
import { DEV_HOST, readPort } from '../scripts/ports';
import testLogins from '../testLogins.json';
import { clockIn, clockOut, createSale, createUnderMinimumSale } from './commands';
import { createRegisterClient, type RegisterClient, type RegisterEmployee } from './registerClient';

const USAGE = `Usage: npm run simulate:register -- <command> [options]

Commands:
  sale             Ring a sale at list price
  under-minimum    Ring a sale below the minimum, wait for the decision, re-price if declined
  clock-in
  clock-out

Options:
  --employee USERNAME   Default: maya
  --product NAME        Repeat for several lines. Default: Balayage
  --discount AMOUNT
  --tip AMOUNT
  --method METHOD       card (default), cash, giftCard or other
  --customer NAME
  --email ADDRESS`;

const COMMANDS = new Map([
  ['sale', createSale],
  ['under-minimum', createUnderMinimumSale],
  ['clock-in', clockIn],
  ['clock-out', clockOut],
]);

async function findEmployee(register: RegisterClient, username: string): Promise<RegisterEmployee> {
  const employees = await register.listEmployees();
  const employee = employees.find(item => item.username === username.trim().toLowerCase());
  if (!employee) {
    throw new Error(
      `--employee "${username}" is not one of: ${employees.map(item => item.username).join(', ')}`,
    );
  }
  return employee;
}

async function simulateRegister(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      employee: { type: 'string', default: 'maya' },
      product: { type: 'string', multiple: true, default: ['Balayage'] },
      discount: { type: 'string' },
      tip: { type: 'string' },
      method: { type: 'string', default: 'card' },
      customer: { type: 'string' },
      email: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  const runCommand = COMMANDS.get(positionals.join(' '));
  if (values.help || !runCommand) {
    console.log(USAGE);
    process.exitCode = values.help ? 0 : 1;
    return;
  }

  const apiUrl = `http://${DEV_HOST}:${readPort('API_PORT')}`;
  await fetch(`${apiUrl}/health`).catch(() => {
    throw new Error(`The API does not answer at ${apiUrl}. Start it with: npm run dev`);
  });
  const register = createRegisterClient(apiUrl, process.env.REGISTER_KEY ?? testLogins.registerKey);
  await runCommand(register, await findEmployee(register, values.employee), values);
}

simulateRegister().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
