const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F]/g;

/** Removes case, accents and typographic variants, so that `jose` finds `José`. */
export function normalizeCharacters(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .normalize('NFC')
    .replace(/[‘’]/g, "'");
}

/** Applies `normalizeCharacters`, and collapses and trims whitespace. */
export function normalizeSearchText(text: string): string {
  return normalizeCharacters(text).replace(/\s+/g, ' ').trim();
}
