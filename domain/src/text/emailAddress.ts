// The bare name `punycode` resolves to Node's deprecated built-in module.
import punycode from 'punycode/punycode.js';

export const MAX_EMAIL_LENGTH = 254;

/** Extracts the address from pasted text such as `Ana <ana@example.com>` or a `mailto:` link. */
function extractEmailAddress(text: string): string {
  const visibleText = text.replace(/\p{Cf}/gu, '').trim();
  const address = /^[^<>]*<([^<>]*)>$/.exec(visibleText)?.[1] ?? visibleText;
  return address.trim().replace(/^mailto:/i, '');
}

/**
 * Returns the one spelling in which an address is stored, so that an opt-out covers the others:
 * lowercase, with ASCII punctuation and a Punycode domain.
 */
export function normalizeEmailAddress(text: string): string {
  const address = extractEmailAddress(text)
    .replace(/[‘’ʼ´]/g, "'")
    .replace(/\p{Pd}/gu, '-')
    .normalize('NFKC')
    .toLowerCase();
  // `toASCII` takes quadratic time, and would drop everything after a second "@".
  return address.length > MAX_EMAIL_LENGTH ? address : address.replace(/@[^@]+$/, punycode.toASCII);
}

/** Decodes a Punycode domain for display: `lena@bücher.example`. */
export function formatEmailAddress(address: string): string {
  try {
    const unicodeAddress = punycode.toUnicode(address);
    return normalizeEmailAddress(unicodeAddress) === address ? unicodeAddress : address;
  } catch {
    // `emailSchema` accepts an `xn--` label that is not valid Punycode.
    return address;
  }
}
