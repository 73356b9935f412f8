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
 * Returns the locale of a text, so that its dates and amounts match its language. It combines
 * `debtorLanguage`, or else the lender's, with the lender's region.
 */
export function getTextLocale(
  lenderLocale: string,
  debtorLanguage: Language | null = null,
): string {
  const language = debtorLanguage ?? getLanguageOfLocale(lenderLocale);
  const regionSuffix = /-([A-Z]{2}|\d{3})$/.exec(lenderLocale)?.[0] ?? '';
  return language + regionSuffix;
}
