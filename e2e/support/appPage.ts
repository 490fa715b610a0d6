import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceConditions } from '../../dev/fakes/device';
import { COLLECTOR_USER } from '../../dev/seed/users';

type Name = string | RegExp;

/** Drives the app in the preview as a collector does. Locators skip the hidden screens below the current one. */
export class AppPage {
  constructor(readonly page: Page) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getByLabel(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async enterText(label: Name, text: string): Promise<void> {
    await this.getByLabel(label).fill(text);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** The conditions survive `page.reload()`, which restarts the app. */
  async setDeviceConditions(changes: Partial<DeviceConditions>): Promise<void> {
    await this.page.waitForFunction(() => 'deviceConditions' in window);
    await this.page.evaluate((state) => window.deviceConditions.setState(state), changes);
  }

  /** Ends on the Venues tab, once the office's venues have arrived. */
  async signIn({ username, password } = COLLECTOR_USER): Promise<void> {
    await this.enterText('Username', username);
    await this.enterText('Password', password);
    await this.pressButton('Sign in');
    await this.openTab('Venues');
    await expect(this.page.getByText(/^[1-9][\d,]* venues? ·/)).toBeVisible();
  }

  async openVenue(venueName: string): Promise<void> {
    await this.openTab('Venues');
    await this.enterText('Search venues', venueName);
    await this.page.getByRole('button', { name: venueName }).click();
  }

  async startVisit(venueName: string): Promise<void> {
    await this.openVenue(venueName);
    await this.pressButton('Start visit');
  }

  /** Starts and ends on the Visit screen. */
  async saveReading(machineCode: string, meters: { in: number; out: number }): Promise<void> {
    await this.pressButton(new RegExp(`^${machineCode}`));
    await this.enterText('In', String(meters.in));
    await this.enterText('Out', String(meters.out));
    await this.pressButton('Save');
  }

  /** Adds the first payment line on Total count. */
  async addCashPayment(amount: string): Promise<void> {
    await this.pressButton('Add payment');
    await this.page.getByRole('radio', { name: 'Cash' }).click();
    await this.enterText('Amount', amount);
  }
}
