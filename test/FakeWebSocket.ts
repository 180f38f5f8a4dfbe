/** Replaces the global `WebSocket` in unit tests. End-to-end tests use the real one. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentEvents: unknown[] = [];
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  isClosed = false;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.instances.push(this);
  }

  static install(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest(): FakeWebSocket | undefined {
    return FakeWebSocket.instances.at(-1);
  }

  send(frame: string): void {
    this.sentEvents.push(JSON.parse(frame));
  }

  close(): void {
    this.isClosed = true;
  }

  receive(event: object): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
