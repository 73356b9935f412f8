export const en = {
  languageTag: 'en',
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
    viewDetails: 'View details',
    alreadyPaid: 'Already paid? Open the details and let {{lenderName}} know. You need no account.',
    sentBy: 'Sent by Dueleaf for {{lenderName}}. If you have a question, please ask them directly.',
    sentByWithReply: 'Sent by Dueleaf for {{lenderName}}. Reply to this email to reach them.',
    unsubscribe: 'Stop these reminders',
  },
  sms: {
    first:
      '{{lenderName}} asks you to pay {{amount}} for "{{title}}", due {{dueDate}}. Details on Dueleaf: {{debtUrl}}\nOpt out: {{unsubscribeUrl}}',
    upcoming:
      'A reminder from {{lenderName}}: {{amount}} for "{{title}}" is due {{dueDate}}. Details: {{debtUrl}}\nOpt out: {{unsubscribeUrl}}',
    overdue:
      'From {{lenderName}}: {{amount}} for "{{title}}" was due {{dueDate}}. Please pay when you can: {{debtUrl}}\nOpt out: {{unsubscribeUrl}}',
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
    reminder_failed: {
      title: 'A reminder to {{debtorName}} failed',
      body: 'We tried twice to send the reminder for “{{title}}”. Check their {{addressType}}.',
    },
  },
  page: {
    description: 'A private page from Dueleaf. Open it to see the details.',
    assurance: 'We never ask for card details or passwords.',
    about: 'Dueleaf helps people keep track of money they have lent. It takes no payments.',
    debt: {
      title: 'Payment details',
      headings: {
        scheduled: 'Upcoming payment to {{lenderName}}',
        active: 'You owe {{lenderName}}',
        claimed: 'Your payment to {{lenderName}}',
        paid: 'You paid {{lenderName}}',
        cancelled: 'Cancelled by {{lenderName}}',
      },
      statuses: {
        scheduled: 'Upcoming',
        active: 'Unpaid',
        overdue: 'Overdue',
        claimed: 'Waiting',
        paid: 'Paid',
        cancelled: 'Cancelled',
      },
      notices: {
        scheduled: { heading: 'Nothing to do yet', text: 'This request starts on {{startDate}}.' },
        claimed: {
          heading: 'Thank you',
          text: 'We’ve told {{lenderName}} that you paid. Reminders have stopped while they confirm it.',
        },
        paid: {
          heading: 'All settled',
          text: '{{lenderName}} has confirmed your payment. Thank you!',
        },
        cancelled: {
          heading: 'Nothing to pay',
          text: 'This request was withdrawn. You’ll get no more reminders about it.',
        },
      },
      dueDate: 'Due date',
      notes: 'Note from {{lenderName}}',
      claimMessage: 'Your message',
    },
    claim: {
      heading: 'Already paid?',
      text: 'Tell {{lenderName}}, and reminders will stop.',
      messageLabel: 'Message (optional)',
      messagePlaceholder: 'How and when did you pay?',
      messageError: 'Please use ordinary text of up to {{maxLength}} characters.',
      submit: "I've paid",
    },
    optOut: {
      title: 'Reminder settings',
      subscribed: {
        heading: 'Stop reminders from {{lenderName}}?',
        text: 'We’ll send no more of them to this {{addressType}}, and {{lenderName}} will see that you turned them off. What you owe stays the same.',
      },
      optedOut: {
        heading: 'Reminders are off',
        text: 'This {{addressType}} will get no more reminders from {{lenderName}}. Only you can turn them back on, on this page.',
      },
      resubscribed: {
        heading: 'Reminders are back on',
        text: 'This {{addressType}} will get reminders from {{lenderName}} again.',
      },
      unsubscribe: 'Stop reminders',
      resubscribe: 'Turn reminders back on',
    },
    errors: {
      gone: {
        heading: 'This link is no longer available',
        text: 'It may have been removed or replaced. Try the link in your latest reminder, or ask the person who sent it.',
      },
      rate_limited: { heading: 'Too many requests', text: 'Please wait a minute, then try again.' },
      payload_too_large: {
        heading: 'That message is too long',
        text: 'Please go back and shorten it.',
      },
      unexpected: {
        heading: 'Something went wrong',
        text: 'Please go back and try again in a moment.',
      },
    },
  },
} as const;
