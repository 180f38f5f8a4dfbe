import { EventEmitter, once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { upsertMembership } from '../../src/repositories/memberships.js';
import { updateUser } from '../../src/repositories/users.js';
import type { ClientEvent, ServerEvent, ServerEventOf } from '../../src/schemas/events.js';
import { createSession } from '../../src/services/accounts/sessions.js';
import type { RunningServer } from '../../src/startServer.js';
import { encodeSamples } from '../opusFrames.js';
import { RelayClient } from '../RelayClient.js';

const WAV_HEADER_BYTES = 44;
const REPLY_DELAY_MS = 900;

interface BotOptions {
  /** One bot per address, because an account has one socket. */
  email?: string;
  displayName?: string;
  /** Makes the bot also greet at this interval, whoever listens. */
  greetingIntervalMs?: number;
}

type ServerEvents = { [Type in ServerEvent['type']]: [ServerEventOf<Type>] };

/** greeting.wav is 48 kHz mono speech from eSpeak NG. */
export async function encodeGreeting(): Promise<Buffer[]> {
  const wav = await readFile(new URL('greeting.wav', import.meta.url));
  return encodeSamples(new Int16Array(new Uint8Array(wav.subarray(WAV_HEADER_BYTES)).buffer));
}

/**
 * Adds a member that greets a lone listener and repeats their turns, as an ordinary client of the
 * socket and the relay. Returns a function that disconnects it.
 */
export async function startEchoBot(
  { context, port }: Omit<RunningServer, 'stop'>,
  roomId: string,
  {
    email = 'echo-bot@squelch.test',
    displayName = 'Echo Bot',
    greetingIntervalMs,
  }: BotOptions = {},
): Promise<() => void> {
  const { clock, config, db, logger } = context;
  const { token, user } = await createSession(context, email);
  await updateUser(db, user.id, { displayName, tier: 'pro' });
  await upsertMembership(db, {
    roomId,
    userId: user.id,
    role: 'member',
    status: 'active',
    joinedAt: clock.now(),
  });

  const greeting = await encodeGreeting();
  const events = new EventEmitter<ServerEvents>();
  const media = new RelayClient({ collectPackets: false, bindAddress: config.RELAY_BIND_ADDRESS });
  const socket = new WebSocket(`ws://${config.HOST}:${port}/realtime`, ['squelch', token]);
  const sendEvent = (event: ClientEvent) => socket.send(JSON.stringify(event));
  let listenerCount = 0;
  let incomingFrames: Buffer[] = [];
  let outgoingFrames: Buffer[] = [];

  async function requestTurn(frames: Buffer[]): Promise<void> {
    await sleep(REPLY_DELAY_MS);
    outgoingFrames = frames;
    sendEvent({ type: 'turn.request', roomId });
  }

  socket.on('message', (frame: Buffer) => {
    const event = JSON.parse(frame.toString()) as ServerEvent;
    (events as EventEmitter).emit(event.type, event);
  });
  media.on('audio', packet => incomingFrames.push(packet.payload));
  events.on('error', ({ error }) =>
    logger.warn(error, 'The server refused an event of the echo bot'),
  );
  events.on('room.state', event => {
    if (listenerCount < 2 && event.listenerCount === 2) {
      void requestTurn(greeting);
    }
    listenerCount = event.listenerCount;
  });
  events.on('turn.granted', ({ speakerId }) => {
    incomingFrames = [];
    if (speakerId === user.id) {
      void media.playFrames(outgoingFrames).then(() => sendEvent({ type: 'turn.end', roomId }));
    }
  });
  events.on('playback.ended', ({ turnId, outcome }) => {
    if (outcome === 'delivered') {
      sendEvent({ type: 'receipt.confirm', roomId, turnId });
    }
    if (listenerCount === 2 && incomingFrames.length > 0) {
      void requestTurn(incomingFrames);
    }
  });

  await once(events, 'connection.ready');
  await media.connect(offerSdp => {
    sendEvent({ type: 'media.join', roomId, offerId: 'echo-bot', offerSdp });
    return new Promise(resolve => events.once('media.answer', event => resolve(event.answerSdp)));
  });

  const timer = greetingIntervalMs
    ? setInterval(() => void requestTurn(greeting), greetingIntervalMs)
    : undefined;

  return () => {
    clearInterval(timer);
    media.close();
    socket.close();
  };
}
