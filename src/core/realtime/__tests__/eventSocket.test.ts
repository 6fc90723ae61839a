import { installFakeWebSocket } from '../../../../dev/testing/FakeWebSocket';
import { getBackoffDelay } from '../backoff';
import { openEventSocket } from '../eventSocket';

afterEach(() => jest.clearAllTimers());

function connect() {
  const sockets = installFakeWebSocket();
  const handlers = {
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
    onSessionRevoked: jest.fn(),
    onAccountDeleted: jest.fn(),
  };
  const close = openEventSocket({
    apiUrl: 'https://api.salonside.test',
    token: 'token',
    ...handlers,
  });
  sockets[0].acceptConnection();
  return { sockets, close, ...handlers };
}

test('sends the token as the first message and not in the URL', () => {
  const { sockets } = connect();

  expect(sockets[0]).toMatchObject({
    url: 'wss://api.salonside.test/events',
    sentMessages: [{ token: 'token' }],
  });
});

test('delivers only known event types', () => {
  const { sockets, onEvent } = connect();
  onEvent.mockClear();

  sockets[0].emitMessage({ type: 'pong' });
  sockets[0].emitMessage({ type: 'receipt.created', id: 'receipt-1' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'receipt.created', id: 'receipt-1' }]]);
});

test('emits resync after reconnecting', () => {
  const { sockets, onEvent } = connect();
  onEvent.mockClear();

  sockets[0].emitClose(1006);
  jest.advanceTimersByTime(1000);
  sockets[1].acceptConnection();

  expect(onEvent.mock.calls).toEqual([[{ type: 'resync' }]]);
});

test('replaces a socket that does not answer a ping', () => {
  const { sockets } = connect();

  jest.advanceTimersByTime(31_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('keeps a socket that answers a ping', () => {
  const { sockets } = connect();

  jest.advanceTimersByTime(15_000);
  sockets[0].emitMessage({ type: 'pong' });
  jest.advanceTimersByTime(16_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([false]);
});

test('reports close code 4401 instead of reconnecting', () => {
  const { sockets, onSessionRevoked } = connect();

  sockets[0].emitClose(4401);
  jest.advanceTimersByTime(60_000);

  expect(onSessionRevoked).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('cancels a scheduled reconnection when closed', () => {
  const { sockets, close } = connect();

  sockets[0].emitClose(1006);
  close();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});

test('backoff doubles up to its cap', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  expect([0, 1, 2, 20].map(count => getBackoffDelay(count, 30_000))).toEqual([
    750, 1500, 3000, 22500,
  ]);
});
