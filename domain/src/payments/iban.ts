const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;

/** Checks the shape and the mod-97 check digits of an uppercase IBAN without spaces. */
export function isValidIban(iban: string): boolean {
  if (!IBAN_PATTERN.test(iban)) {
    return false;
  }
  const rearranged = iban.slice(4) + iban.slice(0, 4);
  const digits = rearranged.replace(/[A-Z]/g, (letter) => String(parseInt(letter, 36)));
  return BigInt(digits) % 97n === 1n;
}

/** Groups an IBAN for display: `DE89 3704 0044 0532 0130 00`. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}

// prettier-ignore
const SEPA_COUNTRY_CODES = [
  'AD', 'AL', 'AT', 'BE', 'BG', 'CH', 'CY', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR',
  'GB', 'GI', 'GR', 'HR', 'HU', 'IE', 'IS', 'IT', 'LI', 'LT', 'LU', 'LV', 'MC', 'MD',
  'ME', 'MK', 'MT', 'NL', 'NO', 'PL', 'PT', 'RO', 'RS', 'SE', 'SI', 'SK', 'SM', 'VA',
];

export function isSepaIban(iban: string): boolean {
  return SEPA_COUNTRY_CODES.includes(iban.slice(0, 2));
}

// prettier-ignore
const NON_EEA_COUNTRY_CODES = [
  'AD', 'AL', 'CH', 'GB', 'GI', 'MC', 'MD', 'ME', 'MK', 'RS', 'SM', 'VA',
];

/** A SEPA transfer to a country outside the European Economic Area requires a BIC. */
export function requiresBic(iban: string): boolean {
  return NON_EEA_COUNTRY_CODES.includes(iban.slice(0, 2));
}
