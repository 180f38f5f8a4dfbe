import { type MediaDescription, parse, write } from 'sdp-transform';

import { ApiError } from '../../errors.js';

const CODEC_BY_KIND = { audio: 'opus', video: 'vp8' } as const;
/** Chromium's offer for 16 slots, with every codec, is about 85,000 characters. */
const MAX_OFFER_LENGTH = 128_000;
const MAX_ONE_BYTE_EXTENSION_ID = 14;
/** Mids and rids are copied into the answer. */
const ID_PATTERN = /^[\w-]{1,16}$/;

/** One m-line of an offer. `sends` and `receives` are from the client's point of view. */
export interface OfferedMedia {
  kind: keyof typeof CODEC_BY_KIND;
  mid: string;
  payloadType: number;
  /** The RTX payload type that repairs `payloadType` (RFC 4588). */
  retransmissionPayloadType?: number;
  /** The RED payload type that wraps `payloadType` (RFC 2198). */
  redundancyPayloadType?: number;
  sends: boolean;
  receives: boolean;
  extensionIdsByUri: Map<string, number>;
  /** The ids of the simulcast layers, in the order offered. */
  rids: string[];
}

export interface Offer {
  /** Has no candidates, so the relay sends only to addresses that it has received checks from. */
  sdp: string;
  audio: OfferedMedia[];
  video: OfferedMedia[];
  hasDataChannel: boolean;
}

export function createOfferError(reason: string, cause?: unknown): ApiError {
  return new ApiError('invalid_request', `Invalid offerSdp: ${reason}`, { cause });
}

function isPayloadType(value: number): boolean {
  return Number.isInteger(value) && value > 0 && value <= 127;
}

function parseMedia(media: MediaDescription): OfferedMedia {
  const { type: kind, direction = 'sendrecv' } = media;
  if (kind !== 'audio' && kind !== 'video') {
    throw createOfferError('every m-line must be audio or video');
  }
  // sdp-transform converts numeric strings to numbers, whatever its types say.
  const mid = String(media.mid ?? '');
  const codec = media.rtp.find(entry => String(entry.codec).toLowerCase() === CODEC_BY_KIND[kind]);
  if (!ID_PATTERN.test(mid) || !codec || !isPayloadType(codec.payload)) {
    throw createOfferError(`every ${kind} m-line needs a mid and the ${CODEC_BY_KIND[kind]} codec`);
  }
  const rids = (media.rids ?? []).map(({ id }) => String(id));
  if (!rids.every(rid => ID_PATTERN.test(rid))) {
    throw createOfferError(`every rid must match ${ID_PATTERN}`);
  }
  const findPayloadType = (parameters: string) =>
    media.fmtp.find(({ config, payload }) => config === parameters && isPayloadType(payload))
      ?.payload;
  const extensions = (media.ext ?? []).filter(
    ({ value }) => value > 0 && value <= MAX_ONE_BYTE_EXTENSION_ID,
  );
  return {
    kind,
    mid,
    payloadType: codec.payload,
    retransmissionPayloadType: findPayloadType(`apt=${codec.payload}`),
    redundancyPayloadType: findPayloadType(`${codec.payload}/${codec.payload}`),
    sends: direction === 'sendrecv' || direction === 'sendonly',
    receives: direction === 'sendrecv' || direction === 'recvonly',
    extensionIdsByUri: new Map(extensions.map(({ uri, value }) => [uri, value])),
    rids,
  };
}

export function parseOffer(offerSdp: string, { allowsDataChannel = false } = {}): Offer {
  if (offerSdp.length > MAX_OFFER_LENGTH) {
    throw createOfferError(`longer than ${MAX_OFFER_LENGTH} characters`);
  }
  const session = parse(offerSdp);
  const hasDataChannel = allowsDataChannel && session.media.at(-1)?.type === 'application';
  const media = (hasDataChannel ? session.media.slice(0, -1) : session.media).map(parseMedia);
  if (new Set(session.media.map(({ mid }) => String(mid))).size !== session.media.length) {
    throw createOfferError('mids must be unique');
  }
  const { fingerprint, iceUfrag, icePwd } = { ...session, ...session.media[0] };
  if (!fingerprint || !iceUfrag || !icePwd) {
    throw createOfferError('expected a fingerprint, ice-ufrag and ice-pwd');
  }
  return {
    sdp: write(session).replace(/^a=(candidate|end-of-candidates).*\r\n/gm, ''),
    audio: media.filter(({ kind }) => kind === 'audio'),
    video: media.filter(({ kind }) => kind === 'video'),
    hasDataChannel,
  };
}

/** node-datachannel can describe only the layers that it sends, so received ones are added here. */
export function acceptSimulcast(answerSdp: string, rids: string[]): string {
  const session = parse(answerSdp);
  const [media] = session.media;
  if (media && rids.length > 0) {
    media.rids = rids.map(id => ({ id, direction: 'recv' }));
    media.simulcast = { dir1: 'recv', list1: rids.join(';') };
  }
  return write(session);
}

/** Advertises `publicAddress` in place of the host's own addresses, for a server behind 1:1 NAT. */
export function applyPublicAddress(answerSdp: string, publicAddress: string | undefined): string {
  if (!publicAddress) {
    return answerSdp;
  }
  const session = parse(answerSdp);
  for (const media of session.media) {
    media.connection = { version: 4, ip: publicAddress };
    media.candidates = media.candidates
      ?.slice(0, 1)
      .map(candidate => ({ ...candidate, ip: publicAddress }));
  }
  return write(session);
}
