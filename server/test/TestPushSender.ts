import type {
  AlertPush,
  PushResult,
  PushSender,
  TurnPush,
} from '../src/integrations/pushSender.js';

/** Records every attempt. `startApnsServer` checks the requests themselves. */
export class TestPushSender implements PushSender {
  readonly isConfigured = true;
  readonly alerts: AlertPush[] = [];
  readonly turnPushes: TurnPush[] = [];
  /** A token without an entry gets `sent`. */
  readonly resultsByToken = new Map<string, PushResult>();

  sendAlert(push: AlertPush): Promise<PushResult> {
    this.alerts.push(push);
    return this.#getResult(push.deviceToken);
  }

  sendTurnPush(push: TurnPush): Promise<PushResult> {
    this.turnPushes.push(push);
    return this.#getResult(push.deviceToken);
  }

  close(): Promise<void> {
    return Promise.resolve();
  }

  #getResult(deviceToken: string): Promise<PushResult> {
    return Promise.resolve(this.resultsByToken.get(deviceToken) ?? 'sent');
  }
}
