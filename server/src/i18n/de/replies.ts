export const replies = {
  preview: 'Vorschau der Seite. Die Schaltflächen sind aus, und dieser Aufruf wird nicht gezählt.',
  confirmations: {
    claim: {
      heading: 'Danke',
      text: 'Wir haben {{lenderName}} mitgeteilt, dass du bezahlt hast. Bis zur Antwort ruhen die Erinnerungen dazu.',
    },
    'withdraw-claim': {
      heading: 'Meldung zurückgezogen',
      text: '{{lenderName}} muss diese Zahlung nicht mehr bestätigen.',
    },
    promise: {
      heading: 'Datum gesendet',
      text: 'Wir haben {{lenderName}} mitgeteilt, dass du bis zum {{promisedDate}} zahlst.',
    },
    dispute: {
      heading: 'Meldung gesendet',
      text: '{{lenderName}} kann sie jetzt lesen und diese Anfrage korrigieren oder stornieren.',
    },
    acknowledge: {
      heading: 'Danke',
      text: '{{lenderName}} sieht jetzt, dass die Angaben für dich stimmen.',
    },
    'stop-reminders': {
      heading: 'Erinnerungen abbestellt',
      text: 'Diese Seite funktioniert weiter, und der offene Betrag bleibt bestehen.',
    },
  },
  answers: {
    not_received: {
      heading: 'Noch nicht angekommen',
      text: '{{lenderName}} hat deine gemeldete Zahlung nicht erhalten. Bitte prüfe, ob sie ausgeführt wurde.',
    },
    already_recorded: {
      heading: 'Deine Zahlung ist berücksichtigt',
      text: '{{lenderName}} hatte sie schon eingetragen. Sie ist unten bereits abgezogen.',
    },
    dispute: {
      heading: 'Deine Meldung wurde geprüft',
      text: '{{lenderName}} hat sich dein gemeldetes Problem angesehen.',
    },
  },
  refusalHeading: 'Nicht gesendet',
  refusals: {
    amount_changed:
      'Der Betrag hat sich geändert, seit diese Seite {{shownAmount}} zeigte. Bitte prüfe die neuen Zahlen und sende deine Antwort noch einmal, wenn sie weiter gilt.',
    dispute_changed:
      'Seit du diese Seite geöffnet hast, wurde ein Problem gemeldet oder beantwortet. Bitte lies es unten und sende deine Meldung noch einmal, wenn sie weiter gilt.',
    page_changed:
      'Seit du diese Seite geöffnet hast, hat sich etwas geändert. Bitte prüfe sie und versuche es noch einmal.',
    claim_waiting:
      'Du hast schon eine Zahlung gemeldet, und {{lenderName}} hat noch nicht geantwortet. Um sie zu ändern, ziehe sie zuerst zurück.',
    claim_answered:
      '{{lenderName}} hat diese Meldung schon beantwortet. Sie lässt sich nicht mehr zurückziehen.',
    not_started: 'Diese Anfrage gilt noch nicht.',
    closed:
      'Das ist inzwischen abgeschlossen, Antworten sind nicht mehr möglich. Wenn noch etwas zu klären ist, wende dich direkt an {{lenderName}}.',
    limit_reached:
      'Du hast das heutige Limit für solche Antworten erreicht. Versuche es morgen wieder oder wende dich direkt an {{lenderName}}.',
  },
  unsentText: 'Deine Eingabe wurde nicht gesendet. Hier kannst du sie kopieren:',
  limit: 'Du hast heute schon mehrere solche Antworten gesendet. Morgen geht es wieder.',
  waitingClaim: {
    heading: 'Du hast {{claimedAmount}} als bezahlt gemeldet',
    excess: 'Das sind {{excessAmount}} mehr, als jetzt offen ist.',
    text: 'War es ein Versehen? Du kannst die Meldung zurückziehen, bis {{lenderName}} antwortet.',
    submit: 'Meldung zurückziehen',
  },
  acknowledge: {
    text: 'Stimmt der ursprüngliche Betrag von {{totalAmount}}? Du kannst das für {{lenderName}} und dich festhalten.',
    planText:
      'Stimmen der Gesamtbetrag von {{totalAmount}} und die Raten? Du kannst das für {{lenderName}} und dich festhalten.',
    submit: 'Ja, das stimmt',
    done: 'Du hast die Angaben bestätigt',
  },
  reminders: {
    states: {
      on: 'Erinnerungen sind an',
      paused: 'Erinnerungen sind pausiert',
      stopped: 'Erinnerungen sind aus',
      none: 'Dueleaf sendet dazu keine Erinnerungen',
    },
    stop: 'Du kannst unsere Erinnerungen abbestellen. {{lenderName}} sieht das, und der offene Betrag bleibt bestehen.',
    restart:
      'Zum Wiedereinschalten brauchst du den Link am Ende einer Erinnerung, die du bekommen hast.',
  },
};
