import { expect } from '@playwright/test';

import { Phone } from './Phone.js';

/** The phones of one test or suite. `defaultOptions` are those of `Phone.open`. */
export class PhoneGroup {
  readonly phones: Phone[] = [];

  constructor(
    readonly browser,
    readonly defaultOptions,
  ) {}

  openPhone = async (user, options) => {
    const phone = await Phone.open(this.browser, { ...this.defaultOptions, user, ...options });
    this.phones.push(phone);
    return phone;
  };

  /** Throws if the app had an uncaught error on any phone. */
  async close() {
    await Promise.all(this.phones.map(phone => phone.close()));
    expect(this.phones.flatMap(phone => phone.uncaughtErrors)).toEqual([]);
  }
}
