export const statement = {
  title: 'Statement',
  debtCount_one: '{{count}} open item',
  debtCount_other: '{{count}} open items',
  due: 'Due {{date}}',
  installmentDue: 'Instalment due {{date}}',
  remainder: '{{outstandingAmount}} of {{totalAmount}} left',
  empty: {
    heading: 'Nothing to pay',
    text: 'This statement from {{lenderName}} has no open items.',
  },
} as const;
