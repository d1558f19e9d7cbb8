import type { Page } from '@playwright/test';
import { FIRST_PHONE, settingKey } from '../../dev/standIns/phoneSettings';
import type { ScheduledNotification } from '../../src/services/adapters/notifications';
import { saveCoverage } from './coverage';
import { rested } from './rested';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** One person's phone. A name given as a string must match whole. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  control = (role: Role, name: Name) => this.page.getByRole(role, { name, exact: true });

  /** Leaves out the screens that lie underneath. */
  text = (text: Name) =>
    this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true]:has([role=heading]) *)'))
      .filter({ visible: true });

  tap = async (name: Name, role: Role = 'button') => (await this.ready(role, name)).click();

  doubleTap = async (name: Name) => (await this.ready('button', name)).dblclick();

  type = (label: Name, text: string) =>
    this.reachable('textbox', label).or(this.reachable('searchbox', label)).fill(text);

  /** Sets a date (`YYYY-MM-DD`) or a time (`HH:mm`) through its picker. */
  async pick(label: string, value: string) {
    await this.tap(new RegExp(`^${label}: `));
    await this.page.locator('.system-picker').getByLabel(label).fill(value);
    await this.page.keyboard.press('Enter');
  }

  private ready(role: Role, name: Name) {
    const control = this.reachable(role, name);
    return role === 'button' ? rested(control) : control;
  }

  /** While a sheet is open, only its own controls can be used. */
  private reachable(role: Role, name: Name) {
    const onTop =
      'dialog *, [aria-modal=true][role=dialog] *, body:not(:has(dialog, [aria-modal=true])) *';
    return this.control(role, name).and(this.page.locator(onTop));
  }

  goOffline = () => this.setAirplane('on');

  goOnline = () => this.setAirplane('');

  // Unlike the browser's own offline mode, this still lets the app's files load on a restart.
  private setAirplane(state: string) {
    return this.page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, value);
        dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: settingKey(FIRST_PHONE, 'airplane'), value: state },
    );
  }

  async restart() {
    await saveCoverage(this.page);
    await this.page.reload();
  }

  /** The banner of a notification, which can be clicked. */
  notification = (text: Name) =>
    this.page
      .getByRole('region', { name: 'Phone notifications' })
      .getByRole('button', { name: text });

  async scheduled(): Promise<ScheduledNotification[]> {
    const stored = await this.page.evaluate(
      key => localStorage.getItem(key),
      settingKey(FIRST_PHONE, 'scheduled'),
    );
    return JSON.parse(stored ?? '[]');
  }

  /** Counts the clicks that reach the page. Typing into a field is not one. */
  async countTaps(flow: () => Promise<unknown>): Promise<number> {
    const counter = await this.page.evaluateHandle(() => {
      const seen = { taps: 0 };
      addEventListener('pointerdown', () => seen.taps++, { capture: true });
      return seen;
    });
    await flow();
    return counter.evaluate(({ taps }) => taps);
  }
}
