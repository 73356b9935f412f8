export const messages = {
  addressTypes: { email: 'E-Mail-Adresse', sms: 'Telefonnummer' },
  debt: { dueOn: 'Fällig am {{dueDate}}', wasDueOn: 'War am {{dueDate}} fällig' },
  email: {
    greeting: 'Hallo {{debtorName}},',
    first: {
      subject: '{{lenderName}} bittet dich um eine Zahlung für „{{title}}“',
      introduction:
        '{{lenderName}} hat notiert, was noch offen ist, damit ihr beide den Überblick behaltet.',
    },
    upcoming: {
      subject: 'Eine Erinnerung von {{lenderName}} an „{{title}}“',
      introduction: '{{lenderName}} möchte dich freundlich an diese anstehende Zahlung erinnern.',
    },
    overdue: {
      subject: 'Deine Zahlung an {{lenderName}} für „{{title}}“ ist überfällig',
      introduction:
        'der Termin für diese Zahlung an {{lenderName}} ist verstrichen. Bitte zahle, sobald du kannst.',
    },
    digest: {
      subject: 'Eine Erinnerung von {{lenderName}} an {{debtCount}} Zahlungen',
      introduction: '{{lenderName}} möchte dich freundlich an diese Zahlungen erinnern.',
    },
    viewDetails: 'Details ansehen',
    alreadyPaid:
      'Schon bezahlt? Öffne die Details und gib {{lenderName}} Bescheid. Du brauchst kein Konto.',
    sentBy:
      'Von Dueleaf für {{lenderName}} gesendet. Bei Fragen wende dich bitte direkt an diese Person.',
    sentByWithReply:
      'Von Dueleaf gesendet. Wenn du auf diese E-Mail antwortest, erreichst du {{lenderName}}.',
    unsubscribe: 'Diese Erinnerungen abbestellen',
  },
  codeEmail: {
    verify_email: {
      subject: 'Bestätige deine E-Mail-Adresse für Dueleaf',
      instruction: 'Gib diesen Code in der App ein, um zu bestätigen, dass die Adresse dir gehört.',
    },
    reset_password: {
      subject: 'Setze dein Dueleaf-Passwort zurück',
      instruction: 'Gib diesen Code in der App ein, um ein neues Passwort zu wählen.',
    },
    validity: 'Er gilt {{minuteCount}} Minuten. Gib ihn an niemanden weiter.',
    footer: 'Wenn du diesen Code nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  sms: {
    first:
      '{{lenderName}} bittet dich um {{amount}} für "{{title}}", fällig am {{dueDate}}. Details bei Dueleaf: {{debtUrl}}',
    upcoming:
      'Erinnerung von {{lenderName}}: {{amount}} für "{{title}}", fällig am {{dueDate}}. Details: {{debtUrl}}',
    overdue:
      'Von {{lenderName}}: {{amount}} für "{{title}}", fällig seit {{dueDate}}. Bitte zahle bald: {{debtUrl}}',
    digestHeading: 'Erinnerung von {{lenderName}}:',
    digest: '{{amount}} für "{{title}}", fällig am {{dueDate}}: {{debtUrl}}',
    optOut: 'Abmelden: {{unsubscribeUrl}}',
  },
  push: {
    viewed: {
      title: '{{debtorName}} hat eine Forderung angesehen',
      body: '{{amount}} für „{{title}}“',
    },
    claimed_paid: {
      title: '{{debtorName}} meldet eine Zahlung',
      body: 'Prüfe, ob du {{amount}} für „{{title}}“ erhalten hast, und bestätige es dann.',
    },
    claim_unanswered: {
      title: '{{debtorName}} wartet auf deine Antwort',
      body: 'Hast du {{amount}} für „{{title}}“ erhalten? Bestätige es oder lehne es ab.',
    },
    promised: {
      title: '{{debtorName}} will bis zum {{promisedDate}} zahlen',
      body: '{{amount}} für „{{title}}“',
    },
    disputed: {
      title: '{{debtorName}} meldet ein Problem',
      body: 'Lies die Nachricht zu „{{title}}“.',
    },
    reminder_failed: {
      title: 'Eine Erinnerung an {{debtorName}} ist fehlgeschlagen',
      body: 'Wir haben zweimal versucht, die Erinnerung an „{{title}}“ zu senden. Prüfe die {{addressType}}.',
    },
  },
};
