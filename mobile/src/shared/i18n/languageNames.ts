import type { Language } from '@dueleaf/domain';

/** The native name of each language, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
};
