import { z } from 'zod';

export const LANGUAGES = ['en', 'es', 'de'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Returns undefined when the language of the BCP 47 tag `locale` is not supported. */
export function findLanguageOfLocale(locale: string): Language | undefined {
  const [languageSubtag] = locale.toLowerCase().split('-');
  return LANGUAGES.find((language) => language === languageSubtag);
}

export function getLanguageOfLocale(locale: string): Language {
  return findLanguageOfLocale(locale) ?? 'en';
}

/**
 * Returns the locale for the dates and amounts of a text: `debtorLanguage` with the region of
 * `lenderLocale`. A null `debtorLanguage` defaults to the language of `lenderLocale`.
 */
export function getTextLocale(
  lenderLocale: string,
  debtorLanguage: Language | null = null,
): string {
  const language = debtorLanguage ?? getLanguageOfLocale(lenderLocale);
  const regionSuffix = /-([A-Z]{2}|\d{3})$/.exec(lenderLocale)?.[0] ?? '';
  return language + regionSuffix;
}
