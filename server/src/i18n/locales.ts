import { findLanguageOfLocale, getLanguageOfLocale, type Language } from '@dueleaf/domain';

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

/** Returns the first supported language of an Accept-Language header, which browsers send sorted. */
export function negotiateLanguage(acceptLanguage = ''): Language {
  const languages = acceptLanguage.split(/[,;\s]+/).map(findLanguageOfLocale);
  return languages.find((language) => language !== undefined) ?? 'en';
}
