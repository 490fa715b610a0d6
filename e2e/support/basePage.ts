import { expect, type Locator, type Page } from '@playwright/test';

/** A string matches the whole accessible name. */
export type Name = string | RegExp;

/** Finds controls by role and label. Locators skip hidden elements, such as the screens below the current one. */
export class BasePage {
  constructor(readonly page: Page) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getImage(name: Name): Locator {
    return this.page.getByRole('img', { name, exact: true });
  }

  getByLabel(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getByText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async selectOption(name: Name): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async enterText(label: Name, text: string): Promise<void> {
    await this.getByLabel(label).fill(text);
  }

  async fillFields(textsByLabel: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(textsByLabel)) await this.enterText(label, text);
  }

  /** Each label must be visible at least once. */
  async expectLabels(...labels: Name[]): Promise<void> {
    for (const label of labels) await expect(this.getByLabel(label).first()).toBeVisible();
  }
}
