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
  alertEmail: {
    subject: '{{alertCount}} Hinweise warten in Dueleaf auf dich',
    heading: 'Das wartet auf dich',
    instruction: 'Öffne Dueleaf auf deinem Handy, um die Details zu sehen und zu antworten.',
    remainder: 'Und {{alertCount}} mehr in der App.',
    footer:
      'Du bekommst diese E-Mail, wenn ein Hinweis dein Handy nicht erreicht hat. In den Einstellungen von Dueleaf kannst du sie abschalten.',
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
    providerFailureBody:
      'Wegen einer Störung bei uns konnten wir die Nachricht zu „{{title}}“ nicht senden. Wir versuchen es um 9 Uhr morgens wieder.',
    notice_failed: {
      title: 'Eine Zahlungsbestätigung an {{debtorName}} ist fehlgeschlagen',
      body: 'Wir haben zweimal versucht, die Bestätigung für „{{title}}“ zu senden. Prüfe die {{addressType}}.',
    },
    reminder_failed: {
      title: 'Eine Erinnerung an {{debtorName}} ist fehlgeschlagen',
      body: 'Wir haben zweimal versucht, die Erinnerung an „{{title}}“ zu senden. Prüfe die {{addressType}}.',
    },
  },
};
