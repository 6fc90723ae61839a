import { spawnSync, type ChildProcess } from 'node:child_process';
import { PYTHON_EXECUTABLE } from './paths';
import { stopProcess, waitForSuccess } from './processes';

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

function reportFailure(error: unknown): void {
  if (!isStopping) {
    console.error(`\n${error instanceof Error ? error.message : error}`);
    void stopAll(1);
  }
}

/** Registers a server to be stopped on exit, and stops everything if it fails. */
export function superviseServer(server: ChildProcess): ChildProcess {
  children.push(server);
  waitForSuccess(server).catch(reportFailure);
  return server;
}

/** Waits for a process that is expected to exit, and stops it on Ctrl-C. */
export function superviseTask(task: ChildProcess): Promise<void> {
  children.push(task);
  return waitForSuccess(task);
}

function checkPythonPackages(): void {
  const { status } = spawnSync(PYTHON_EXECUTABLE, [
    '-c',
    'import alembic, psycopg, sqlmodel, uvicorn',
  ]);
  if (status !== 0) {
    throw new Error(
      "The server's Python packages are missing from server/.venv. Install them with:\n\n" +
        '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock\n',
    );
  }
}

/** Runs `startServers`, and stops every supervised process on a signal or a failure. */
export async function runSupervised(startServers: () => Promise<void>): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAll(0));
  }
  try {
    checkPythonPackages();
    await startServers();
  } catch (error) {
    reportFailure(error);
  }
}
