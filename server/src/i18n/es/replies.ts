export const replies = {
  preview:
    'Vista previa de su página. Los botones están desactivados y esta visita no se registra.',
  confirmations: {
    claim: {
      heading: 'Gracias',
      text: 'Le dijimos a {{lenderName}} que pagaste. No habrá recordatorios sobre ello mientras lo confirma.',
    },
    'withdraw-claim': {
      heading: 'Aviso retirado',
      text: '{{lenderName}} ya no tiene que confirmar ese pago.',
    },
    promise: {
      heading: 'Fecha enviada',
      text: 'Le dijimos a {{lenderName}} que pagarás a más tardar el {{promisedDate}}.',
    },
    dispute: {
      heading: 'Aviso enviado',
      text: '{{lenderName}} ya puede leerlo y corregir o anular esta solicitud.',
    },
    acknowledge: {
      heading: 'Gracias',
      text: '{{lenderName}} ya puede ver que estás de acuerdo.',
    },
    'stop-reminders': {
      heading: 'Has desactivado los recordatorios',
      text: 'Esta página sigue funcionando y lo que debes no cambia.',
    },
  },
  answers: {
    not_received: {
      heading: 'Aún no ha llegado',
      text: '{{lenderName}} no ha recibido el pago que indicaste. Comprueba si se realizó.',
    },
    already_recorded: {
      heading: 'Tu pago ya está contado',
      text: '{{lenderName}} ya lo había registrado, así que está descontado abajo.',
    },
    dispute: {
      heading: 'Tu aviso fue revisado',
      text: '{{lenderName}} revisó el problema que indicaste.',
    },
  },
  refusalHeading: 'No se envió',
  refusals: {
    amount_changed:
      'El importe cambió desde que esta página mostraba {{shownAmount}}. Revisa las nuevas cifras y, si tu respuesta sigue valiendo, envíala de nuevo.',
    dispute_changed:
      'Después de que abrieras esta página se indicó o se respondió un problema. Léelo abajo y, si tu aviso sigue valiendo, envíalo de nuevo.',
    page_changed: 'Algo cambió desde que abriste esta página. Revísala e inténtalo de nuevo.',
    claim_waiting:
      'Ya indicaste un pago y {{lenderName}} aún no ha respondido. Para cambiarlo, retíralo primero.',
    claim_answered: '{{lenderName}} ya respondió a ese aviso, así que no se puede retirar.',
    not_started: 'Esta solicitud aún no ha empezado.',
    closed:
      'Esto ya se cerró y no admite más respuestas. Si queda algo por decir, habla directamente con {{lenderName}}.',
    limit_reached:
      'Alcanzaste el límite de hoy para este tipo de respuesta. Inténtalo mañana o habla directamente con {{lenderName}}.',
  },
  unsentText: 'Lo que escribiste no se envió. Puedes copiarlo aquí:',
  limit: 'Hoy ya enviaste varias respuestas así. Mañana podrás enviar otra.',
  waitingClaim: {
    heading: 'Indicaste que pagaste {{claimedAmount}}',
    excess: 'Son {{excessAmount}} más de lo que se debe ahora.',
    text: '¿Fue un error? Puedes retirarlo hasta que {{lenderName}} responda.',
    submit: 'Retirar aviso',
  },
  acknowledge: {
    text: '¿Es correcto el importe inicial de {{totalAmount}}? Puedes decírselo a {{lenderName}} para que quede constancia.',
    planText:
      '¿Son correctos el total de {{totalAmount}} y sus cuotas? Puedes decírselo a {{lenderName}} para que quede constancia.',
    submit: 'Sí, es correcto',
    done: 'Confirmaste que es correcto',
  },
  reminders: {
    states: {
      on: 'Recordatorios activados',
      paused: 'Recordatorios en pausa',
      stopped: 'Recordatorios desactivados',
      none: 'Dueleaf no envía recordatorios sobre esto',
    },
    stop: 'Puedes desactivar los recordatorios que enviamos de parte de {{lenderName}}, que verá que lo hiciste. Lo que debes no cambia.',
    restart:
      'Para reactivarlos necesitas el enlace al final de un recordatorio que hayas recibido.',
  },
};
