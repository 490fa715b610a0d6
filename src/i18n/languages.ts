export const LANGUAGES = ['en', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', it: 'Italiano' };

/** The first supported language of `preferredCodes`, or English. */
export function selectLanguage(preferredCodes: string[]): Language {
  return (
    preferredCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en'
  );
}
