import type { ChildProcess } from 'node:child_process';
import { startPythonModule } from './processes';

type ApiServerOptions = {
  host?: string;
  port: number;
  databaseUrl: string;
  smtpPort: number;
  /** Restart when a Python file changes. */
  reload?: boolean;
};

export function startApiServer({
  host = '127.0.0.1',
  port,
  databaseUrl,
  smtpPort,
  reload = false,
}: ApiServerOptions): ChildProcess {
  return startPythonModule(
    [
      'uvicorn',
      'dev.server.app:create_development_app',
      '--factory',
      `--host=${host}`,
      `--port=${port}`,
      '--log-level=warning',
      '--ws-per-message-deflate=false',
      '--timeout-graceful-shutdown=2',
      // Longer than Node keeps an idle connection, which it could otherwise reuse as it closes.
      '--timeout-keep-alive=120',
      ...(reload ? ['--reload', '--reload-dir=server/salonside', '--reload-dir=dev/server'] : []),
    ],
    {
      DATABASE_URL: databaseUrl,
      SMTP_PORT: String(smtpPort),
      PUBLIC_URL: `http://${host}:${port}`,
    },
  );
}
