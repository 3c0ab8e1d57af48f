import type { Page, WebSocketRoute } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Account } from './Account';
import { API_PORT } from './environment';
import type { Language, UnitSystem } from '../../src/api/generated';
import { createI18n } from '../../src/i18n/createI18n';
import type { en } from '../../src/i18n/en';

type Role = Parameters<Page['getByRole']>[0];

/** The app in one browser context. Its locators skip the screens that lie behind the open one. */
export class Phone {
  readonly t: TFunction;
  private isInAirplaneMode = false;
  private readonly sockets: WebSocketRoute[] = [];

  constructor(
    readonly page: Page,
    language: Language,
    readonly unitSystem: UnitSystem = 'metric',
  ) {
    this.t = createI18n(language).t;
  }

  /** Opens the app, signed in as `account` if one is given. */
  async launch(account?: Account) {
    if (this.unitSystem === 'imperial')
      await account?.updateProfile({ unitSystem: this.unitSystem });
    const parameters = new URLSearchParams({ apiPort: String(API_PORT) });
    if (account) parameters.set('session', JSON.stringify(account.session));
    await this.page.routeWebSocket(`ws://localhost:${API_PORT}/live`, async (socket) => {
      if (this.isInAirplaneMode) await socket.close();
      else this.sockets.push(socket, socket.connectToServer());
    });
    await this.page.goto(`/#${parameters}`);
  }

  async restart() {
    await this.page.reload();
  }

  /** Cuts only the API and its socket, so that the preview itself can still be reloaded. */
  async setAirplaneMode(isEnabled: boolean) {
    this.isInAirplaneMode = isEnabled;
    if (isEnabled) await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
    const apiPattern = `http://localhost:${API_PORT}/**`;
    if (isEnabled)
      await this.page.route(apiPattern, (route) => route.abort('internetdisconnected'));
    else await this.page.unroute(apiPattern);
    await this.page.evaluate((isOnline) => {
      Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
      const { connection } = navigator as Navigator & { connection: EventTarget };
      connection.dispatchEvent(new Event('change'));
    }, !isEnabled);
  }

  getControl(role: Role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** Of several matches, presses the last: a sheet or dialog comes after the screen under it. */
  async press(name: string | RegExp, role: Role = 'button') {
    await this.getControl(role, name).last().click();
  }

  async fill(name: string | RegExp, text: string, role: Role = 'textbox') {
    await this.getControl(role, name).last().fill(text);
  }

  async openTab(name: keyof typeof en.common.tabs) {
    await this.press(this.t(`common.tabs.${name}`), 'tab');
  }
}
