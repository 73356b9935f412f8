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
  alertEmail: {
    subject: '{{alertCount}} asuntos requieren tu atención en Dueleaf',
    heading: 'Requiere tu atención',
    instruction: 'Abre Dueleaf en tu teléfono para ver los detalles y responder.',
    remainder: 'Y {{alertCount}} más en la app.',
    footer:
      'Recibes este correo cuando un aviso no llega a tu teléfono. Puedes desactivarlo en los Ajustes de Dueleaf.',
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
    providerFailureBody:
      'Un problema nuestro impidió enviar el mensaje sobre «{{title}}». Lo intentaremos de nuevo a las 9 de la mañana.',
    notice_failed: {
      title: 'Falló un aviso de pago a {{debtorName}}',
      body: 'Intentamos enviar dos veces el aviso de «{{title}}». Revisa su {{addressType}}.',
    },
    reminder_failed: {
      title: 'No se pudo enviar un recordatorio a {{debtorName}}',
      body: 'Intentamos enviar dos veces el recordatorio de «{{title}}». Revisa su {{addressType}}.',
    },
  },
};
