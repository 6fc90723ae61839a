import { authFixtures } from '../fixtures/auth.fixtures';
import { DEV_HOST, readAvailablePort } from './ports';
import { startPreviewServer } from './previewServer';
import { startPythonModule, waitForUrl } from './processes';
import { runSupervised, superviseServer } from './supervisor';

async function startFixtureServer(): Promise<void> {
  const apiPort = await readAvailablePort('API_PORT');
  const previewPort = await readAvailablePort('PREVIEW_PORT');
  const apiUrl = `http://${DEV_HOST}:${apiPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const uvicornOptions = [`--host=${DEV_HOST}`, `--port=${apiPort}`, '--log-level=warning'];
  const api = superviseServer(
    startPythonModule(['uvicorn', 'dev.fixture_server.app:app', ...uvicornOptions], {}),
  );
  const preview = superviseServer(startPreviewServer(previewPort, apiUrl));
  await Promise.all([waitForUrl(`${apiUrl}/health`, api), waitForUrl(previewUrl, preview)]);

  const { employee, manager } = authFixtures;
  console.log(`
Salonside is running on fixtures, and saves nothing. Ctrl-C stops everything.

  Browser preview   ${previewUrl}
  API               ${apiUrl}

Sign in as "${employee.username}" (employee) or "${manager.username}" (manager), with any store code and PIN.
`);
}

void runSupervised(startFixtureServer);
