import type { ChildProcess } from 'node:child_process';
import { PREVIEW_CONFIG_FILE } from './paths';
import { startProcess } from './processes';

export function startPreviewServer(port: number, apiUrl: string): ChildProcess {
  const args = [`--config=${PREVIEW_CONFIG_FILE}`, `--port=${port}`, '--logLevel=warn'];
  return startProcess('vite', args, { API_URL: apiUrl });
}
