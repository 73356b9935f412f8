export const messages = {
  addressTypes: { email: 'E-Mail-Adresse', sms: 'Telefonnummer' },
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
    promise_missed: {
      title: '{{debtorName}} hat den zugesagten Termin verpasst',
      body: '{{amount}} für „{{title}}“ waren bis zum {{promisedDate}} zugesagt.',
    },
    opted_out: {
      title: '{{debtorName}} hat Erinnerungen abbestellt',
      body: 'An diese {{addressType}} gehen keine Erinnerungen mehr von dir.',
    },
    debt_due: {
      title: 'Die Zahlung von {{debtorName}} ist fällig',
      body: '{{amount}} für „{{title}}“. Du wolltest selbst daran erinnern.',
    },
    series_paused: {
      title: 'Eine wiederkehrende Forderung ist pausiert',
      body: '„{{title}}“ für {{debtorName}} wiederholt sich im kostenlosen Tarif nicht.',
    },
    statementClaimBody:
      'Prüfe, ob du {{amount}} für mehrere Forderungen erhalten hast, und bestätige es dann.',
    reminder_failed: {
      title: 'Eine Erinnerung an {{debtorName}} ist fehlgeschlagen',
      body: 'Wir haben zweimal versucht, die Erinnerung an „{{title}}“ zu senden. Prüfe die {{addressType}}.',
    },
  },
};
