export const messages = {
  addressTypes: { email: 'correo electrónico', sms: 'número de teléfono' },
  codeEmail: {
    verify_email: {
      subject: 'Verifica tu correo en Dueleaf',
      instruction: 'Escribe este código en la app para confirmar que esta dirección es tuya.',
    },
    reset_password: {
      subject: 'Restablece tu contraseña de Dueleaf',
      instruction: 'Escribe este código en la app para elegir una contraseña nueva.',
    },
    validity: 'Es válido durante {{minuteCount}} minutos. No lo compartas con nadie.',
    footer: 'Si no pediste este código, puedes ignorar este correo.',
  },
  push: {
    viewed: { title: '{{debtorName}} vio una deuda', body: '{{amount}} por «{{title}}»' },
    claimed_paid: {
      title: '{{debtorName}} dice que ya pagó',
      body: 'Comprueba que recibiste {{amount}} por «{{title}}» y confírmalo.',
    },
    claim_unanswered: {
      title: '{{debtorName}} espera tu respuesta',
      body: '¿Recibiste {{amount}} por «{{title}}»? Confírmalo o recházalo.',
    },
    promised: {
      title: '{{debtorName}} prometió pagar a más tardar el {{promisedDate}}',
      body: '{{amount}} por «{{title}}»',
    },
    disputed: {
      title: '{{debtorName}} dice que algo no está bien',
      body: 'Lee su mensaje sobre «{{title}}».',
    },
    promise_missed: {
      title: '{{debtorName}} no pagó en la fecha prometida',
      body: 'Prometió {{amount}} por «{{title}}» para el {{promisedDate}}.',
    },
    opted_out: {
      title: '{{debtorName}} desactivó los recordatorios',
      body: 'Su {{addressType}} ya no recibirá tus recordatorios.',
    },
    debt_due: {
      title: 'Vence el pago de {{debtorName}}',
      body: '{{amount}} por «{{title}}». Elegiste recordárselo tú.',
    },
    series_paused: {
      title: 'Una deuda recurrente está en pausa',
      body: '«{{title}}» de {{debtorName}} no se repetirá con el plan gratuito.',
    },
    statementClaimBody: 'Comprueba que recibiste {{amount}} por varias deudas y confírmalo.',
    reminder_failed: {
      title: 'No se pudo enviar un recordatorio a {{debtorName}}',
      body: 'Intentamos enviar dos veces el recordatorio de «{{title}}». Revisa su {{addressType}}.',
    },
  },
};
