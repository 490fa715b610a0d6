import { expect } from '@playwright/test';

import { BasePage } from './basePage';
import type { DeviceConditions } from '../../dev/fakes/device';
import { COLLECTOR_USER } from '../../dev/seed/users';

interface Meters {
  in: number;
  out: number;
}

/** Drives the app in the preview as a collector does. */
export class AppPage extends BasePage {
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
    await this.fillFields({ Username: username, Password: password });
    await this.pressButton('Sign in');
    await this.openTab('Venues');
    await expect(this.page.getByText(/^[1-9][\d,]* venues? ·/)).toBeVisible();
  }

  /** Ends on the Sync tab, once the run has finished with nothing pending. */
  async runManualSync(): Promise<void> {
    await this.openTab('Sync');
    await this.pressButton('Sync now');
    await expect(this.getButton('Sync now')).toBeEnabled();
    await expect(this.getHeading('0 pending')).toBeVisible();
  }

  async openDayReport(): Promise<void> {
    await this.openTab('Visits');
    await this.pressButton('Day report');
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

  async openMeterEntry(machineCode: string): Promise<void> {
    await this.pressButton(new RegExp(`^${machineCode}`));
  }

  async enterMeters(meters: Meters): Promise<void> {
    await this.fillFields({ In: String(meters.in), Out: String(meters.out) });
  }

  /** Starts and ends on the Visit screen. */
  async saveReading(machineCode: string, meters: Meters): Promise<void> {
    await this.openMeterEntry(machineCode);
    await this.enterMeters(meters);
    await this.pressButton('Save');
  }

  /** Fills in the machine field of an entry form. */
  async selectMachine(machineCode: string): Promise<void> {
    await this.pressButton(/^Machine.*:/);
    await this.selectOption(new RegExp(`^${machineCode}`));
  }

  /** Completes an entry form. */
  async saveAmount(amount: string): Promise<void> {
    await this.enterText('Amount', amount);
    await this.pressButton('Save');
  }

  /** Adds a payment line on Total count. */
  async addPayment(method: 'Cash' | 'Cheque' | 'Transfer' | 'Repayment', amount: string): Promise<void> {
    await this.pressButton('Add payment');
    await this.selectOption(method);
    await this.enterText('Amount', amount);
  }

  /** Signs with one stroke. Starts and ends on Total count. */
  async saveSignature(): Promise<void> {
    await this.pressButton(/^Manager’s signature/);
    const pad = this.getImage('Signature pad');
    await pad.dragTo(pad, { sourcePosition: { x: 40, y: 100 }, targetPosition: { x: 220, y: 40 } });
    await this.pressButton('Save');
  }

  /** Takes the suggested payment, which must be `expectedAmount`. Starts on the Visit screen and ends on the tabs. */
  async closePaidVisit(expectedAmount: string): Promise<void> {
    await this.pressButton('Close visit');
    await this.pressButton(`Take ${expectedAmount} in cash`);
    await this.pressButton('Confirm');
    await this.pressButton('Done');
  }
}
