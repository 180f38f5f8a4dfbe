import { WebSocket } from 'ws';

/** Like a browser's or a phone's socket, it reports a failure through `onclose` without throwing. */
class ClientWebSocket extends WebSocket {
  constructor(url: string, protocols: string[]) {
    super(url, protocols);
    this.on('error', () => this.terminate());
  }
}

/** Lets the app's realtime client run in Node 20, which has no global `WebSocket`. */
export function installWebSocket(): void {
  Object.assign(globalThis, { WebSocket: ClientWebSocket });
}
