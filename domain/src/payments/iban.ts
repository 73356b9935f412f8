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
