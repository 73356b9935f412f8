/** Emails, SMS and pushes. */
export const messages = {
  addressTypes: { email: 'email address', sms: 'phone number' },
  debt: {
    dueOn: 'Due {{dueDate}}',
    wasDueOn: 'Was due {{dueDate}}',
  },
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
  },
  codeEmail: {
    verify_email: {
      subject: 'Verify your email for Dueleaf',
      instruction: 'Enter this code in the app to confirm that this address is yours.',
    },
    reset_password: {
      subject: 'Reset your Dueleaf password',
      instruction: 'Enter this code in the app to choose a new password.',
    },
    validity: 'It works for {{minuteCount}} minutes. Don’t share it with anyone.',
    footer: 'If you didn’t ask for this code, you can ignore this email.',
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
  push: {
    viewed: {
      title: '{{debtorName}} viewed a debt',
      body: '{{amount}} for “{{title}}”',
    },
    claimed_paid: {
      title: '{{debtorName}} says they’ve paid',
      body: 'Check that {{amount}} for “{{title}}” has arrived, then confirm it.',
    },
    claim_unanswered: {
      title: '{{debtorName}} is waiting for your answer',
      body: 'Did {{amount}} for “{{title}}” arrive? Confirm or reject it.',
    },
    promised: {
      title: '{{debtorName}} promised to pay by {{promisedDate}}',
      body: '{{amount}} for “{{title}}”',
    },
    disputed: {
      title: '{{debtorName}} says something is wrong',
      body: 'Read their message about “{{title}}”.',
    },
    reminder_failed: {
      title: 'A reminder to {{debtorName}} failed',
      body: 'We tried twice to send the reminder for “{{title}}”. Check their {{addressType}}.',
    },
  },
} as const;
