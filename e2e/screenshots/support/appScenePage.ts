import { once } from 'node:events';

import type { Locator, Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

import type { DemoOffice } from './demoOffice';
import type { PhoneSetup } from './phoneSetup';
import type { SceneRecorder } from './sceneRecorder';
import { isSceneSelected, listAppVariants, type Variant } from './variants';
import type { DeviceConditions } from '../../../dev/fakes/device';
import { createI18n } from '../../../src/i18n';
import type { Language } from '../../../src/i18n/languages';
import { AppPage } from '../../support/appPage';

/** A translation key, or a pattern for text that comes from the data. */
type Label = ParseKeys | RegExp;

const CONTROL_SELECTOR = '[role="button"], [role="radio"], [role="switch"], [role="tab"]';

interface Dependencies {
  page: Page;
  recorder: SceneRecorder;
  phone: PhoneSetup;
  office: DemoOffice;
  language: Language;
}

/** Drives the preview in any language, and captures each scene in all of that language's variants. */
export class AppScenePage {
  readonly page: Page;
  private readonly t: TFunction;
  private readonly variants: Variant[];

  constructor(private readonly dependencies: Dependencies) {
    this.page = dependencies.page;
    this.t = createI18n(dependencies.language).t;
    this.variants = listAppVariants(dependencies.language);
  }

  /** Starts the app on the storage of the `phone` fixture. */
  async launchApp(storageOverrides: Record<string, string> = {}): Promise<void> {
    const { phone } = this.dependencies;
    const storage = { ...(await phone.exportStorage()), ...storageOverrides };
    await this.page.addInitScript((items) => Object.assign(localStorage, items), storage);
    await this.page.goto(`/preview.html?apiUrl=${phone.apiUrl}`);
  }

  /** Waits for `expectedText`, and scrolls it into view in each variant. */
  async captureScene(sceneName: string, expectedText: Label): Promise<void> {
    await this.captureSceneAt(
      sceneName,
      selectTopmost(this.page.getByText(this.createPattern(expectedText))),
    );
  }

  /** For a state that shows no text. */
  async captureSceneAt(sceneName: string, anchor: Locator): Promise<void> {
    const { recorder } = this.dependencies;
    await anchor.waitFor();
    if (!isSceneSelected(sceneName)) return;

    for (const variant of this.variants) {
      await recorder.applyVariant(variant);
      await this.page.evaluate(resetScrollPositions);
      await anchor.scrollIntoViewIfNeeded();
      await recorder.saveScreenshot(sceneName, variant);
    }
    this.variants.reverse(); // The next scene starts with the variant that is already applied.
  }

  /** Presses each button, chip, switch or tab in turn. */
  async pressControls(...labels: Label[]): Promise<void> {
    for (const label of labels) await this.getByLabel(label, CONTROL_SELECTOR).click();
  }

  async enterText(label: Label, text: string): Promise<void> {
    await this.getByLabel(label, 'input, textarea').fill(text);
  }

  /** On Meter entry, enters the office's last readings plus the deltas. */
  async enterMeterDeltas(machineCode: string, inDelta: number, outDelta: number): Promise<void> {
    const { lastIn, lastOut } = await this.dependencies.office.getMachine(machineCode);
    await this.enterText('meter.in', String((lastIn ?? 0) + inDelta));
    await this.enterText('meter.out', String((lastOut ?? 0) + outDelta));
  }

  async openVenue(venueName: string): Promise<void> {
    await this.pressControls('common.tabs.venues');
    await this.enterText('venues.search', venueName);
    await this.pressControls(new RegExp(`^${escapeRegExp(venueName)}`));
  }

  async setDeviceConditions(changes: Partial<DeviceConditions>): Promise<void> {
    await new AppPage(this.page).setDeviceConditions(changes);
  }

  /** Starts a sync without leaving the current screen. */
  async returnToForeground(): Promise<void> {
    await this.setDeviceConditions({ isInForeground: false });
    await this.setDeviceConditions({ isInForeground: true });
  }

  /** Keeps the API requests for `pathname` pending until the returned function is called. */
  async suspendRequests(pathname: string): Promise<() => void> {
    const controller = new AbortController();
    const release = once(controller.signal, 'abort');
    await this.page.route(
      (url) => url.pathname === pathname,
      (route) => release.then(() => route.continue()),
    );
    return () => controller.abort();
  }

  getByLabel(label: Label, selector = '*'): Locator {
    return selectTopmost(this.page.getByLabel(this.createPattern(label)).and(this.page.locator(selector)));
  }

  /** A key matches its translation with any interpolated values, alone or as the first part of a list. */
  private createPattern(label: Label): RegExp {
    if (label instanceof RegExp) return label;
    const parts = String(this.t(label)).split(/\{\{\w+\}\}/);
    return new RegExp(`^${parts.map(escapeRegExp).join('.+')}($|[,:\\n]| ·)`);
  }
}

/** A modal follows the screen below it in the document. */
function selectTopmost(locator: Locator): Locator {
  return locator.and(locator.page().locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).last();
}

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Runs in the page, after the frame that delivers the resize and colour scheme events. */
async function resetScrollPositions(): Promise<void> {
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  document.querySelectorAll('div').forEach((element) => {
    if (element.scrollTop > 0) element.scrollTop = 0;
  });
}
