/** `amountMinor` is never zero, and is negative for a discount. */
export type ParsedItem = { label: string; amountMinor: number };

export type ParsedReceipt = { items: ParsedItem[]; totalMinor: number | null };
