import apn from '@parse/node-apn';

/** The HTTP/2 connection to one APNs environment. It opens with the first notification. */
export class ApnsConnection {
  readonly environment: 'production' | 'sandbox';
  readonly #options: apn.ProviderOptions;
  #provider: apn.Provider;

  constructor(options: apn.ProviderOptions) {
    this.environment = options.production ? 'production' : 'sandbox';
    // The library would otherwise retry by itself, turn pushes included.
    this.#options = { ...options, connectionRetryLimit: 0 };
    this.#provider = new apn.Provider(this.#options);
  }

  /** Resolves with `undefined` if APNs accepted the notification. */
  async sendNotification(
    notification: apn.Notification,
    deviceToken: string,
  ): Promise<apn.ResponseFailure | undefined> {
    const provider = this.#provider;
    const [failure] = (await provider.send(notification, deviceToken)).failed;
    // After a request without a response, the library would reuse the connection until TCP times out.
    if (failure && !failure.status && provider === this.#provider) {
      this.#provider = new apn.Provider(this.#options);
      void provider.shutdown();
    }
    return failure;
  }

  close(): Promise<void> {
    return this.#provider.shutdown();
  }
}
