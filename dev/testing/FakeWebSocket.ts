/** A WebSocket whose server side the test plays. Install it with `installFakeWebSocket`. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
  }

  acceptConnection(): void {
    this.onopen?.();
    this.emitMessage({ type: 'ready' });
  }

  emitMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code: number): void {
    this.onclose?.({ code });
  }
}

/** Returns the list that receives each socket the app opens. */
export function installFakeWebSocket(): FakeWebSocket[] {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  return FakeWebSocket.instances;
}
