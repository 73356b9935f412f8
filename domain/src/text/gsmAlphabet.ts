/** The GSM 03.38 default alphabet. Each character takes one septet. */
const BASIC_CHARACTERS =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';

/** Each character of the extension table takes two septets. */
const EXTENSION_CHARACTERS = '^{}\\[~]|€';

/** Substitutes for the characters that Unicode decomposition does not reduce to ASCII. */
// prettier-ignore
const SUBSTITUTES: Record<string, string> = {
  '‘': "'", '’': "'", '“': '"', '”': '"', '„': '"', '–': '-', '—': '-',
  '´': "'", '`': "'", '‚': "'", '«': '"', '»': '"', '•': '-', '·': '-', '×': 'x',
  ł: 'l', Ł: 'L', đ: 'd', Đ: 'D', ð: 'd', ı: 'i', œ: 'oe', Œ: 'OE', þ: 'th', Þ: 'Th',
};

export function isGsmText(text: string): boolean {
  return Array.from(text).every(
    (character) => BASIC_CHARACTERS.includes(character) || EXTENSION_CHARACTERS.includes(character),
  );
}

export function countSeptets(gsmText: string): number {
  const extensions = Array.from(gsmText).filter((character) =>
    EXTENSION_CHARACTERS.includes(character),
  );
  return gsmText.length + extensions.length;
}

function transliterateCharacter(character: string): string {
  if (isGsmText(character)) {
    return character;
  }
  return SUBSTITUTES[character] ?? character.normalize('NFKD').replace(/\p{M}/gu, '');
}

/**
 * Replaces the accents, spaces and punctuation that GSM-7 lacks with their plain forms. Returns
 * null when `text` has other characters outside GSM-7.
 */
export function convertToGsm(text: string): string | null {
  const convertedText = Array.from(text, transliterateCharacter).join('');
  return isGsmText(convertedText) ? convertedText : null;
}
