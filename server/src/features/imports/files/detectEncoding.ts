import { isUtf8 } from 'node:buffer';

import chardet from 'chardet';

const LATIN_ENCODING_PATTERN = /^(ISO-8859-[129]|windows-125[024])$/;

/** The single-byte encodings of Cyrillic, Arabic, Greek and Hebrew. */
const NON_LATIN_ENCODING_PATTERN = /^(ISO-8859-[5-8]|windows-125[1356]|KOI8-R)$/;

/** A word in the Latin script rarely has 4 consecutive non-ASCII letters. */
const NON_LATIN_WORD_PATTERN = /[\x80-\xff]{4,}/g;

const MIN_NON_LATIN_WORD_COUNT = 3;

function detectNonLatinEncoding(file: Buffer): string | undefined {
  const words = [...new Set(file.toString('latin1').match(NON_LATIN_WORD_PATTERN))];
  if (words.length < MIN_NON_LATIN_WORD_COUNT) {
    return undefined;
  }

  const encoding = String(chardet.detect(Buffer.from(words.join(' '), 'latin1')));
  return NON_LATIN_ENCODING_PATTERN.test(encoding) ? encoding : undefined;
}

export function detectEncoding(file: Buffer): string {
  // chardet reports ISO-8859-1 for some UTF-8 files that have few non-ASCII characters.
  if (isUtf8(file)) {
    return 'UTF-8';
  }

  // In chardet's statistics, headers and emails outweigh names in another script.
  const encoding = String(chardet.detect(file));
  return LATIN_ENCODING_PATTERN.test(encoding)
    ? (detectNonLatinEncoding(file) ?? encoding)
    : encoding;
}
