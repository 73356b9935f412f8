export const en = {
  delay: {
    one: '1 day late',
    other: '{{dayCount}} days late',
  },
  email: {
    greeting: 'Hi {{debtorName}},',
    friendly: {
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
    },
    firm: {
      first: {
        subject: 'Payment request from {{lenderName}} for “{{title}}”',
        introduction: '{{lenderName}} asks you to pay the amount below by its due date.',
      },
      upcoming: {
        subject: 'Payment to {{lenderName}} due for “{{title}}”',
        introduction: 'Please make sure that this payment reaches {{lenderName}} by its due date.',
      },
      overdue: {
        subject: 'Overdue: your payment to {{lenderName}} for “{{title}}”',
        introduction:
          'This payment to {{lenderName}} is overdue. Please pay it today, or say when you will.',
      },
      digest: {
        subject: '{{debtCount}} payments to {{lenderName}} are outstanding',
        introduction:
          'These payments to {{lenderName}} are still outstanding. Please pay them, or say when you will.',
      },
    },
    viewDetails: 'View details',
    alreadyPaid: 'Already paid? Open the details and let {{lenderName}} know. You need no account.',
    sentBy: 'Sent by Dueleaf for {{lenderName}}. If you have a question, please ask them directly.',
    sentByWithReply: 'Sent by Dueleaf for {{lenderName}}. Reply to this email to reach them.',
    unsubscribe: 'Stop these reminders',
    dueOn: 'Due {{dueDate}}',
    wasDueOn: 'Was due {{dueDate}} ({{delay}})',
    schedule:
      'Instalments of {{installment}} {{cadence}}, the last on {{lastDueDate}}. {{outstanding}} is left in all.',
    cadences: {
      weekly: 'every week',
      biweekly: 'every two weeks',
      monthly: 'every month',
    },
    total: 'Total due',
    viewStatement: 'See everything on one page',
    quote: '{{lenderName}} writes: “{{message}}”',
    answers: {
      not_received:
        '{{lenderName}} has not received the payment that you reported for “{{title}}”. Could you check that it went through?',
      already_recorded:
        '{{lenderName}} had already counted the payment that you reported for “{{title}}”. Below is what is left.',
      dispute: '{{lenderName}} has answered the problem that you reported about “{{title}}”.',
    },
    paymentMethods: {
      bank_transfer: 'Bank transfer',
      paypal: 'PayPal',
      venmo: 'Venmo',
      cash_app: 'Cash App',
      revolut: 'Revolut',
      upi: 'UPI',
      other: 'Other',
    },
  },
  notice: {
    received: {
      subject: '{{lenderName}} received your payment for {{topic}}',
      introduction: '{{lenderName}} has recorded your payment. Here is where things stand.',
    },
    reduced: {
      subject: '{{lenderName}} reduced what you owe for {{topic}}',
      introduction: '{{lenderName}} has reduced what you owe. Here is where things stand.',
    },
    paid: {
      subject: 'Thank you: you’ve settled {{topic}} with {{lenderName}}',
      introduction:
        'Thank you! {{lenderName}} has recorded your last payment, so this is now settled.',
    },
    forgiven: {
      subject: '{{lenderName}} has forgiven what was left of {{topic}}',
      introduction: '{{lenderName}} has forgiven what was left, so you no longer need to pay it.',
    },
    oneDebt: '“{{title}}”',
    severalDebts: '“{{title}}” and {{otherCount}} more',
    kinds: {
      money: '{{amount}} received on {{date}}',
      offset: '{{amount}} offset on {{date}} against something you paid for',
      write_off: '{{amount}} forgiven on {{date}}',
    },
    left: '{{amount}} left to pay',
    nothingLeft: 'Nothing left to pay',
    nextInstallment: 'Next instalment: {{amount}}, due {{date}}',
  },
  sms: {
    friendly: {
      first:
        '{{lenderName}} asks you to pay {{amount}} for "{{title}}", due {{dueDate}}. Details on Dueleaf: {{debtUrl}}',
      upcoming:
        'A reminder from {{lenderName}}: {{amount}} for "{{title}}" is due {{dueDate}}. Details: {{debtUrl}}',
      overdue:
        'From {{lenderName}}: {{amount}} for "{{title}}" was due {{dueDate}} ({{delay}}). Please pay when you can: {{debtUrl}}',
      digest: 'A reminder from {{lenderName}}, {{total}} in all:',
    },
    firm: {
      first:
        '{{lenderName}} asks you to pay {{amount}} for "{{title}}" by {{dueDate}}. Details on Dueleaf: {{debtUrl}}',
      upcoming:
        'From {{lenderName}}: please pay {{amount}} for "{{title}}" by {{dueDate}}. Details: {{debtUrl}}',
      overdue:
        'From {{lenderName}}: {{amount}} for "{{title}}" was due {{dueDate}} ({{delay}}). Please pay today: {{debtUrl}}',
      digest: '{{lenderName}} asks you to pay {{total}} in all:',
    },
    upcomingLine: '{{amount}} for "{{title}}", due {{dueDate}}: {{debtUrl}}',
    overdueLine: '{{amount}} for "{{title}}", {{delay}}: {{debtUrl}}',
    partAmount: '{{amount}} (of {{outstanding}} left)',
    statement: 'Overview: {{statementUrl}}',
    optOut: 'Opt out: {{unsubscribeUrl}}',
  },
};

export type MessageTexts = typeof en;
