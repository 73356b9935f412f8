export const page = {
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
} as const;
