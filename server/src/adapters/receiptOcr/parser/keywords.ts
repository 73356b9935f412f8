/**
 * Lowercase and without accents, in English, German, Dutch, French, Spanish and Italian, with the
 * Chinese and Japanese characters for sums and tax.
 * `phrases` match anywhere in a label. `labels` match only a whole label, because they also occur
 * in the names of products: "Rib Tips", "Summer Roll", "Imported Beer". A keyword of five or more
 * letters also matches with a misread letter, so "points" as a phrase would match "Pints".
 */
export type Keywords = { phrases: string[]; labels: string[] };

function defineKeywords(phrases: string, labels = ''): Keywords {
  return { phrases: splitList(phrases), labels: splitList(labels) };
}

/** Splits `list` at commas and removes all whitespace, because OCR often omits spaces. */
function splitList(list: string): string[] {
  return list.replace(/\s/g, '').split(',').filter(Boolean);
}

export const KEYWORDS = {
  total: defineKeywords(
    `total, amount due, amt due, balance due, bal due, amount payable, amount incl,
     amount to pay, balance to pay, please pay, pay this amount, bill amount, nett, gesamt,
     gesamtbetrag, gesamtsumme, endsumme, endbetrag, rechnungsbetrag, zahlbetrag, summe inkl,
     zu zahlen, te betalen, a payer, montant du, bruttosumme, a pagar, da pagare, 合計, 合计, 总计`,
    `balance, due, to pay, ttl, tot, payable, summe, summe brutto, betrag, montant, solde,
     importe, importo`,
  ),
  subtotal: defineKeywords(
    `subtotal, subtot, subttl, sbtl, zwischensumme, nettosumme, summe netto, sous total,
     imponibile, base imponible, 小計, 小计`,
    'amount, net amount, net, netto, items, sub',
  ),
  tax: defineKeywords(
    `tax, taxes, sales tax, vat, gst, hst, pst, qst, sst, cgst, sgst, mwst, ust, steuer,
     mehrwertsteuer, btw, tva, tps, tvq, tvh, iva, impuesto, 税`,
    'tx, tx tl, tax ttl',
  ),
  tip: defineKeywords(
    `gratuity, grat, service charge, service chg, service fee, optional service,
     discretionary service, serv charge, svc, srv, surcharge, tip amount, tip added, trinkgeld,
     fooi, pourboire, propina, mancia`,
    'tip, tips, service, bedienung, servicio, servizio',
  ),
  rounding: defineKeywords(
    'rounding, round adj, round off, rnd, adj, rundung, afronding, arrondi, redondeo, arrotondamento',
    'round, adjustment',
  ),
  discount: defineKeywords(
    `discount, coupon, promo, promotion, voucher, rabatt, nachlass, gutschein, korting, remise,
     rabais, descuento, dto, sconto`,
    'disc',
  ),
  tendered: defineKeywords(
    `cash, tender, tendered, paid, payment, received, accepted, card, credit, debit, visa,
     mastercard, master, maestro, amex, american express, discover, interac, eftpos,
     contactless, gegeben, geg, bargeld, barzahlung, ec, karte, girocard, kartenzahlung,
     contant, pin, pinnen, betaald, especes, comptant, carte, cb, efectivo, entregado, tarjeta,
     contanti, pagamento, pagato`,
    'pay, bar, zahlart bar',
  ),
  change: defineKeywords(
    'change due, cash change, your change, ruckgeld, zuruck, wechselgeld, wisselgeld, rendu, monnaie',
    'change, change amt, chng, cg, terug, cambio, vuelto, resto, 釣',
  ),
  /** Marks a sum that covers only part of the bill. */
  partialQualifier: defineKeywords(
    `ex, excl, excluding, excluded, exclusive, before, food, beverage, liquor, exkl, ohne,
     netto, ht`,
  ),
  /** Marks a tax that is included in the prices, or a sum that includes tax. */
  inclusionQualifier: defineKeywords(
    'inc, incl, included, including, inclusive, inkl, enthalten, inclus, dont, incluido',
  ),
  /** Marks the sum that is to be paid. */
  finalQualifier: defineKeywords('grand total, final total, due, to pay'),
  /** Labels of numbers that are not charged, such as item counts, savings and phone numbers. */
  metadata: defineKeywords(
    `total qty, total quantity, item count, items sold, you saved, have saved, total saved,
     total savings, your savings, total points, points balance, tel, fax, gespart, punkte,
     anzahl`,
    `total items, savings, phone, table, guest, guests, covers, check, order, ticket, receipt,
     receipt no, invoice, invoice no, no, date, time, tisch, datum, mesa, tavolo`,
  ),
  /** Headings of the suggested tips and of the tax table. */
  footerHeading: defineKeywords(
    `suggested, suggestion, recommended, tip guide, gratuity guide, your convenience, summary,
     analysis, breakdown, suggere, sugerida, suggerita`,
  ),
  columnHeading: defineKeywords(
    `item, code, qty, quantity, description, price, amount, menge, preis, aantal, prijs, qte, prix,
     cantidad, precio, descrizione, prezzo`,
  ),
  /** The heading of the item names, which may be on a row of its own. */
  nameHeading: defineKeywords('description, bezeichnung, omschrijving, designation, descrizione'),
  /** Text that a card terminal prints. */
  cardSlip: defineKeywords(
    `terminal, merchant, tid, mid, aid, auth, authorization, approved, approval, cardholder,
     customer copy, signature, contactless, card, credit, debit, visa, mastercard, maestro, amex,
     girocard, kundenbeleg, kartenzahlung, akkoord, carte bancaire, tarjeta, autorizacion`,
    'sale, purchase, tip',
  ),
};

/** Currency names and units of quantity, which `getWords` omits. */
export const UNIT_WORDS = splitList(
  `euro, euros, rm, rs, kr, kc, ft, tl, zl, lei, yen, won, x, ea, each, pc, pcs, pkt, ctn, unit, stk, stuck, kg, lb`,
);
