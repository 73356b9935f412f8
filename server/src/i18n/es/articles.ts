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
        text: 'Tus deudas con sus notas, planes de cuotas, pagos, compensaciones, importes perdonados, cuentas divididas, archivos y recibos, tus mensajes a los deudores y un historial con el valor anterior y el nuevo de cada cambio. También las formas de pago que añades y el nombre, correo y teléfono de cada deudor.',
      },
      uploads: {
        heading: 'Contactos, recibos y listas importadas',
        text: 'Solo recibimos los contactos que eliges. Los recibos y las listas se leen en nuestro propio servidor. Un recibo escaneado que no uses se borra a los 30 días. No guardamos el archivo de una lista, solo las deudas y los deudores que decidas guardar de ella.',
      },
      phone: {
        heading: 'En tu teléfono',
        text: 'La app guarda una copia de tus registros, tus cambios sin enviar y los archivos que abres o exportas. Al cerrar sesión se borran de ese teléfono. Las notificaciones y el widget muestran nombres e importes, salvo que actives el bloqueo de la app.',
      },
      messages: {
        heading: 'Mensajes que enviamos',
        text: 'Los deudores reciben recordatorios por correo o SMS y, salvo que lo desmarques, un correo cuando registras un pago. En ellos aparecen tu nombre y las deudas en cuestión. Los correos también pueden incluir tus formas de pago y, una vez verificada, tu dirección de correo y tus propias palabras. Tú recibes por correo códigos y los avisos importantes que tu teléfono no haya descargado, que pueden incluir deudores, importes y respuestas. Puedes desactivar los avisos por correo en Ajustes.',
      },
      delivery: {
        heading: 'Entrega y avisos',
        text: 'Guardamos cuándo se envió cada recordatorio o aviso de pago, si falló y si se rechazó una dirección. En los SMS, esto incluye el informe de entrega del operador. También guardamos tus avisos para que tu teléfono pueda descargarlos.',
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
        text: 'Los mensajes pasan por los operadores de correo y SMS que los entregan. Las exportaciones, los PDF y los textos que compartes llegan a las apps y personas que eliges. El texto de una cuenta dividida muestra los nombres e importes de su grupo. Los registros de nuestro servidor contienen la dirección IP y la hora de cada solicitud.',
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
        text: 'Tu perfil, deudores, deudas, pagos, archivos, recibos, avisos e historial, junto con las respuestas y bajas de tus deudores y todos los informes de entrega. También se borra la copia del teléfono que estés usando. Los recordatorios se detienen de inmediato y los enlaces de tus deudores dejan de funcionar.',
      },
      kept: {
        heading: 'Qué se conserva',
        text: 'Los mensajes ya entregados quedan en manos de sus destinatarios, igual que las exportaciones y los PDF que hayas compartido. Otro teléfono conserva su copia de tus datos hasta que se abra Dueleaf en él con conexión, y los cambios sin enviar hasta que desinstales la app. Los registros del servidor y las copias de seguridad se conservan hasta que se reemplazan.',
      },
    },
  },
};
