import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from '../../context.js';
import type { AiClients, LanguageModel } from '../../integrations/ai/ai.js';
import { AiUnavailableError } from '../../integrations/ai/aiErrors.js';
import { findOwnedRoom, type OwnedRoom } from '../../repositories/rooms.js';
import { type AiDenial, getAiDenial } from '../access/aiAccess.js';
import { type AuthorId, haveConsented } from './consent.js';

/** They span the one-minute window of a typical rate limit. */
const RETRY_DELAYS_MS = [1000, 10_000, 60_000];
const MAX_RETRY_AFTER_MS = 60_000;

type ClientName = 'languageModel' | 'transcriber';
type ClientDenial = AiDenial | 'not_configured';

export class AiDeniedError extends Error {
  constructor(readonly denial: ClientDenial) {
    super(`The AI request is denied: ${denial}`);
  }
}

export class AiConsentError extends Error {}

/** Returns why the room cannot use the client, or `undefined` if it can. */
export function getClientDenial(
  clients: AiClients,
  clientName: ClientName,
  ownedRoom: OwnedRoom,
): ClientDenial | undefined {
  return getAiDenial(ownedRoom) ?? (clients[clientName] ? undefined : 'not_configured');
}

/**
 * The only path to an AI endpoint; ESLint refuses the clients to other code. Before each attempt of
 * each request, it checks the room and the consent of everyone whose content the request holds.
 * One instance serves one run of a job.
 */
export class AiGateway {
  #hasReceivedReply = false;

  constructor(
    private readonly context: ServerContext,
    private readonly roomId: string,
    readonly signal?: AbortSignal,
  ) {}

  /** Lets a job fail before it prepares a request that would be denied. */
  async requireAccess(clientName: ClientName): Promise<void> {
    await this.#requireClient(clientName);
  }

  transcribeAudio(speakerId: string, wav: Buffer): Promise<string> {
    return this.#sendRequest('transcriber', [speakerId], client =>
      client.transcribeAudio(wav, this.signal),
    );
  }

  /** `authorIds` are the users whose words the requests hold, verbatim or summarized. */
  createLanguageModel(authorIds: AuthorId[]): LanguageModel {
    return {
      completeText: request =>
        this.#sendRequest('languageModel', authorIds, client =>
          client.completeText({ ...request, signal: this.signal }),
        ),
    };
  }

  async #requireClient<Name extends ClientName>(clientName: Name) {
    const ownedRoom = await findOwnedRoom(this.context.db, this.roomId);
    const denial = ownedRoom ? getAiDenial(ownedRoom) : 'turned_off';
    const client = this.context[clientName];
    if (denial || !client) {
      throw new AiDeniedError(denial ?? 'not_configured');
    }
    return client;
  }

  /**
   * A run that has had a reply waits for an unavailable endpoint, because a new run would repeat
   * its requests. Any other run throws at once, which frees its worker.
   */
  async #sendRequest<Name extends ClientName>(
    clientName: Name,
    authorIds: AuthorId[],
    callClient: (client: NonNullable<ServerContext[Name]>) => Promise<string>,
  ): Promise<string> {
    const remainingDelaysMs = this.#hasReceivedReply ? [...RETRY_DELAYS_MS] : [];
    for (;;) {
      const client = await this.#requireClient(clientName);
      if (!(await haveConsented(this.context.db, authorIds))) {
        throw new AiConsentError('A user in authorIds has not consented to AI processing');
      }
      try {
        const reply = await callClient(client);
        this.#hasReceivedReply = true;
        return reply;
      } catch (error) {
        const delayMs = remainingDelaysMs.shift();
        const isBriefOutage =
          error instanceof AiUnavailableError && error.retryAfterMs <= MAX_RETRY_AFTER_MS;
        if (!isBriefOutage || delayMs === undefined) {
          throw error;
        }
        await sleep(Math.max(delayMs, error.retryAfterMs), undefined, { signal: this.signal });
      }
    }
  }
}
