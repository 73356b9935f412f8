export const en = {
  email: {
    greeting: 'Hi {{debtorName}},',
    first: {
      subject: '{{lenderName}} sent you a payment request for “{{title}}”',
      introduction:
        '{{lenderName}} has made a note of what you owe, so that it’s easy for you both to keep track.',
    },
    upcoming: {
      subject: 'A reminder from {{lenderName}} about “{{title}}”',
      introduction:
        'Here is a friendly reminder from {{lenderName}} that this payment is coming up.',
    },
    overdue: {
      subject: 'Your payment to {{lenderName}} for “{{title}}” is overdue',
      introduction:
        'The due date for this payment to {{lenderName}} has passed. Please settle it when you can.',
    },
    digest: {
      subject: 'A reminder from {{lenderName}} about {{debtCount}} payments',
      introduction: 'Here is a friendly reminder from {{lenderName}} about these payments.',
    },
    viewDetails: 'View details',
    alreadyPaid: 'Already paid? Open the details and let {{lenderName}} know. You need no account.',
    sentBy: 'Sent by Dueleaf for {{lenderName}}. If you have a question, please ask them directly.',
    sentByWithReply: 'Sent by Dueleaf for {{lenderName}}. Reply to this email to reach them.',
    unsubscribe: 'Stop these reminders',
    dueOn: 'Due {{dueDate}}',
    wasDueOn: 'Was due {{dueDate}}',
  },
  sms: {
    first:
      '{{lenderName}} asks you to pay {{amount}} for "{{title}}", due {{dueDate}}. Details on Dueleaf: {{debtUrl}}',
    upcoming:
      'A reminder from {{lenderName}}: {{amount}} for "{{title}}" is due {{dueDate}}. Details: {{debtUrl}}',
    overdue:
      'From {{lenderName}}: {{amount}} for "{{title}}" was due {{dueDate}}. Please pay when you can: {{debtUrl}}',
    digestHeading: 'A reminder from {{lenderName}}:',
    digest: '{{amount}} for "{{title}}", due {{dueDate}}: {{debtUrl}}',
    optOut: 'Opt out: {{unsubscribeUrl}}',
  },
};

export type MessageTexts = typeof en;
