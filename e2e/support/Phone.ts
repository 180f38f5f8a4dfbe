import type { Page } from '@playwright/test';

/** Writes what a sign-in stores, once, so that a reload behaves like a restart of the app. */
function storeSession({ token, user }) {
  if (sessionStorage.length === 0) {
    sessionStorage.setItem('keychain:sessionToken', token);
    sessionStorage.setItem('storage:v1:account', JSON.stringify({ user }));
  }
}

/** One running instance of the app. Its locators match what is on screen, not the screens below. */
export class Phone {
  readonly uncaughtErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.uncaughtErrors.push(error.stack || error.message));
  }

  /** `prepare(page)` runs before the app loads. The remaining options go to `browser.newContext`. */
  static async open(
    browser,
    { previewUrl, serverUrl, path = '/', user, prepare, ...contextOptions },
  ) {
    const context = await browser.newContext({
      permissions: ['microphone', 'camera'],
      ...contextOptions,
    });
    const phone = new Phone(await context.newPage());
    if (user) {
      await phone.page.addInitScript(storeSession, {
        token: user.token,
        user: (await user.get('/me')).body,
      });
    }
    await prepare?.(phone.page);
    await phone.page.goto(`${previewUrl}${path}?server=${serverUrl}`);
    return phone;
  }

  /** `hidden` puts the app in the background. */
  setVisibility(visibilityState: 'hidden' | 'visible') {
    return this.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  getByRole(role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp) {
    return this.getByRole('button', name);
  }

  getField(label: string) {
    return this.getByRole('textbox', label);
  }

  getText(text: string | RegExp) {
    const isOnScreen = this.page.locator(':visible:not([aria-hidden="true"] *, [inert] *)');
    return this.page.getByText(text, { exact: true }).and(isOnScreen);
  }

  async openRoom(name: string) {
    await this.page.getByRole('button').filter({ hasText: name }).first().click();
  }

  async openTab(name: string) {
    await this.getByRole('tab', new RegExp(`^${name}`)).click();
  }

  close() {
    return this.page.context().close();
  }
}
