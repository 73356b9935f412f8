export const articles = {
  privacy: {
    title: 'Privacidad',
    introduction:
      'Dueleaf guarda lo necesario para llevar la cuenta de las deudas y enviar recordatorios. No muestra anuncios, no usa analíticas ni vende datos.',
    sections: {
      account: {
        heading: 'Tu cuenta',
        text: 'Tu nombre, correo electrónico, plan y ajustes, incluidos la zona horaria y el idioma. Tu contraseña solo se guarda como hash. Si inicias sesión con Google o Facebook, guardamos el identificador que nos dan.',
      },
      records: {
        heading: 'Lo que registras',
        text: 'Tus deudas con sus notas, planes de cuotas, pagos, archivos y recibos, tus mensajes a los deudores y un historial con el valor anterior y el nuevo de cada cambio. También las formas de pago que añades y el nombre, correo y teléfono de cada deudor. Solo salen de tu teléfono los contactos que eliges. Los recibos se leen en nuestro propio servidor.',
      },
      debtors: {
        heading: 'Si recibes un recordatorio o un enlace',
        text: 'Quien te prestó el dinero nos dio tu nombre y quizá tus datos de contacto. Guardamos cuándo se abrió un enlace, qué respondes, confirmas o retiras y si desactivaste los recordatorios. Esa persona puede verlo e imprimirlo como registro para mostrarlo a otros. Cualquiera que tenga el enlace de una deuda puede ver esa deuda, sus pagos y lo que se ha dicho. Con el enlace de un estado de cuenta se ve lo mismo de todas las deudas que incluye. Nuestras páginas no usan cookies y nuestros correos no llevan imágenes de seguimiento.',
      },
      optOut: {
        heading: 'Desactivar los recordatorios',
        text: 'Cada recordatorio incluye un enlace para desactivarlos. Para recordar tu decisión, guardamos un hash de tu correo o teléfono mientras esa persona tenga una cuenta.',
      },
      sharing: {
        heading: 'Quién más trata los datos',
        text: 'Los mensajes pasan por los operadores de correo y SMS que los entregan. Los registros de nuestro servidor contienen la dirección IP y la hora de cada solicitud.',
      },
      deletion: {
        heading: 'Eliminar datos',
        text: 'Al eliminar una deuda se borran su historial y sus archivos. Al eliminar un deudor se borran su correo y su teléfono. Al eliminar tu cuenta se borra todo lo que contiene.',
      },
    },
  },
  deleteAccount: {
    title: 'Eliminar tu cuenta',
    introduction: 'Puedes eliminar tu cuenta de Dueleaf cuando quieras. No se puede deshacer.',
    sections: {
      steps: {
        heading: 'En la app',
        text: 'Abre Ajustes, elige «Eliminar cuenta» al final y confirma.',
      },
      lostAccess: {
        heading: '¿Perdiste el teléfono o la contraseña?',
        text: 'Instala Dueleaf en cualquier teléfono e inicia sesión allí. Puedes restablecer la contraseña desde la pantalla de inicio de sesión.',
      },
      erased: {
        heading: 'Qué se borra',
        text: 'Tu perfil, deudores, deudas, pagos, archivos, recibos e historial. Los recordatorios se detienen de inmediato y los enlaces de tus deudores dejan de funcionar.',
      },
      kept: {
        heading: 'Qué se conserva',
        text: 'Los mensajes ya entregados quedan en manos de sus destinatarios. Los registros del servidor y las copias de seguridad se conservan hasta que se reemplazan.',
      },
    },
  },
};
