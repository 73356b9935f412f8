import { expect, it } from 'vitest';

import { previewFile, readImportSample } from '../../../../test/importPreviews';

const SAMPLE = readImportSample('splitwise.csv');
const ANSWERS = { lenderName: 'Lena Fischer' };

it("asks which column is the lender's", async () => {
  expect((await previewFile(SAMPLE)).questions).toEqual([
    { field: 'lenderName', options: ['Lena Fischer', 'José Muñoz', 'Sam Carter'] },
  ]);
});

it.each([
  ['as exported', SAMPLE],
  ['with an exponent', SAMPLE.replace('1200.00', '1.2E+03')],
  ['with a note', `Note: does not include group expenses\n\n${SAMPLE}`],
  [
    'in Spanish',
    SAMPLE.replace(
      'Date,Description,Category,Cost,Currency',
      'Fecha,Descripción,Categoría,Coste,Moneda',
    ),
  ],
  ['with decimal commas', SAMPLE.replaceAll(',', ';').replaceAll('.', ',')],
])('gives one debt per member and currency %s', async (_description, content) => {
  expect(await previewFile(content, ANSWERS)).toMatchObject({
    rows: [
      { debtorName: 'José Muñoz', amountMinor: 53960, currency: 'EUR' },
      { debtorName: 'Sam Carter', amountMinor: 53020, currency: 'EUR' },
      { debtorName: 'José Muñoz', amountMinor: 333, currency: 'JPY' },
      { debtorName: 'Sam Carter', amountMinor: 333, currency: 'JPY' },
    ],
    problems: [],
    warnings: [],
    isProposal: false,
  });
});

it('proposes proportional shares for several creditors and debtors', async () => {
  const content =
    'Date,Description,Category,Cost,Currency,Lena,Ana,Ben,Cem\n2027-01-15,Trip,General,200,EUR,60,40,-75,-25';

  expect(await previewFile(content, { lenderName: 'Lena' })).toMatchObject({
    rows: [
      { debtorName: 'Ben', amountMinor: 4500 },
      { debtorName: 'Cem', amountMinor: 1500 },
    ],
    netBalances: [
      { name: 'Lena', amountMinor: 6000 },
      { name: 'Ana', amountMinor: 4000 },
      { name: 'Ben', amountMinor: -7500 },
      { name: 'Cem', amountMinor: -2500 },
    ],
    isProposal: true,
  });
});

it('gives no debt to a lender who owes money', async () => {
  const { rows, problems } = await previewFile(SAMPLE, { lenderName: 'Sam Carter' });

  expect(rows).toEqual([]);
  expect(problems[0]).toMatchObject({ code: 'member_owes_nothing', value: 'Lena Fischer' });
});

it('reports a total that differs from the expenses', async () => {
  const { warnings } = await previewFile(SAMPLE.replace('1069.80', '1000.00'), ANSWERS);

  expect(warnings).toMatchObject([{ rowNumber: 9, code: 'total_mismatch' }]);
});

it('leaves out an expense that does not sum to zero', async () => {
  const { problems } = await previewFile(SAMPLE.replace('1200.00', '1300.00'), ANSWERS);

  expect(problems[0]).toMatchObject({ rowNumber: 3, code: 'unbalanced_expense', value: 'Cabin' });
});

it('does not take the categories of a rearranged export for debtors', async () => {
  const content =
    'Lena,Ana,Currency,Cost,Category,Description,Date\n5,-5,EUR,10,Hotel,Cabin,2027-01-15';

  expect((await previewFile(content)).questions).toEqual([
    { field: 'columns', options: ['debtorName'] },
  ]);
});
