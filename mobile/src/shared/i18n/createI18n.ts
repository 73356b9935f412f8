// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { isolateText } from '@dueleaf/domain';
import { createInstance, type i18n } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Text components render no markup, so the only hazard in a value is its writing direction.
    interpolation: { escape: isolateText },
  });
  return instance;
}
