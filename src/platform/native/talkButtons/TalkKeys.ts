import type { Spec } from '../../specs/NativeTalkKeysAndroid';
import type { ButtonObserver, SearchObserver } from '../../talkButtons';
import { TALK_KEY_PROTOCOLS, type TalkKeyProtocol } from './talkKeyProtocols';

interface Subscription {
  protocols: TalkKeyProtocol[];
  onKey: (isPressed: boolean, protocol: TalkKeyProtocol) => void;
}

/** The talk keys of rugged Android phones. Any app can imitate one, so only those in use are received. */
export class TalkKeys {
  private subscriptions: Subscription[] = [];

  constructor(private readonly nativeModule: Spec) {
    nativeModule.onBroadcast(broadcast => {
      for (const { protocols, onKey } of this.subscriptions) {
        const protocol = protocols.find(({ actions }) => actions.includes(broadcast.action));
        const isPressed = protocol?.readIsPressed(broadcast);
        if (protocol && isPressed !== undefined) {
          onKey(isPressed, protocol);
        }
      }
    });
  }

  findKey(observer: SearchObserver, signal: AbortSignal): void {
    const pressedIds = new Set<string>();
    // A key that reports no release would leave the microphone open, so both events are required.
    function onKey(isPressed: boolean, { id, name }: TalkKeyProtocol): void {
      if (isPressed) {
        pressedIds.add(id);
      } else if (pressedIds.has(id)) {
        observer.onFound({ kind: 'key', id, name });
      }
    }
    this.addSubscription({ protocols: TALK_KEY_PROTOCOLS, onKey }, signal);
  }

  watchKey(protocolId: string, observer: ButtonObserver, signal: AbortSignal): void {
    const protocols = TALK_KEY_PROTOCOLS.filter(({ id }) => id === protocolId);
    this.addSubscription(
      { protocols, onKey: isPressed => observer.onPressChange(isPressed) },
      signal,
    );
    observer.onStatus('ready');
  }

  private addSubscription(subscription: Subscription, signal: AbortSignal): void {
    this.setSubscriptions([...this.subscriptions, subscription]);
    signal.addEventListener('abort', () =>
      this.setSubscriptions(this.subscriptions.filter(other => other !== subscription)),
    );
  }

  private setSubscriptions(subscriptions: Subscription[]): void {
    this.subscriptions = subscriptions;
    const protocols = new Set(subscriptions.flatMap(subscription => subscription.protocols));
    this.nativeModule.setActions([...protocols].flatMap(({ actions }) => actions));
  }
}
