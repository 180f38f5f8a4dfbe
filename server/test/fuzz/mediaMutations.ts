import fc from 'fast-check';

const SDP_TOKENS = ['', '0', '-1', '1.5', '256', '65536', '1e99', '9'.repeat(30), 'x', '*', '\0'];
const SDP_LINES = [
  'a=',
  'a=\ud800',
  'a=bundle-only',
  'a=extmap:0 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
  'a=fingerprint:md5 00',
  'a=fmtp:96 apt=96',
  'a=group:BUNDLE 0 0 9',
  'a=inactive',
  'a=mid:__proto__',
  'a=rid:r0 recv',
  'a=rtpmap:97 rtx/90000',
  'a=setup:holdconn',
  'a=simulcast:send ~r9,;',
  'a=ssrc-group:FID 1',
  'a=ssrc:4294967296 cname:x',
  'm=application 9 UDP/DTLS/SCTP webrtc-datachannel',
  'm=video 0 UDP/TLS/RTP/SAVPF',
];

/** Deletes, repeats, inserts or edits up to three lines. No mutation adds an address. */
export function mutateSdp(sdp: string): fc.Arbitrary<string> {
  const lines = sdp.split('\r\n');
  const edit = fc.nat(lines.length - 1).chain(index => {
    const line = lines[index] ?? '';
    const tokens = line.split(/\b/);
    const editedLine = fc
      .tuple(fc.nat(Math.max(0, tokens.length - 1)), fc.constantFrom(...SDP_TOKENS))
      .map(([tokenIndex, token]) => [tokens.toSpliced(tokenIndex, 1, token).join('')]);
    const addedLine = fc.constantFrom(line, ...SDP_LINES).map(extraLine => [line, extraLine]);
    return fc.tuple(fc.constant(index), fc.oneof(fc.constant([]), editedLine, addedLine));
  });
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map(edits => {
    const replacements = new Map<number, readonly string[]>(edits);
    return lines.flatMap((line, index) => replacements.get(index) ?? line).join('\r\n');
  });
}

/** Overwrites up to four bytes of one of `sources`, and sometimes truncates it. */
export function mutateBytes(sources: Buffer[], minLength: number): fc.Arbitrary<Buffer> {
  const byte = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(0xff));
  return fc.constantFrom(...sources).chain(source =>
    fc
      .tuple(
        fc.array(fc.tuple(fc.nat(source.length - 1), byte), { maxLength: 4 }),
        fc.oneof(fc.constant(source.length), fc.integer({ min: minLength, max: source.length })),
      )
      .map(([writes, length]) => {
        const mutation = Buffer.from(source);
        writes.forEach(([offset, value]) => mutation.writeUInt8(value, offset));
        return mutation.subarray(0, length);
      }),
  );
}
