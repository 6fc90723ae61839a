import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Where the API and Metro listen. A physical iPhone needs this computer's network address. */
export const DEV_HOST = process.env.DEV_HOST ?? '127.0.0.1';

/** Binds a loopback port, releases it and returns its number. Rejects if it is in use. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

const DEFAULT_PORTS = {
  API_PORT: 8000,
  METRO_PORT: 8081,
  PREVIEW_PORT: 5173,
  SMTP_PORT: 1025,
  INBOX_PORT: 1080,
};

type PortVariable = keyof typeof DEFAULT_PORTS;

export function readPort(variable: PortVariable): number {
  const value = process.env[variable] ?? DEFAULT_PORTS[variable];
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variable} must be a port from 1 to 65535, not "${value}".`);
  }
  return port;
}

export async function readAvailablePort(variable: PortVariable): Promise<number> {
  const port = readPort(variable);
  return probePort(port).catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop what listens on it, or set ${variable} to another.`,
    );
  });
}
