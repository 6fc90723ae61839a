import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { PYTHON_EXECUTABLE, REPOSITORY_ROOT, SERVER_DIRECTORY } from './paths';

export type Environment = Record<string, string>;

const STARTUP_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 100;

export function startProcess(
  command: string,
  args: string[],
  environment: Environment = {},
): ChildProcess {
  return spawn(command, args, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Runs `python -m ...args` in the server's virtual environment, with `salonside` importable. */
export function startPythonModule(args: string[], environment: Environment): ChildProcess {
  return startProcess(PYTHON_EXECUTABLE, ['-m', ...args], {
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: '1',
    ...environment,
  });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

function createExitError(child: ChildProcess): Error {
  return new Error(
    `"${child.spawnargs.join(' ')}" exited with ${child.exitCode ?? child.signalCode}`,
  );
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw createExitError(child);
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) {
    return;
  }
  const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Resolves when `url` answers 2xx. Rejects if `server` exits first. */
export async function waitForUrl(url: string, server: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (!isRunning(server)) {
      throw createExitError(server);
    }
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}
