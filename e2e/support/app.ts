import { expect } from '@playwright/test';
import { paceTaps } from './touch';

/** A Tuesday, before the morning peak. */
export const TUESDAY = '2027-01-12T06:30';

/** The app as a rider works it, in English. */
export class App {
  constructor(page) {
    this.page = page;
  }

  /** Starts the app. `stored` holds records by key, as an earlier run would have left them. */
  async open({ stored = {}, ...conditions } = {}) {
    const records = Object.entries(stored).map(([key, data]) => [
      `sambung.${key}`,
      typeof data === 'string' ? data : JSON.stringify({ version: 1, data }),
    ]);
    const seed = [
      ['conditions', JSON.stringify({ state: { now: TUESDAY, ...conditions }, version: 0 })],
      ...records,
    ];
    await this.page.addInitScript(entries => {
      if (localStorage.length === 0) entries.forEach(([key, text]) => localStorage.setItem(key, text));
    }, seed);
    await paceTaps(this.page);
    await this.page.goto('/');
    await expect(this.page.getByRole('tablist')).toBeVisible();
    if (conditions.online === false) await this.page.context().setOffline(true);
  }

  /** Changes the pretend phone's state. Going offline also cuts the browser's network. */
  async set(conditions) {
    if ('online' in conditions) await this.page.context().setOffline(!conditions.online);
    await this.page.evaluate(state => window.setConditions(state), conditions);
  }

  /** The page itself needs the network to load, as an installed app does not. */
  async restart() {
    const offline = await this.page.evaluate(() => !navigator.onLine);
    await this.page.context().setOffline(false);
    await this.page.reload();
    await expect(this.page.getByRole('tablist')).toBeVisible();
    await this.page.context().setOffline(offline);
  }

  role = (role, name) => this.page.getByRole(role, { name, exact: typeof name === 'string' });
  button = name => this.role('button', name);
  /** Hidden tabs stay in the page, so only visible text counts. */
  text = text => this.page.getByText(text).filter({ visible: true });
  tap = name => this.button(name).tap();
  tab = name => this.role('tab', name).tap();
  effects = () => this.page.evaluate(() => window.phoneEffects);
  storage = () =>
    this.page.evaluate(() =>
      Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.startsWith('sambung.'))),
    );

  /** Types in the open station picker, and takes the best match. */
  async pickStation(query) {
    await this.page.getByRole('textbox').fill(query);
    await this.page.getByRole('dialog').getByRole('button', { name: /, / }).first().tap();
  }

  async chooseEnds(from, to) {
    await this.tap(/^From:/);
    await this.pickStation(from);
    await this.tap(/^To:/);
    await this.pickStation(to);
  }

  async findRoute(from, to) {
    await this.chooseEnds(from, to);
    await this.tap('Find route');
  }
}
