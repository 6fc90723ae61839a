import { getBackoffDelay } from './backoff';
import { isServerEvent, type ServerEvent } from './events';

const HEARTBEAT_INTERVAL_MS = 15_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_REVOKED_CLOSE_CODE = 4401;
const ACCOUNT_DELETED_CLOSE_CODE = 4410;

export interface EventSocketOptions {
  apiUrl: string;
  token: string;
  onEvent: (event: ServerEvent) => void;
  onDisconnect: () => void;
  onSessionRevoked: () => void;
  onAccountDeleted: () => void;
}

function parseMessage(data: unknown): { type?: unknown } {
  try {
    return JSON.parse(String(data)) ?? {};
  } catch {
    return {};
  }
}

/** Keeps one authenticated connection to `/events` open. Returns the function that closes it. */
export function openEventSocket(options: EventSocketOptions): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/events`;
  let socket: WebSocket;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isAwaitingReply = false;

  function connect(): void {
    isAwaitingReply = true;
    heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = ({ data }) => handleMessage(parseMessage(data));
    socket.onclose = ({ code }) => handleClose(code);
  }

  function disconnect(): void {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    disconnect();
    reconnectTimer = setTimeout(connect, getBackoffDelay(failureCount, MAX_RECONNECT_DELAY_MS));
    failureCount += 1;
    options.onDisconnect();
  }

  // A connection lost to a network change never fires `close`; only a missing reply reveals it.
  function sendHeartbeat(): void {
    if (isAwaitingReply) {
      scheduleReconnect();
      return;
    }
    isAwaitingReply = true;
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  function handleMessage(message: { type?: unknown }): void {
    isAwaitingReply = false;
    if (message.type === 'ready') {
      failureCount = 0;
      options.onEvent({ type: 'resync' });
    } else if (isServerEvent(message)) {
      options.onEvent(message);
    }
  }

  function handleClose(code: number | undefined): void {
    if (code === SESSION_REVOKED_CLOSE_CODE) {
      disconnect();
      options.onSessionRevoked();
    } else if (code === ACCOUNT_DELETED_CLOSE_CODE) {
      disconnect();
      options.onAccountDeleted();
    } else {
      scheduleReconnect();
    }
  }

  connect();
  return disconnect;
}
