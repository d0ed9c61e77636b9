import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';

export const PASSWORD = 'reformer springs';

/** The browser's clock stands at 09:00 on this day in Seoul. */
export const TODAY = new Date().toLocaleDateString('sv', { timeZone: 'Asia/Seoul' });
export const at = (time) => new Date(`${TODAY}T${time}:00+09:00`).toISOString();

/** The app in one browser, driven by what an instructor sees. */
export class Device {
  errors = [];

  constructor(
    readonly page,
    readonly email,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => {
      if (/Content Security Policy/.test(message.text())) this.errors.push(message.text());
    });
  }

  text = (text) => this.page.getByText(text).filter({ visible: true }).first();
  button = (name) => this.page.getByRole('button', { name, exact: true }).first();
  tap = (name) => this.button(name).click();
  fill = (label, value) => this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  choose = (name) => this.page.getByRole('radio', { name }).click();
  tab = (name) => this.page.getByRole('tab', { name }).click();

  async enter(action) {
    await this.page.clock.install({ time: at('09:00') });
    await this.page.goto('/');
    if (action === 'Sign up') await this.tap(action);
    await this.fill('Email', this.email);
    await this.fill('Password', PASSWORD);
    await this.tap(action);
    await expect(this.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  }

  async addMember(name, fields = {}) {
    await this.tab('Members');
    await this.tap('Add member');
    for (const [label, value] of Object.entries({ Name: name, ...fields })) await this.fill(label, value);
    await this.tap('Save');
    await expect(this.page.getByRole('tab', { name: 'Members' })).toBeVisible();
  }

  /** Leaves the editor open, for the test to save. */
  async startBooking(name, time) {
    await this.tab('Today');
    await this.tap('Add class');
    await this.tap('Choose member');
    await this.page.getByRole('dialog').getByText(name).click();
    await this.fill('Start time', time);
  }
}

export const test = base.extend({
  app: async ({ page }, use) => {
    const app = new Device(page, `${randomUUID()}@example.com`);
    await app.enter('Sign up');
    await use(app);
    expect(app.errors).toEqual([]);
  },
  /** The same account through the API, to set a scene or to see what the server holds. */
  api: async ({ app, request }, use) => {
    const signedIn = await request.post('/api/auth/sign-in', { data: { email: app.email, password: PASSWORD } });
    const headers = { authorization: `Bearer ${(await signedIn.json()).accessToken}` };
    const call = async (path, data) => {
      const response = await request.fetch(`/api/${path}`, { method: data ? 'POST' : 'GET', headers, data });
      expect(response.ok()).toBe(true);
      return response.json();
    };
    await use({
      create: async (kind, fields) => (await call(kind, fields)).id,
      list: async (kind) => (await call(kind)).items,
    });
  },
});

export { expect };
