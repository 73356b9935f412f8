import type { MessageTexts } from './en';

export const de: MessageTexts = {
  delay: {
    one: '1 Tag überfällig',
    other: '{{dayCount}} Tage überfällig',
  },
  email: {
    greeting: 'Hallo {{debtorName}},',
    friendly: {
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
          '{{lenderName}} erinnert dich daran, dass der Termin für diese Zahlung verstrichen ist. Bitte zahle, sobald du kannst.',
      },
      digest: {
        subject: 'Eine Erinnerung von {{lenderName}} an {{debtCount}} Zahlungen',
        introduction: '{{lenderName}} möchte dich freundlich an diese Zahlungen erinnern.',
      },
    },
    firm: {
      first: {
        subject: 'Zahlungsaufforderung von {{lenderName}} für „{{title}}“',
        introduction: '{{lenderName}} bittet dich, den folgenden Betrag fristgerecht zu zahlen.',
      },
      upcoming: {
        subject: 'Deine Zahlung an {{lenderName}} für „{{title}}“ wird fällig',
        introduction:
          '{{lenderName}} bittet dich, dafür zu sorgen, dass diese Zahlung pünktlich ankommt.',
      },
      overdue: {
        subject: 'Überfällig: deine Zahlung an {{lenderName}} für „{{title}}“',
        introduction:
          '{{lenderName}} wartet auf diese überfällige Zahlung. Bitte zahle heute oder sag, wann du zahlst.',
      },
      digest: {
        subject: '{{debtCount}} Zahlungen an {{lenderName}} sind offen',
        introduction:
          '{{lenderName}} wartet noch auf diese Zahlungen. Bitte begleiche sie oder sag, wann du zahlst.',
      },
    },
    viewDetails: 'Details ansehen',
    alreadyPaid:
      'Schon bezahlt? Öffne die Details und gib {{lenderName}} Bescheid. Du brauchst kein Konto.',
    sentBy:
      'Von Dueleaf für {{lenderName}} gesendet. Bei Fragen wende dich bitte direkt an diese Person.',
    sentByWithReply:
      'Von Dueleaf gesendet. Wenn du auf diese E-Mail antwortest, erreichst du {{lenderName}}.',
    unsubscribe: 'Diese Erinnerungen abbestellen',
    dueOn: 'Fällig am {{dueDate}}',
    wasDueOn: 'War am {{dueDate}} fällig ({{delay}})',
    schedule:
      'Raten von {{installment}} {{cadence}}, die letzte am {{lastDueDate}}. Insgesamt sind noch {{outstanding}} offen.',
    cadences: {
      weekly: 'pro Woche',
      biweekly: 'alle zwei Wochen',
      monthly: 'pro Monat',
    },
    total: 'Insgesamt fällig',
    viewStatement: 'Alles auf einer Seite ansehen',
    quote: '{{lenderName}} schreibt: „{{message}}“',
    answers: {
      not_received:
        '{{lenderName}} hat die Zahlung, die du für „{{title}}“ gemeldet hast, nicht erhalten. Könntest du prüfen, ob sie ausgeführt wurde?',
      already_recorded:
        '{{lenderName}} hatte die Zahlung, die du für „{{title}}“ gemeldet hast, schon angerechnet. Unten steht, was noch offen ist.',
      dispute:
        '{{lenderName}} hat auf das Problem geantwortet, das du zu „{{title}}“ gemeldet hast.',
    },
    paymentMethods: {
      bank_transfer: 'Überweisung',
      paypal: 'PayPal',
      venmo: 'Venmo',
      cash_app: 'Cash App',
      revolut: 'Revolut',
      upi: 'UPI',
      other: 'Sonstiges',
    },
  },
  notice: {
    received: {
      subject: '{{lenderName}} hat deine Zahlung für {{topic}} erhalten',
      introduction: '{{lenderName}} hat deine Zahlung eingetragen. Hier ist der aktuelle Stand.',
    },
    reduced: {
      subject: '{{lenderName}} hat den offenen Betrag für {{topic}} verringert',
      introduction:
        '{{lenderName}} hat den offenen Betrag verringert. Hier ist der aktuelle Stand.',
    },
    paid: {
      subject: 'Danke: Du hast {{topic}} bei {{lenderName}} beglichen',
      introduction:
        'Vielen Dank! {{lenderName}} hat deine letzte Zahlung eingetragen. Damit ist das beglichen.',
    },
    forgiven: {
      subject: '{{lenderName}} hat dir den Rest für {{topic}} erlassen',
      introduction: '{{lenderName}} hat dir den Rest erlassen. Du musst ihn nicht mehr zahlen.',
    },
    oneDebt: '„{{title}}“',
    severalDebts: '„{{title}}“ und {{otherCount}} mehr',
    kinds: {
      money: '{{amount}} am {{date}} erhalten',
      offset: '{{amount}} am {{date}} mit einer Auslage von dir verrechnet',
      write_off: '{{amount}} am {{date}} erlassen',
    },
    left: 'Noch {{amount}} offen',
    nothingLeft: 'Nichts mehr offen',
    nextInstallment: 'Nächste Rate: {{amount}}, fällig am {{date}}',
  },
  sms: {
    friendly: {
      first:
        '{{lenderName}} bittet dich um {{amount}} für "{{title}}", fällig am {{dueDate}}. Details bei Dueleaf: {{debtUrl}}',
      upcoming:
        'Erinnerung von {{lenderName}}: {{amount}} für "{{title}}", fällig am {{dueDate}}. Details: {{debtUrl}}',
      overdue:
        'Von {{lenderName}}: {{amount}} für "{{title}}", fällig am {{dueDate}} ({{delay}}). Bitte zahle bald: {{debtUrl}}',
      digest: 'Erinnerung von {{lenderName}}, insgesamt {{total}}:',
    },
    firm: {
      first:
        '{{lenderName}} bittet dich, {{amount}} für "{{title}}" bis {{dueDate}} zu zahlen. Details bei Dueleaf: {{debtUrl}}',
      upcoming:
        'Von {{lenderName}}: Bitte zahle {{amount}} für "{{title}}" bis {{dueDate}}. Details: {{debtUrl}}',
      overdue:
        'Von {{lenderName}}: {{amount}} für "{{title}}", fällig am {{dueDate}} ({{delay}}). Bitte zahle heute: {{debtUrl}}',
      digest: '{{lenderName}} bittet dich, insgesamt {{total}} zu zahlen:',
    },
    upcomingLine: '{{amount}} für "{{title}}", fällig am {{dueDate}}: {{debtUrl}}',
    overdueLine: '{{amount}} für "{{title}}", {{delay}}: {{debtUrl}}',
    partAmount: '{{amount}} (von noch {{outstanding}})',
    statement: 'Übersicht: {{statementUrl}}',
    optOut: 'Abmelden: {{unsubscribeUrl}}',
  },
};
