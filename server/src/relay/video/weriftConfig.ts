import {
  type PeerConfig,
  RTCRtpCodecParameters,
  useNACK,
  usePLI,
  useRepairedRtpStreamId,
  useSdesMid,
  useSdesRTPStreamId,
  useTransportWideCC,
  useTWCC,
  useVP8,
} from 'werift';

/** The video orientation extension is left out, so that phones rotate frames before encoding. */
export function createWeriftConfig(bindAddress: string): Partial<PeerConfig> {
  return {
    // Both are needed: each defaults to a public STUN server.
    iceServers: [],
    iceUseDefaultStunServer: false,
    iceUseIpv6: false,
    iceInterfaceAddresses: { udp4: bindAddress },
    bundlePolicy: 'max-bundle',
    codecs: {
      video: [
        useVP8({ rtcpFeedback: [useNACK(), usePLI(), useTWCC()] }),
        new RTCRtpCodecParameters({ mimeType: 'video/rtx', clockRate: 90_000 }),
      ],
    },
    headerExtensions: {
      video: [useSdesMid(), useSdesRTPStreamId(), useRepairedRtpStreamId(), useTransportWideCC()],
    },
  };
}
