import type { MessageTexts } from './en';

export const es: MessageTexts = {
  delay: {
    one: '1 día de retraso',
    other: '{{dayCount}} días de retraso',
  },
  email: {
    greeting: 'Hola, {{debtorName}}:',
    friendly: {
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
    },
    firm: {
      first: {
        subject: 'Solicitud de pago de {{lenderName}} por «{{title}}»',
        introduction: '{{lenderName}} te pide que pagues este importe dentro del plazo.',
      },
      upcoming: {
        subject: 'Tu pago a {{lenderName}} por «{{title}}» está por vencer',
        introduction: 'Por favor, asegúrate de que {{lenderName}} reciba este pago a tiempo.',
      },
      overdue: {
        subject: 'Vencido: tu pago a {{lenderName}} por «{{title}}»',
        introduction:
          'Este pago a {{lenderName}} está vencido. Por favor, hazlo hoy o indica cuándo lo harás.',
      },
      digest: {
        subject: 'Tienes {{debtCount}} pagos pendientes con {{lenderName}}',
        introduction:
          'Estos pagos a {{lenderName}} siguen pendientes. Por favor, hazlos o indica cuándo los harás.',
      },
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
    wasDueOn: 'Venció el {{dueDate}} ({{delay}})',
    schedule:
      'Cuotas de {{installment}} {{cadence}}, la última el {{lastDueDate}}. Quedan {{outstanding}} en total.',
    cadences: {
      weekly: 'cada semana',
      biweekly: 'cada dos semanas',
      monthly: 'cada mes',
    },
    total: 'Total a pagar',
    viewStatement: 'Ver todo en una página',
    quote: '{{lenderName}} escribe: «{{message}}»',
    answers: {
      not_received:
        '{{lenderName}} no ha recibido el pago que indicaste por «{{title}}». ¿Podrías comprobar que se realizó?',
      already_recorded:
        '{{lenderName}} ya había contado el pago que indicaste por «{{title}}». Abajo verás lo que queda.',
      dispute: '{{lenderName}} respondió al problema que señalaste sobre «{{title}}».',
    },
    paymentMethods: {
      bank_transfer: 'Transferencia bancaria',
      paypal: 'PayPal',
      venmo: 'Venmo',
      cash_app: 'Cash App',
      revolut: 'Revolut',
      upi: 'UPI',
      other: 'Otro',
    },
  },
  notice: {
    received: {
      subject: '{{lenderName}} recibió tu pago por {{topic}}',
      introduction: '{{lenderName}} registró tu pago. Así queda la cuenta.',
    },
    reduced: {
      subject: '{{lenderName}} redujo lo que debes por {{topic}}',
      introduction: '{{lenderName}} redujo lo que le debes. Así queda la cuenta.',
    },
    paid: {
      subject: 'Gracias: saldaste {{topic}} con {{lenderName}}',
      introduction: '¡Gracias! {{lenderName}} registró tu último pago, así que esto queda saldado.',
    },
    forgiven: {
      subject: '{{lenderName}} te perdonó lo que quedaba de {{topic}}',
      introduction: '{{lenderName}} te perdonó lo que quedaba, así que ya no tienes que pagarlo.',
    },
    oneDebt: '«{{title}}»',
    severalDebts: '«{{title}}» y {{otherCount}} más',
    kinds: {
      money: 'Pago de {{amount}} recibido el {{date}}',
      offset: 'Importe de {{amount}} compensado el {{date}} por algo que pagaste tú',
      write_off: 'Importe de {{amount}} perdonado el {{date}}',
    },
    left: 'Pendiente: {{amount}}',
    nothingLeft: 'No queda nada por pagar',
    nextInstallment: 'Próxima cuota: {{amount}}, con vencimiento el {{date}}',
  },
  sms: {
    friendly: {
      first:
        '{{lenderName}} te pide {{amount}} por "{{title}}". Vence el {{dueDate}}. Detalles en Dueleaf: {{debtUrl}}',
      upcoming:
        'Recordatorio de {{lenderName}}: {{amount}} por "{{title}}" vence el {{dueDate}}. Detalles: {{debtUrl}}',
      overdue:
        'De {{lenderName}}: {{amount}} por "{{title}}", vencido el {{dueDate}} ({{delay}}). Paga cuando puedas, por favor: {{debtUrl}}',
      digest: 'Recordatorio de {{lenderName}}, {{total}} en total:',
    },
    firm: {
      first:
        '{{lenderName}} te pide pagar {{amount}} por "{{title}}" hasta el {{dueDate}}. Detalles en Dueleaf: {{debtUrl}}',
      upcoming:
        'De {{lenderName}}: por favor, paga {{amount}} por "{{title}}" hasta el {{dueDate}}. Detalles: {{debtUrl}}',
      overdue:
        'De {{lenderName}}: {{amount}} por "{{title}}", vencido el {{dueDate}} ({{delay}}). Paga hoy, por favor: {{debtUrl}}',
      digest: '{{lenderName}} te pide pagar {{total}} en total:',
    },
    upcomingLine: '{{amount}} por "{{title}}", para el {{dueDate}}: {{debtUrl}}',
    overdueLine: '{{amount}} por "{{title}}", {{delay}}: {{debtUrl}}',
    partAmount: '{{amount}} (de {{outstanding}} pendientes)',
    statement: 'Resumen: {{statementUrl}}',
    optOut: 'Baja: {{unsubscribeUrl}}',
  },
};
