import { type DataChannel, type DataChannelInitConfig, setSctpSettings } from 'node-datachannel';

/** Both ends create the channel with these settings. A lost message delays no other. */
export const DATA_CHANNEL_CONFIG: DataChannelInitConfig = {
  negotiated: true,
  id: 0,
  unordered: true,
  maxRetransmits: 0,
};
export const MAX_MESSAGE_BYTES = 2048;
/** Five presses a second, with five copies of each request and release. */
const MAX_MESSAGE_COUNT_PER_SECOND = 50;

setSctpSettings({
  // The default of 5 would close the whole connection after a short run of losses.
  maxRetransmitAttempts: 30,
  // ICE already detects a vanished client, so an idle link needs no heartbeat every 10 s.
  heartbeatInterval: 10 * 60_000,
});

/** The text messages of a data channel. It drops incoming ones above the rate limit. */
export class MessageChannel {
  #window = { endsAtMs: 0, count: 0 };

  constructor(
    private readonly channel: DataChannel,
    onMessage: (message: string) => void,
  ) {
    channel.onMessage(message => {
      if (this.#admitMessage() && typeof message === 'string') {
        onMessage(message);
      }
    });
  }

  /** Drops `message` unless the channel is open. */
  send(message: string): void {
    if (this.channel.isOpen()) {
      this.channel.sendMessage(message);
    }
  }

  close(): void {
    this.channel.close();
  }

  #admitMessage(): boolean {
    const nowMs = performance.now();
    if (nowMs >= this.#window.endsAtMs) {
      this.#window = { endsAtMs: nowMs + 1000, count: 0 };
    }
    return ++this.#window.count <= MAX_MESSAGE_COUNT_PER_SECOND;
  }
}
