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
