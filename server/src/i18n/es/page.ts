import { getMessageTexts } from '@dueleaf/domain';

export const page = {
  description: 'Una página privada de Dueleaf. Ábrela para ver los detalles.',
  assurance: 'Nunca pedimos datos de tarjetas ni contraseñas.',
  about: 'Dueleaf ayuda a llevar la cuenta del dinero prestado. No recibe pagos.',
  debt: {
    title: 'Detalles del pago',
    headings: {
      scheduled: 'Próximo pago a {{lenderName}}',
      active: 'Le debes a {{lenderName}}',
      claimed: 'Deuda con {{lenderName}}',
      paid: 'Le pagaste a {{lenderName}}',
      cancelled: 'Anulado por {{lenderName}}',
      amountDue: 'Siguiente pago a {{lenderName}}',
      settled: 'Saldado con {{lenderName}}',
    },
    statuses: {
      scheduled: 'Próximo',
      active: 'Pendiente',
      overdue: 'Vencido',
      claimed: 'En espera',
      paid: 'Pagado',
      cancelled: 'Anulado',
      partlyPaid: 'Pagado en parte',
      partlySettled: 'Saldado en parte',
      settled: 'Saldado',
    },
    notices: {
      scheduled: {
        heading: 'Aún no hay nada que hacer',
        text: 'Esta solicitud empieza el {{startDate}}.',
      },
      claimed: {
        heading: 'Gracias',
        text: 'Le dijimos a {{lenderName}} que pagaste. No habrá recordatorios mientras lo confirma.',
      },
      paid: {
        heading: 'Todo saldado',
        text: '{{lenderName}} confirmó tu pago. ¡Gracias!',
      },
      cancelled: {
        heading: 'No hay nada que pagar',
        text: 'Esta solicitud se retiró. No recibirás más recordatorios sobre ella.',
      },
      settled: {
        heading: 'Todo saldado',
        text: 'No queda nada por pagar.',
      },
    },
    dueDate: 'Vencimiento',
    notes: 'Nota de {{lenderName}}',
    loanDate: 'Fecha del préstamo',
    repaid: 'Devuelto',
    repaidAmount: '{{paidAmount}} de {{totalAmount}}',
    promisedDate: 'Prometiste pagar a más tardar el',
    disputeMessage: 'El problema que indicaste',
    arrears: 'De ello, atrasado',
    remainder: 'Pendiente en total',
    originalAmount: 'Importe inicial',
    offset: 'Compensado',
    forgiven: 'Perdonado',
  },
  pay: {
    heading: 'Cómo pagar',
    text: 'Envía {{amount}} directamente a {{lenderName}}.',
    link: 'Pagar con {{methodName}}',
    methods: getMessageTexts('es').email.paymentMethods,
    details: {
      accountHolder: 'Titular',
      iban: 'IBAN',
      bic: 'BIC',
      reference: 'Concepto',
      handle: 'Cuenta',
      upiId: 'ID de UPI',
      instructions: 'Instrucciones',
    },
    qrLabel: 'Código QR de este pago',
    qrCaption: 'O escanéalo con la app de tu banco',
    remainderHeading: 'Cómo pagar el resto',
    copyHint: 'Mantén pulsado un dato para copiarlo.',
  },
  claim: {
    heading: '¿Ya pagaste?',
    text: 'Avisa a {{lenderName}} y se detendrán los recordatorios.',
    amountLabel: 'Importe (si no fue {{amount}})',
    messageLabel: 'Mensaje (opcional)',
    messagePlaceholder: '¿Cómo y cuándo pagaste?',
    submit: 'Ya pagué',
    text_waiting:
      'Ahora puedes indicar hasta {{outstandingAmount}}, y lo que falte cuando {{lenderName}} responda a tu aviso anterior.',
  },
  promise: {
    heading: 'Necesito más tiempo',
    firstText:
      'Avisaremos a {{lenderName}} y no enviaremos recordatorios automáticos hasta ese día.',
    laterText: 'Avisaremos a {{lenderName}}. Los recordatorios no se aplazarán de nuevo.',
    promisedDateLabel: 'Pagaré a más tardar el',
    submit: 'Enviar fecha',
  },
  dispute: {
    heading: 'Algo no está bien',
    text: '¿La deuda no es tuya o el importe no es correcto? Avisa a {{lenderName}}.',
    messageLabel: '¿Cuál es el problema?',
    submit: 'Enviar aviso',
  },
  formErrors: {
    empty: 'Escribe el importe con números.',
    not_a_number: 'Escribe el importe con números.',
    not_positive: 'Escribe un importe mayor que cero.',
    ambiguous_separator: 'Se puede leer de dos maneras. Escríbelo sin separador de miles.',
    too_many_decimals: 'Son demasiados decimales para esta moneda.',
    currency_mismatch:
      'Escribiste {{typedCurrency}}, pero la deuda es en {{currency}}. Escribe el importe en {{currency}}.',
    too_large: 'Es más de lo que debes: {{outstandingAmount}}.',
    message_invalid: 'Usa texto normal de hasta {{maxLength}} caracteres.',
    message_missing: 'Explica qué no está bien.',
    date_out_of_range: 'Elige un día entre hoy y el {{maxPromisedDate}}.',
    amount_missing: 'Escribe cuánto pagaste o pulsa el botón de abajo para indicar {{amount}}.',
    too_large_waiting: 'Es más de lo que puedes indicar ahora: {{outstandingAmount}}.',
  },
  optOut: {
    title: 'Ajustes de recordatorios',
    subscribed: {
      heading: '¿Desactivar los recordatorios de {{lenderName}}?',
      text: 'No enviaremos más a este {{addressType}}, y {{lenderName}} verá que los desactivaste. Lo que debes no cambia.',
    },
    optedOut: {
      heading: 'Recordatorios desactivados',
      text: 'Este {{addressType}} no recibirá más recordatorios de {{lenderName}}. Solo tú puedes reactivarlos, en esta página.',
    },
    resubscribed: {
      heading: 'Recordatorios reactivados',
      text: 'Este {{addressType}} volverá a recibir recordatorios de {{lenderName}}.',
    },
    unsubscribe: 'Desactivar recordatorios',
    resubscribe: 'Reactivar recordatorios',
  },
  errors: {
    gone: {
      heading: 'Este enlace ya no está disponible',
      text: 'Puede que se haya eliminado o reemplazado. Prueba el enlace de tu último recordatorio o pregunta a quien te lo envió.',
    },
    rate_limited: {
      heading: 'Demasiadas solicitudes',
      text: 'Espera un minuto y vuelve a intentarlo.',
    },
    payload_too_large: {
      heading: 'El mensaje es demasiado largo',
      text: 'Vuelve atrás y acórtalo.',
    },
    unexpected: {
      heading: 'Algo salió mal',
      text: 'Vuelve atrás e inténtalo de nuevo en un momento.',
    },
  },
};
