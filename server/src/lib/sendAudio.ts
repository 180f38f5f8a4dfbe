import type { Response } from 'express';

/** Sends an M4A file, whole or by range, and keeps the response's `Cache-Control: no-store`. */
export function sendAudio(response: Response, audioPath: string): void {
  response.type('audio/mp4').sendFile(audioPath, { dotfiles: 'allow', cacheControl: false });
}
