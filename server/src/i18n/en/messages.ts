/** Messages to the lender. Those to the debtor are in the domain package. */
export const messages = {
  addressTypes: { email: 'email address', sms: 'phone number' },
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
  alertEmail: {
    subject: '{{alertCount}} things need your attention in Dueleaf',
    heading: 'Needs your attention',
    instruction: 'Open Dueleaf on your phone to see the details and respond.',
    remainder: 'And {{alertCount}} more in the app.',
    footer:
      'You get this email when an alert hasn’t reached your phone. You can turn it off in Dueleaf’s Settings.',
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
    promise_missed: {
      title: '{{debtorName}} missed the date they promised',
      body: '{{amount}} for “{{title}}” was promised by {{promisedDate}}.',
    },
    opted_out: {
      title: '{{debtorName}} turned reminders off',
      body: 'Their {{addressType}} gets no more reminders from you.',
    },
    debt_due: {
      title: '{{debtorName}}’s payment is due',
      body: '{{amount}} for “{{title}}”. You chose to remind them yourself.',
    },
    series_paused: {
      title: 'A recurring debt is paused',
      body: '“{{title}}” for {{debtorName}} won’t repeat on the free plan.',
    },
    statementClaimBody: 'Check that {{amount}} for several debts has arrived, then confirm it.',
    providerFailureBody:
      'A problem on our side kept us from sending the message about “{{title}}”. We’ll try again at 9 in the morning.',
    notice_failed: {
      title: 'A payment notice to {{debtorName}} failed',
      body: 'We tried twice to send the notice for “{{title}}”. Check their {{addressType}}.',
    },
    reminder_failed: {
      title: 'A reminder to {{debtorName}} failed',
      body: 'We tried twice to send the reminder for “{{title}}”. Check their {{addressType}}.',
    },
  },
} as const;
