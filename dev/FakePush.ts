import { nanoid } from '@reduxjs/toolkit';

import type { RoomNotification } from '../src/api/generated';
import type { NotificationListener, Push } from '../src/platform/push';

const LIFETIME_MS = 60 * 60 * 1000;

type ScriptedMessage = Pick<RoomNotification, 'roomId' | 'body'> &
  Partial<RoomNotification> & { delayMs?: number };

/** Stands in for APNs. In the debugger: `fakePush.playScript([{ roomId, body: 'Hi' }])`. */
export class FakePush implements Push {
  readonly hasSystemDelivery = false;
  readonly #token = `fake-${nanoid()}`;
  #messageListener: NotificationListener | undefined;

  register(): Promise<string> {
    return Promise.resolve(this.#token);
  }

  /** Only `playScript` delivers a message, so there is nothing to stop. */
  unregister(): void {}

  onMessage(listener: NotificationListener): void {
    this.#messageListener = listener;
  }

  /** The app shows every scripted message itself, so `NotificationDisplay` reports the taps. */
  onPress(): void {}

  playScript(messages: ScriptedMessage[]): void {
    for (const { delayMs = 0, ...fields } of messages) {
      setTimeout(() => this.#emitMessage(fields), delayMs);
    }
  }

  #emitMessage(fields: ScriptedMessage): void {
    this.#messageListener?.({
      id: nanoid(),
      kind: 'message',
      subjectId: nanoid(),
      title: 'Test push',
      redactedBody: null,
      isMention: false,
      createdAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + LIFETIME_MS).toISOString(),
      ...fields,
    });
  }
}
