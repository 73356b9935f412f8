import { getLanguageOfLocale, type Language } from '@dueleaf/domain';
import { createInstance, type TFunction } from 'i18next';

import { de } from './de';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createTranslator(language: Language): Promise<TFunction> {
  return createInstance().init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es }, de: { translation: de } },
    fallbackLng: 'en',
    // Translations are plain text. The HTML templates escape them.
    interpolation: { escapeValue: false },
  });
}

/** An instance per language translates three times as fast as `getFixedT` of a shared one. */
const TRANSLATORS: Record<Language, TFunction> = {
  en: await createTranslator('en'),
  es: await createTranslator('es'),
  de: await createTranslator('de'),
};

export function getTranslator(locale: string): TFunction {
  return TRANSLATORS[getLanguageOfLocale(locale)];
}
