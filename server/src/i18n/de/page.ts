import { getMessageTexts } from '@dueleaf/domain';

export const page = {
  description: 'Eine private Seite von Dueleaf. Öffne sie, um die Details zu sehen.',
  assurance: 'Wir fragen nie nach Kartendaten oder Passwörtern.',
  about: 'Dueleaf hilft, verliehenes Geld im Blick zu behalten, und nimmt keine Zahlungen an.',
  debt: {
    title: 'Zahlungsdetails',
    headings: {
      scheduled: 'Anstehende Zahlung an {{lenderName}}',
      active: 'Du schuldest {{lenderName}}',
      claimed: 'Offen bei {{lenderName}}',
      paid: 'An {{lenderName}} gezahlt',
      cancelled: 'Von {{lenderName}} storniert',
      amountDue: 'Nächste Zahlung an {{lenderName}}',
      settled: 'Mit {{lenderName}} ausgeglichen',
    },
    statuses: {
      scheduled: 'Geplant',
      active: 'Offen',
      overdue: 'Überfällig',
      claimed: 'Gemeldet',
      paid: 'Bezahlt',
      cancelled: 'Storniert',
      partlyPaid: 'Teilweise bezahlt',
      partlySettled: 'Teilweise erledigt',
      settled: 'Erledigt',
    },
    notices: {
      scheduled: {
        heading: 'Noch nichts zu tun',
        text: 'Diese Anfrage gilt ab dem {{startDate}}.',
      },
      claimed: {
        heading: 'Danke',
        text: 'Wir haben {{lenderName}} mitgeteilt, dass du bezahlt hast. Bis zur Antwort ruhen die Erinnerungen.',
      },
      paid: {
        heading: 'Alles beglichen',
        text: '{{lenderName}} hat deine Zahlung bestätigt. Danke!',
      },
      cancelled: {
        heading: 'Nichts zu zahlen',
        text: 'Diese Anfrage wurde zurückgezogen. Du bekommst dazu keine Erinnerungen mehr.',
      },
      settled: {
        heading: 'Alles erledigt',
        text: 'Es ist nichts mehr zu zahlen.',
      },
    },
    dueDate: 'Fällig am',
    notes: 'Notiz von {{lenderName}}',
    loanDate: 'Geliehen am',
    repaid: 'Zurückgezahlt',
    repaidAmount: '{{paidAmount}} von {{totalAmount}}',
    promisedDate: 'Von dir zugesagt bis',
    disputeMessage: 'Dein gemeldetes Problem',
    arrears: 'Davon im Rückstand',
    remainder: 'Insgesamt noch offen',
    originalAmount: 'Ursprünglicher Betrag',
    offset: 'Verrechnet',
    forgiven: 'Erlassen',
  },
  pay: {
    heading: 'So kannst du zahlen',
    text: 'Sende {{amount}} direkt an {{lenderName}}.',
    link: 'Mit {{methodName}} zahlen',
    methods: getMessageTexts('de').email.paymentMethods,
    details: {
      accountHolder: 'Name',
      iban: 'IBAN',
      bic: 'BIC',
      reference: 'Verwendungszweck',
      handle: 'Konto',
      upiId: 'UPI-ID',
      instructions: 'Hinweis',
    },
    qrLabel: 'QR-Code für diese Zahlung',
    qrCaption: 'Oder mit deiner Banking-App scannen',
    remainderHeading: 'So zahlst du den Rest',
    copyHint: 'Halte eine Angabe gedrückt, um sie zu kopieren.',
  },
  claim: {
    heading: 'Schon bezahlt?',
    text: 'Gib {{lenderName}} Bescheid, dann enden die Erinnerungen.',
    amountLabel: 'Betrag (falls nicht {{amount}})',
    messageLabel: 'Nachricht (optional)',
    messagePlaceholder: 'Wie und wann hast du bezahlt?',
    submit: 'Ich habe bezahlt',
    text_waiting:
      'Du kannst jetzt bis zu {{outstandingAmount}} melden und einen Rest, sobald {{lenderName}} deine frühere Meldung beantwortet hat.',
  },
  promise: {
    heading: 'Ich brauche mehr Zeit',
    firstText:
      'Wir geben {{lenderName}} Bescheid und senden bis zu diesem Tag keine automatischen Erinnerungen.',
    laterText:
      'Wir geben {{lenderName}} Bescheid. Die Erinnerungen werden nicht noch einmal verschoben.',
    promisedDateLabel: 'Ich zahle bis zum',
    submit: 'Datum senden',
  },
  dispute: {
    heading: 'Etwas stimmt nicht',
    text: 'Nicht deine Schulden oder der falsche Betrag? Gib {{lenderName}} Bescheid.',
    messageLabel: 'Was ist das Problem?',
    submit: 'Meldung senden',
  },
  formErrors: {
    empty: 'Gib den Betrag als Zahl ein.',
    not_a_number: 'Gib den Betrag als Zahl ein.',
    not_positive: 'Gib einen Betrag über null ein.',
    ambiguous_separator: 'Das ist nicht eindeutig. Gib den Betrag ohne Tausendertrennzeichen ein.',
    too_many_decimals: 'Das sind zu viele Nachkommastellen für diese Währung.',
    currency_mismatch:
      'Du hast {{typedCurrency}} eingegeben, offen ist aber ein Betrag in {{currency}}. Gib ihn in {{currency}} ein.',
    too_large: 'Das ist mehr als der offene Betrag von {{outstandingAmount}}.',
    message_invalid: 'Bitte verwende normalen Text mit höchstens {{maxLength}} Zeichen.',
    message_missing: 'Bitte beschreibe, was nicht stimmt.',
    date_out_of_range: 'Wähle einen Tag von heute bis zum {{maxPromisedDate}}.',
    amount_missing:
      'Gib ein, was du bezahlt hast, oder melde {{amount}} mit der Schaltfläche unten.',
    too_large_waiting: 'Das ist mehr als die {{outstandingAmount}}, die du jetzt melden kannst.',
  },
  optOut: {
    title: 'Erinnerungen verwalten',
    subscribed: {
      heading: 'Erinnerungen von {{lenderName}} abbestellen?',
      text: 'Wir senden dann keine mehr an diese {{addressType}}, und {{lenderName}} sieht, dass du sie abbestellt hast. Der offene Betrag bleibt bestehen.',
    },
    optedOut: {
      heading: 'Erinnerungen sind abbestellt',
      text: 'Diese {{addressType}} bekommt keine Erinnerungen mehr von {{lenderName}}. Nur du kannst sie auf dieser Seite wieder einschalten.',
    },
    resubscribed: {
      heading: 'Erinnerungen sind wieder an',
      text: 'Diese {{addressType}} bekommt wieder Erinnerungen von {{lenderName}}.',
    },
    unsubscribe: 'Erinnerungen abbestellen',
    resubscribe: 'Wieder einschalten',
  },
  errors: {
    gone: {
      heading: 'Dieser Link ist nicht mehr verfügbar',
      text: 'Er wurde vielleicht entfernt oder ersetzt. Versuche den Link in deiner letzten Erinnerung oder frage die Person, die ihn gesendet hat.',
    },
    rate_limited: {
      heading: 'Zu viele Anfragen',
      text: 'Bitte warte eine Minute und versuche es dann noch einmal.',
    },
    payload_too_large: {
      heading: 'Die Nachricht ist zu lang',
      text: 'Bitte gehe zurück und kürze sie.',
    },
    unexpected: {
      heading: 'Etwas ist schiefgelaufen',
      text: 'Bitte gehe zurück und versuche es gleich noch einmal.',
    },
  },
};
