import { RequestError, type RequestErrorCode } from '../../../api/errors';
import type { ClientEvent } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import type { ListenerApi } from '../../../app/listenToEvent';
import type { RelayConnection } from '../../../media/RelayConnection';
import { getBackoffDelayMs, getOverloadDelayMs } from '../../../utils/backoff';

const MAX_RETRY_DELAY_MS = 5000;
const TRANSIENT_ERROR_CODES: RequestErrorCode[] = [
  'no_connection',
  'internal',
  'rate_limited',
  'service_unavailable',
  'not_in_call',
];

type OfferEventOf<Type> = Omit<Extract<ClientEvent, { type: Type }>, 'offerSdp'>;
type OfferEvent =
  OfferEventOf<'media.join'> | OfferEventOf<'radioCheck.join'> | OfferEventOf<'video.publish'>;

const REPLY_TYPES = {
  'media.join': { answer: 'media.answer', closed: 'media.closed' },
  'radioCheck.join': { answer: 'radioCheck.answer', closed: 'radioCheck.closed' },
  'video.publish': { answer: 'video.answer', closed: 'video.closed' },
} as const;

/** Connects, and resolves when `connection` has closed. Rejects if it cannot be established. */
export async function runConnection(
  listenerApi: ListenerApi,
  connection: RelayConnection,
  event: OfferEvent,
  onConnected?: () => void,
): Promise<void> {
  const { extra, take } = listenerApi;
  const answerReceived = getEventAction(REPLY_TYPES[event.type].answer);
  const closeReceived = getEventAction(REPLY_TYPES[event.type].closed);

  async function exchangeSdp(offerSdp: string): Promise<string> {
    const isAnswer = (action: unknown): action is ReturnType<typeof answerReceived> =>
      answerReceived.match(action) && action.payload.offerId === event.offerId;
    const [[answer]] = await Promise.all([
      take(isAnswer),
      extra.realtime.request({ ...event, offerSdp }),
    ]);
    return answer.payload.answerSdp;
  }

  try {
    await listenerApi.pause(connection.connect(exchangeSdp));
    onConnected?.();
    await Promise.race([
      listenerApi.pause(connection.closed),
      take(action => closeReceived.match(action) && action.payload.offerId === event.offerId),
    ]);
  } finally {
    connection.close();
  }
}

/** Repeats `connect` until the listener is cancelled. Resolves only with the server's denial. */
export async function maintainConnection(
  listenerApi: ListenerApi,
  connect: () => Promise<void>,
  onServerBusy?: () => void,
): Promise<RequestError> {
  let failureCount = 0;
  for (;;) {
    try {
      await connect();
      failureCount = 0;
    } catch (error) {
      if (error instanceof RequestError && !TRANSIENT_ERROR_CODES.includes(error.code)) {
        return error;
      }
      // `delay` throws once the listener has been cancelled, which ends the loop.
      if (error instanceof RequestError && error.code === 'rate_limited') {
        onServerBusy?.();
        await listenerApi.delay(getOverloadDelayMs(failureCount));
      } else {
        await listenerApi.delay(getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS));
      }
      failureCount += 1;
    }
  }
}
