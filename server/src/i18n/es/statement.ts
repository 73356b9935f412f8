export const statement = {
  title: 'Estado de cuenta',
  debtCount_one: '{{count}} concepto pendiente',
  debtCount_other: '{{count}} conceptos pendientes',
  due: 'Vencimiento: {{date}}',
  installmentDue: 'Cuota del {{date}}',
  remainder: 'Quedan {{outstandingAmount}} de {{totalAmount}}',
  empty: {
    heading: 'No hay nada que pagar',
    text: 'Este estado de cuenta de {{lenderName}} no tiene nada pendiente.',
  },
};
