/** Has an ambiguous date order, two currencies, an invalid email and two rows that are left out. */
const SAMPLE_CSV = `Piano lessons
Name,Email,Description,Amount,Due date,Status
Amara Okafor,amara@example.com,Four lessons,€140.00,02/03/2027,
Amara Okafor,amara@example.com,Sheet music,€18.50,02/03/2027,
Björn Lindqvist,bjorn@example.com,Two lessons,€70.00,05/03/2027,
Camille Roux,,Exam fee,£45.00,10/03/2027,
Hana Kobayashi,hana at example,Three lessons,€105.00,01/04/2027,
José Álvarez,jose@example.com,One lesson,€35.00,01/02/2027,Paid
Noor Haddad,noor@example.com,Recital,ask her,12/04/2027,
Zoe Whitfield,zoe@example.com,Six lessons,€210.00,12/04/2027,
`;

export function createSampleSpreadsheet(): File {
  return new File([SAMPLE_CSV], 'piano-lessons.csv', { type: 'text/csv' });
}

/** Resolves with `sample` or `own`, or with an empty string if the dialog is dismissed. */
export function requestSpreadsheetChoice(): Promise<string> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.innerHTML = `
    <form method="dialog">
      <button value="sample">Sample spreadsheet</button>
      <button value="own">Own file…</button>
    </form>`;
  dialog.showModal();

  return new Promise((resolve) =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    }),
  );
}
