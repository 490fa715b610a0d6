export const LANGUAGES = ['en', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first supported language of `preferredCodes`, or English. */
export function selectLanguage(preferredCodes: string[]): Language {
  return (
    preferredCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en'
  );
}
