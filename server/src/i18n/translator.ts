import { getLanguageOfLocale } from '@dueleaf/domain';
import { createInstance, type TFunction } from 'i18next';

import { de } from './de';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const translator = createInstance();

await translator.init({
  resources: { en: { translation: en }, es: { translation: es }, de: { translation: de } },
  fallbackLng: 'en',
  // Translations are plain text. The HTML templates escape them.
  interpolation: { escapeValue: false },
});

export function getTranslator(locale: string): TFunction {
  return translator.getFixedT(getLanguageOfLocale(locale));
}
