import { describe, expect, it } from 'vitest';

import { parseItems, parseTotal } from './parseLines';

const ITEMS = ['Zupa|15,00', 'Piwo|5,00'];

describe.each([
  ['a card payment', ['Razem|20,00', 'Platnosc|20,00']],
  ['a tax table first', ['Sprzedaz A|20,00', 'PTU A 8%|1,48', 'Suma PLN|20,00', 'Gotowka|20,00']],
  ['a tax above the total', ['TOPKDV|1,48', 'TOPLAM|20,00', 'NAKIT|20,00']],
  ['a tax table last', ['Yhteensa|20,00', 'Kortti|20,00', 'ALV 14% 2,46 17,54|20,00']],
  ['cash and change', ['Celkem|20,00', 'K uhrade|20,00', 'Hotovost|50,00', 'Vraceno|30,00']],
  ['a net amount', ['Zaklad|16,53', 'DPH|3,47', 'Celkem|20,00', 'Platba|20,00']],
])('a receipt without keywords and with %s', (_, summaryLines) => {
  it('has the repeated amount as the total', () => {
    expect(parseTotal([...ITEMS, ...summaryLines])).toBe(2000);
  });

  it('has no summary row among its items', () => {
    expect(parseItems([...ITEMS, ...summaryLines])).toEqual(['Zupa: 1500', 'Piwo: 500']);
  });
});

it('includes an added tax without a keyword in the total', () => {
  const summaryLines = ['Jumlah|20.00', 'Pajak|2.00', 'Tagihan|22.00', 'Tunai|22.00'];

  expect(parseTotal([...ITEMS, ...summaryLines])).toBe(2200);
});

it('accepts an amount printed three times when an item is illegible', () => {
  const summaryLines = ['Suma|27,00', 'Razem|27,00', 'Gotowka|27,00'];

  expect(parseTotal([...ITEMS, 'Kawa|#?!', ...summaryLines])).toBe(2700);
});

it.each([
  ['two items with one price', [...ITEMS, 'Stek|32,00', 'Ryba|32,00']],
  ['one item ordered three times', [...ITEMS, 'Stek|32,00', 'Stek|32,00', 'Stek|32,00']],
  ['three cheap items with one price', [...ITEMS, 'Sok|4,00', 'Woda|4,00', 'Kawa|4,00']],
  ['only items with one price', ['Sok|4,00', 'Woda|4,00', 'Kawa|4,00']],
])('returns no total for %s', (_, lines) => {
  expect(parseTotal(lines)).toBeNull();
});
