import deburr from 'lodash.deburr';

import type { Language } from './languages';

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F]/g;

/** Removes case, accents and typographic variants, so that `jose weiss` finds `José Weiß`. */
export function normalizeCharacters(text: string): string {
  const unaccentedText = text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENT_PATTERN, '');
  // `deburr` replaces the Latin letters that have no decomposed form, such as `ł` and `ø`.
  return deburr(unaccentedText)
    .normalize('NFC')
    .replace(/ς/g, 'σ')
    .replace(/[‘’ʻʼ]/g, "'");
}

/** Applies `normalizeCharacters`, and collapses and trims whitespace. */
export function normalizeSearchText(text: string): string {
  return normalizeCharacters(text).replace(/\s+/g, ' ').trim();
}

/**
 * Returns a key whose code unit order is the alphabetical order of `language`. Unlike
 * `Intl.Collator`, comparing keys makes no native call in Hermes.
 */
export function getNameSortKey(name: string, language: Language): string {
  // In Spanish `ñ` is a letter between `n` and `o`, and `~` sorts after every ASCII letter.
  return normalizeSearchText(language === 'es' ? name.replace(/ñ/gi, 'n~') : name);
}
