import { createInstance, type i18n } from 'i18next';

import type { Language } from './languages';
import * as en from './locales/en';
import * as it from './locales/it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: { ...en } },
  it: { translation: { ...it } },
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false }, // Translations are rendered as text, never as HTML.
  });
  return instance;
}
