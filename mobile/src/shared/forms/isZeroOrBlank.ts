export function isZeroOrBlank(amountText: string): boolean {
  return /^[\s0.,]*$/.test(amountText);
}
