import type { MessageTexts } from './en';

export const es: MessageTexts = {
  email: {
    greeting: 'Hola, {{debtorName}}:',
    first: {
      subject: '{{lenderName}} te envió una solicitud de pago por «{{title}}»',
      introduction: '{{lenderName}} anotó lo que le debes, para que sea fácil llevar la cuenta.',
    },
    upcoming: {
      subject: 'Un recordatorio de {{lenderName}} sobre «{{title}}»',
      introduction: '{{lenderName}} te recuerda que se acerca la fecha de este pago.',
    },
    overdue: {
      subject: 'Tu pago a {{lenderName}} por «{{title}}» está vencido',
      introduction:
        'Ya pasó la fecha de este pago a {{lenderName}}. Por favor, hazlo cuando puedas.',
    },
    digest: {
      subject: 'Un recordatorio de {{lenderName}} sobre {{debtCount}} pagos',
      introduction: '{{lenderName}} te recuerda que tienes estos pagos pendientes.',
    },
    viewDetails: 'Ver detalles',
    alreadyPaid:
      '¿Ya pagaste? Abre los detalles y avisa a {{lenderName}}. No necesitas una cuenta.',
    sentBy:
      'Enviado por Dueleaf de parte de {{lenderName}}. Si tienes dudas, pregúntale directamente.',
    sentByWithReply:
      'Enviado por Dueleaf de parte de {{lenderName}}. Responde a este correo para escribirle.',
    unsubscribe: 'Dejar de recibir estos recordatorios',
    dueOn: 'Vence el {{dueDate}}',
    wasDueOn: 'Venció el {{dueDate}}',
  },
  // GSM-7 has no á, í, ó or ú, so these texts avoid words that need them.
  sms: {
    first:
      '{{lenderName}} te pide {{amount}} por "{{title}}". Vence el {{dueDate}}. Detalles en Dueleaf: {{debtUrl}}',
    upcoming:
      'Recordatorio de {{lenderName}}: {{amount}} por "{{title}}" vence el {{dueDate}}. Detalles: {{debtUrl}}',
    overdue:
      'De {{lenderName}}: {{amount}} por "{{title}}", vencido el {{dueDate}}. Paga cuando puedas, por favor: {{debtUrl}}',
    digestHeading: 'Recordatorio de {{lenderName}}:',
    digest: '{{amount}} por "{{title}}", para el {{dueDate}}: {{debtUrl}}',
    optOut: 'Baja: {{unsubscribeUrl}}',
  },
};
