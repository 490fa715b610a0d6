import { expect, type Locator } from '@playwright/test';

import { BasePage, type Name } from './basePage';
import { OFFICE_USER } from '../../dev/seed/users';

/** Drives the console as the office does. */
export class ConsolePage extends BasePage {
  getNotice(): Locator {
    return this.page.getByRole('status');
  }

  getCard(heading: Name): Locator {
    return this.page.locator('section').filter({ has: this.getHeading(heading) });
  }

  getRow(text: Name): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  /** Checks the first card with `heading`. A line is the text of adjacent cells, joined by spaces. */
  async expectCardLines(heading: Name, expectedLines: string[]): Promise<void> {
    for (const line of expectedLines) await expect(this.getCard(heading).first()).toContainText(line);
  }

  /** Follows the first such link outside the menu. */
  async followLink(name: Name): Promise<void> {
    await this.page.getByRole('main').getByRole('link', { name, exact: true }).first().click();
  }

  async openSection(name: string): Promise<void> {
    await this.page.getByRole('complementary').getByRole('link', { name, exact: true }).click();
  }

  async signIn({ username, password } = OFFICE_USER): Promise<void> {
    await this.fillFields({ Username: username, Password: password });
    await this.pressButton('Sign in');
    await expect(this.getHeading('Overview')).toBeVisible();
  }

  async importCsv(recordType: 'Venues' | 'Machines', lines: string[]): Promise<void> {
    await this.openSection('Import');
    await this.followLink(recordType);
    await this.getByLabel('XLSX or CSV file').setInputFiles({
      name: `${recordType}.csv`,
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\r\n')),
    });
    await this.pressButton('Show preview');
    await this.pressButton('Confirm import');
  }

  async openVenue(venueName: string): Promise<void> {
    await this.openSection('Venues');
    await this.followLink(venueName);
  }

  async changeVenueShare(venueName: string, sharePct: number): Promise<void> {
    await this.openVenue(venueName);
    await this.followLink('Edit');
    await this.enterText('Venue share %', String(sharePct));
    await this.pressButton('Save');
    await expect(this.getNotice()).toHaveText('Saved.');
  }

  /** Opens the venue's newest visit. */
  async openVisit(venueName: string): Promise<void> {
    await this.openSection('Visits');
    await this.getRow(venueName).getByRole('link').first().click();
  }

  /** Starts and ends on the visit's page. */
  async rejectVisit(reason: string): Promise<void> {
    await this.followLink('Reject');
    await this.enterText('Reason', reason);
    await this.pressButton('Reject visit');
    await expect(this.getNotice()).toContainText('Visit rejected');
  }
}
