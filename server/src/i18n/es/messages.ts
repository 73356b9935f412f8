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
    reminder_failed: {
      title: 'No se pudo enviar un recordatorio a {{debtorName}}',
      body: 'Intentamos enviar dos veces el recordatorio de «{{title}}». Revisa su {{addressType}}.',
    },
  },
};
