import { type Request, type Response, Router } from 'express';
import { z } from 'zod';

import type { ServerContext } from '../context.js';
import { sendAudio } from '../lib/sendAudio.js';
import { getAudioPath } from '../services/files/recordingFiles.js';
import { getPublicKeyPem, PUBLIC_KEY_PATH } from '../services/recordings/exporting.js';
import { getRecordingKey, loadRecordingTexts } from '../services/recordings/recordingViews.js';
import { resolveShareToken } from '../services/recordings/sharing.js';
import { listTranslatedLanguages, toReadableTexts } from '../services/recordings/textViews.js';
import { sendPage } from './sendPage.js';

/** Admits 500 people who play a link at once from one network, with their range requests. */
const SHARE_LINK_RATE_LIMIT = { name: 'share link requests', maxCount: 10_000, windowSec: 300 };

const startSecSchema = z.coerce.number().min(0).optional().catch(undefined);
const dateFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

function sendInvalidLinkPage(response: Response): void {
  sendPage(response.status(404), 'notice', {
    title: 'This link no longer works',
    message: 'It has expired or was turned off. Ask the person who sent it for a new one.',
  });
}

/** The page behind a share link, its audio, and the key that verifies exports. */
export function createRecordingPageRouter(context: ServerContext): Router {
  const router = Router();

  async function resolveRequest(request: Request<{ shareToken: string }>) {
    await context.rateLimiter.consume(SHARE_LINK_RATE_LIMIT, request.ip ?? 'unknown');
    return resolveShareToken(context, request.params.shareToken);
  }

  router.get('/listen/:shareToken', async (request, response) => {
    const shared = await resolveRequest(request);
    if (!shared) {
      sendInvalidLinkPage(response);
      return;
    }
    const { recording, roomName } = shared;
    const texts = await loadRecordingTexts(context.db, recording);
    const languages = listTranslatedLanguages(texts);
    const language = languages.find(({ code }) => code === request.query.language)?.code;
    sendPage(response, 'recording', {
      ...toReadableTexts(texts, language),
      languages,
      language,
      seekUrlPrefix: language ? `?language=${language}&t=` : '?t=',
      title: roomName,
      date: `${dateFormat.format(recording.createdAt)} UTC`,
      waveform: recording.waveform,
      audioUrl: `/listen/${recording.shareToken}/audio.m4a`,
      startSec: startSecSchema.parse(request.query.t),
    });
  });

  router.get('/listen/:shareToken/audio.m4a', async (request, response) => {
    const shared = await resolveRequest(request);
    if (shared) {
      sendAudio(response, getAudioPath(context.storage, getRecordingKey(shared.recording)));
    } else {
      sendInvalidLinkPage(response);
    }
  });

  router.get(PUBLIC_KEY_PATH, (_request, response) => {
    const pem = getPublicKeyPem(context);
    response.type('text').send(pem);
  });

  return router;
}
