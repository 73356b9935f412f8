export const statement = {
  title: 'Übersicht',
  debtCount_one: '{{count}} offener Posten',
  debtCount_other: '{{count}} offene Posten',
  due: 'Fällig am {{date}}',
  installmentDue: 'Rate fällig am {{date}}',
  remainder: 'Noch {{outstandingAmount}} von {{totalAmount}}',
  empty: {
    heading: 'Nichts zu zahlen',
    text: 'Diese Übersicht von {{lenderName}} enthält keine offenen Posten.',
  },
};
