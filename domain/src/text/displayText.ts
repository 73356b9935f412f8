const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * A flag, or one code point with its combining marks, skin tone and zero-width-joined parts.
 * Hermes has no `Intl.Segmenter`.
 */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*/gsu;

const ELLIPSIS = '...';

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

export function getFirstGrapheme(text: string): string {
  return splitGraphemes(text)[0] ?? '';
}

/** Shortens `text` to `maxLength` graphemes, ellipsis included, so that no emoji is split. */
export function truncateText(text: string, maxLength: number): string {
  const graphemes = splitGraphemes(text);
  if (graphemes.length <= maxLength) {
    return text;
  }
  const prefix = graphemes.slice(0, maxLength - ELLIPSIS.length).join('');
  return prefix.trimEnd() + ELLIPSIS;
}

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\u200F\u202B\u202E\u2067\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Wraps right-to-left `text` in a bidirectional isolate, so that it cannot reorder a sentence. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text)
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

/** Returns the leading graphemes of `text` that fit in `maxByteCount` bytes of UTF-8. */
export function truncateToBytes(text: string, maxByteCount: number): string {
  const graphemes = splitGraphemes(text);
  while (countUtf8Bytes(graphemes.join('')) > maxByteCount) {
    graphemes.pop();
  }
  return graphemes.join('');
}
