import { expect, it } from 'vitest';

import { previewFile } from '../../../../test/importPreviews';

it.each([
  [
    'Nombre;Concepto;Importe;Fecha de vencimiento\nAna;Cena;5;2027-04-01',
    ['debtorName', 'title', 'amount', 'dueDate'],
  ],
  [
    'Fällig am;Betrag in €;E-Mail;Schüler\n2027-04-01;5;;Ana',
    ['dueDate', 'amount', 'email', 'debtorName'],
  ],
  [
    'Customer ID,Name of child,Hours,Amount owed\n17,Ana,2,50',
    [null, 'debtorName', null, 'amount'],
  ],
  ['Name,Amount,Birthday,Instrument\nAna,5,2012-05-06,Piano', ['debtorName', 'amount', null, null]],
  ['Name,Due\nAna,5', ['debtorName', 'outstanding']],
  ['Nom;Montant;Courriel\nAna;5;ana@example.com', ['debtorName', 'amount', 'email']],
  ['1\tBob\t€5\t0170 1234567\n2\tAna\t€7\t', [null, 'debtorName', 'amount', 'phone']],
  ['Ana\tTaxi\t5\t2027-01-15', ['debtorName', 'title', 'amount', 'loanDate']],
  ['Ana\t5\t2027-04-15', ['debtorName', 'amount', 'dueDate']],
  ['Ana\t5\topen\nBen\t7\tpaid', ['debtorName', 'amount', 'status']],
])('recognizes the columns of %j', async (content, expectedFields) => {
  const { columns } = await previewFile(content);

  expect(columns.map(({ field }) => field)).toEqual(expectedFields);
});

it('describes each column with its first values', async () => {
  expect((await previewFile('Name,Amount\nAna,5\nBen,\nCem,7\nDan,8')).columns).toEqual([
    { header: 'Name', samples: ['Ana', 'Ben', 'Cem'], field: 'debtorName' },
    { header: 'Amount', samples: ['5', '7', '8'], field: 'amount' },
  ]);
});

it('asks which of two number columns is the amount', async () => {
  expect(await previewFile('Ana\t3\t75\nBen\t2\t50')).toMatchObject({
    questions: [{ field: 'columns', options: ['amount'] }],
    rows: [],
  });
});

it('reads the columns as the lender assigned them', async () => {
  const { rows } = await previewFile('Ana\t3\t75', { columns: ['debtorName', null, 'amount'] });

  expect(rows).toMatchObject([{ debtorName: 'Ana', amountMinor: 7500 }]);
});

it.each(['First name,Last name,Amount', 'Nombre,Apellidos,Importe', 'Vorname,Name,Betrag'])(
  'joins the names under %s',
  async (header) => {
    expect((await previewFile(`${header}\nAna,Ruiz,5`)).rows).toMatchObject([
      { debtorName: 'Ana Ruiz' },
    ]);
  },
);

it('does not take a name or a title for the label of a total row', async () => {
  const { rows } = await previewFile('Name,Title,Amount\nTotal Fitness,Rent,5\nAna,Total,7');

  expect(rows.map(({ debtorName }) => debtorName)).toEqual(['Total Fitness', 'Ana']);
});

it.each([
  'Ana Total',
  'Total Ana',
  'Ana Ergebnis',
  'Gesamtergebnis',
  'Total (2 rows)',
  'Summe 2027',
])('ignores the total row "%s"', async (label) => {
  const { rows } = await previewFile(`Name,Amount\nAna,5\nAna,7\n${label},12`);

  expect(rows.map(({ amountMinor }) => amountMinor)).toEqual([500, 700]);
});
