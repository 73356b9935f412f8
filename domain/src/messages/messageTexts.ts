import { de } from './texts/de';
import { en, type MessageTexts } from './texts/en';
import { es } from './texts/es';
import { getLanguageOfLocale, type Language } from '../text/languages';

const TEXTS: Record<Language, MessageTexts> = { en, es, de };

export function getMessageTexts(locale: string): MessageTexts {
  return TEXTS[getLanguageOfLocale(locale)];
}

/** Replaces each `{{name}}` in `template`. A placeholder inside one of `values` stays text. */
export function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => String(values[name]));
}

/** States how late a payment is: `3 days late`. */
export function formatDelay(dayCount: number, locale: string): string {
  const { one, other } = getMessageTexts(locale).delay;
  return fillTemplate(dayCount === 1 ? one : other, { dayCount });
}
