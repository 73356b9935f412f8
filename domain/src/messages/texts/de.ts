import type { MessageTexts } from './en';

export const de: MessageTexts = {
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
    dueOn: 'Fällig am {{dueDate}}',
    wasDueOn: 'War am {{dueDate}} fällig',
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
};
