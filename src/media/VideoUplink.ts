import type { IceServer, VideoKind } from '../api/generated';
import type { WebRtc } from '../platform/webRtc';
import { SerialQueue } from '../utils/SerialQueue';
import { RelayConnection } from './RelayConnection';
import videoBitrates from './videoBitrates.json';

/** Smallest layer first. The camera's first layer fits beside one speaker in 200 kbit/s. */
const ENCODINGS: Record<VideoKind, RTCRtpEncodingParameters[]> = {
  camera: [
    { rid: 'l', active: true, scaleResolutionDownBy: 4, maxBitrate: videoBitrates.camera[0] },
    { rid: 'm', active: true, scaleResolutionDownBy: 2, maxBitrate: videoBitrates.camera[1] },
    { rid: 'h', active: true, scaleResolutionDownBy: 1, maxBitrate: videoBitrates.camera[2] },
  ],
  screen: [{ active: true, maxBitrate: videoBitrates.screen[0], maxFramerate: 15 }],
};

/** The connection that sends one camera or screen to the relay. */
export class VideoUplink extends RelayConnection {
  private readonly sender: RTCRtpSender;
  private readonly queue = new SerialQueue();

  constructor(webRtc: WebRtc, iceServers: IceServer[], kind: VideoKind, track: MediaStreamTrack) {
    super(webRtc, iceServers);
    this.sender = this.peer.addTransceiver(track, {
      direction: 'sendonly',
      sendEncodings: ENCODINGS[kind],
    }).sender;
  }

  /** Stops encoding the layers that nobody watches. */
  setLayerCount(layerCount: number): Promise<void> {
    // `setParameters` rejects parameters that were read before another call has finished.
    return this.queue.run(async () => {
      if (this.isOpen) {
        const parameters = this.sender.getParameters();
        parameters.encodings.forEach((encoding, index) => {
          encoding.active = index < layerCount;
        });
        await this.sender.setParameters(parameters);
      }
    });
  }
}
