import { readFile } from 'node:fs/promises';

import type { TurnAddress } from '../MediaRelay.js';
import { TurnAudio } from './TurnAudio.js';
import { parseFrames } from './turnFormat.js';

/** Reads its file when playback reaches it, so a long replay holds one turn in memory at a time. */
export class FileTurnAudio extends TurnAudio {
  #isRequested = false;

  constructor(
    private readonly source: TurnAddress & { filePath: string; durationMs: number },
    private readonly logError: (error: unknown) => void,
  ) {
    super(source);
  }

  override requestFrames(): void {
    if (!this.#isRequested) {
      this.#isRequested = true;
      void this.#loadFile();
    }
  }

  async #loadFile(): Promise<void> {
    try {
      parseFrames(await readFile(this.source.filePath)).forEach(frame => this.append(frame));
    } catch (error) {
      this.logError(error);
    }
    // What a missing or truncated file lacks then counts as undelivered, so the turn stays unheard.
    this.durationMs = this.source.durationMs;
    this.complete();
  }
}
