import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { REPOSITORY_ROOT } from '../../dev/scripts/paths';
import { findFreePort } from '../../dev/scripts/ports';
import type { Environment } from '../../dev/scripts/processes';

const PORT_VARIABLES = ['API_PORT', 'METRO_PORT', 'PREVIEW_PORT', 'SMTP_PORT', 'INBOX_PORT'];
const STARTUP_TIMEOUT_MS = 400_000;

type ScriptRun = {
  child: ChildProcess;
  ports: Environment;
  output: string;
  closed: Promise<unknown>;
};

export async function startNpmScript(
  scriptName: string,
  environment: Environment = {},
): Promise<ScriptRun> {
  const ports: Environment = {};
  for (const variable of PORT_VARIABLES) {
    ports[variable] = String(await findFreePort());
  }
  const child = spawn('npm', ['run', scriptName], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...ports, DEV_HOST: '127.0.0.1', ...environment },
    // Its own process group, which is what a terminal sends Ctrl-C to.
    detached: true,
  });
  const run = { child, ports, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (run.output += chunk));
  }
  return run;
}

export async function sendInterrupt({ child, closed }: ScriptRun): Promise<void> {
  if (child.pid && child.exitCode === null && child.signalCode === null) {
    process.kill(-child.pid, 'SIGINT');
  }
  await closed;
}

export async function waitForSummary(run: ScriptRun): Promise<void> {
  test.setTimeout(STARTUP_TIMEOUT_MS);
  const hasSettled = () => run.output.includes('Browser preview') || run.child.exitCode !== null;
  await expect.poll(hasSettled, { timeout: STARTUP_TIMEOUT_MS }).toBe(true);
  expect(run.output).toContain('Salonside is running');
}
