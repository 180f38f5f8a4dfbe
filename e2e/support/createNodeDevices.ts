import { randomUUID } from 'node:crypto';

import { RelayClient } from '../../server/dev/RelayClient.js';
import { VideoUplinkClient } from '../../server/dev/VideoUplinkClient.js';

/** The app's `PeerConnection` over a real connection to the relay. Its tracks carry no media. */
class NodePeerConnection extends EventTarget {
  connectionState = 'new';
  #track = null;
  #transceivers = [];
  #client;

  constructor(onChange) {
    super();
    this.onChange = onChange;
  }

  get relayClient() {
    return this.#client;
  }

  get sentDevice() {
    return this.connectionState === 'connected' ? this.#track?.label : undefined;
  }

  get audioFrames() {
    return this.#client?.audioFrames ?? [];
  }

  addTransceiver(trackOrKind, { direction }) {
    this.#transceivers.push({ kind: trackOrKind, direction });
    this.#track = direction === 'sendonly' ? trackOrKind : null;
    const replaceTrack = async track => {
      this.#track = track;
      this.onChange(this);
    };
    const sender = { replaceTrack, getParameters: () => ({ encodings: [] }), setParameters() {} };
    return { sender, setCodecPreferences() {} };
  }

  /** It never opens, so floor commands use the socket. */
  createDataChannel() {
    return { readyState: 'connecting' };
  }

  createOffer() {
    const countKind = kind => this.#transceivers.filter(entry => entry.kind === kind).length;
    const [{ direction }] = this.#transceivers;
    this.#client =
      direction === 'sendonly'
        ? new VideoUplinkClient()
        : new RelayClient({
            audioTrackCount: countKind('audio'),
            videoSlotCount: countKind('video'),
            receiveOnly: direction === 'recvonly',
          });
    return { sdp: this.#client.createOffer() };
  }

  setLocalDescription() {}

  async setRemoteDescription({ sdp }) {
    this.#client.acceptAnswer(sdp);
    await this.#client.waitUntilConnected();
    if (this.connectionState === 'new') {
      this.connectionState = 'connected';
      this.onChange(this);
      this.dispatchEvent(new Event('connectionstatechange'));
    }
  }

  async getStats() {
    return [{ type: 'outbound-rtp', kind: 'audio', packetsSent: Math.floor(performance.now()) }];
  }

  close() {
    this.connectionState = 'closed';
    this.#client?.close();
  }
}

async function captureStream(label) {
  const tracks = [{ label, addEventListener() {} }];
  return { id: randomUUID(), getAudioTracks: () => tracks, getVideoTracks: () => tracks };
}

/** A phone's media services in Node. `onSendStart(device)` is called when a device starts to be sent. */
export function createNodeDevices(onSendStart) {
  const connections = [];
  const idleService = { async start() {}, async stop() {} };

  return {
    getRelayClient: () => connections.at(-1)?.relayClient,
    listSentDevices: () => connections.flatMap(({ sentDevice }) => sentDevice ?? []).sort(),
    listReceivedFrames: () => connections.flatMap(({ audioFrames }) => audioFrames),
    services: {
      audioSession: idleService,
      backgroundActivity: idleService,
      backgroundPushToTalk: {
        async beginTransmission() {},
        async endTransmission() {},
        async setSpeakerName() {},
      },
      screenCapture: { ...idleService, start: () => captureStream('screen') },
      videoEffects: { ...idleService, start: async stream => stream },
      wakeLock: { acquireLock() {}, releaseLock() {} },
      webRtc: {
        createPeerConnection() {
          connections.push(
            new NodePeerConnection(({ sentDevice }) => sentDevice && onSendStart(sentDevice)),
          );
          return connections.at(-1);
        },
        getUserMedia: ({ video }) => captureStream(video ? 'camera' : 'microphone'),
        hasPermission: async () => true,
        listVideoDecoders: () => [],
        releaseStream() {},
        willPromptOnPlayback: async () => false,
      },
    },
  };
}
