import { findLanguageOfLocale, type Language } from '@dueleaf/domain';

/** Returns the first supported language of an Accept-Language header, which browsers send sorted. */
export function negotiateLanguage(acceptLanguage = ''): Language {
  const languages = acceptLanguage.split(/[,;\s]+/).map(findLanguageOfLocale);
  return languages.find((language) => language !== undefined) ?? 'en';
}
