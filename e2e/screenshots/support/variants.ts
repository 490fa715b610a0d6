import { type Language, LANGUAGES } from '../../../src/i18n/languages';
import type { ColorScheme } from '../../../src/theme';

export const LOCALES: Record<Language, string> = { en: 'en-GB', it: 'it-IT' };

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const DESKTOP = { width: 1440, height: 1000 };

/** Consecutive entries differ in one property, because each change renders every mounted screen again. */
const APP_APPEARANCES = [
  { viewport: REGULAR_PHONE, colorScheme: 'dark' },
  { viewport: SMALL_PHONE, colorScheme: 'dark' },
  { viewport: SMALL_PHONE, colorScheme: 'light' },
  { viewport: REGULAR_PHONE, colorScheme: 'light' },
] as const;

export interface Variant {
  /** The output directory's name, such as "app-en-390-dark". */
  name: string;
  language: Language;
  viewport: { width: number; height: number };
  colorScheme: ColorScheme;
}

export function listAppVariants(language: Language): Variant[] {
  return APP_APPEARANCES.map(({ viewport, colorScheme }) => ({
    name: `app-${language}-${viewport.width}-${colorScheme}`,
    language,
    viewport,
    colorScheme,
  })).filter(isVariantSelected);
}

export function listConsoleVariants(): Variant[] {
  return LANGUAGES.map((language): Variant => ({
    name: `console-${language}`,
    language,
    viewport: DESKTOP,
    colorScheme: 'light',
  })).filter(isVariantSelected);
}

export function isSceneSelected(sceneName: string): boolean {
  return new RegExp(process.env.SCENE ?? '').test(sceneName);
}

function isVariantSelected({ name }: Variant): boolean {
  return new RegExp(process.env.VARIANT ?? '').test(name);
}
