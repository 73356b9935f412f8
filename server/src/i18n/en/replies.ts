export const replies = {
  preview: 'Preview of their page. The buttons are off, and this visit isn’t recorded.',
  confirmations: {
    claim: {
      heading: 'Thank you',
      text: 'We’ve told {{lenderName}} that you paid. Reminders about it have stopped while they confirm it.',
    },
    'withdraw-claim': {
      heading: 'Report withdrawn',
      text: '{{lenderName}} is no longer asked to confirm that payment.',
    },
    promise: {
      heading: 'Date sent',
      text: 'We’ve told {{lenderName}} that you’ll pay by {{promisedDate}}.',
    },
    dispute: {
      heading: 'Report sent',
      text: '{{lenderName}} can now read it, and correct or cancel this request.',
    },
    acknowledge: {
      heading: 'Thank you',
      text: '{{lenderName}} can now see that you agree with this.',
    },
    'stop-reminders': {
      heading: 'Reminders stopped',
      text: 'This page keeps working, and what you owe stays the same.',
    },
  },
  answers: {
    not_received: {
      heading: 'Not received yet',
      text: '{{lenderName}} hasn’t received the payment that you reported. Please check that it went through.',
    },
    already_recorded: {
      heading: 'Your payment is counted',
      text: '{{lenderName}} had already recorded it, so the figures below allow for it.',
    },
    dispute: {
      heading: 'Your report was reviewed',
      text: '{{lenderName}} has looked at the problem that you reported.',
    },
  },
  refusalHeading: 'Not sent',
  refusals: {
    amount_changed:
      'The amount has changed since this page showed {{shownAmount}}. Please check the new figures, and send your reply again if it still applies.',
    dispute_changed:
      'A problem was reported or answered after you opened this page. Please read it below, and send yours again if it still applies.',
    page_changed:
      'Something has changed since you opened this page. Please check it and try again.',
    claim_waiting:
      'You’ve already reported a payment, and {{lenderName}} hasn’t answered yet. To change it, withdraw it first.',
    claim_answered: '{{lenderName}} has already answered that report, so it can’t be withdrawn.',
    not_started: 'This request hasn’t started yet.',
    closed:
      'This has been closed, so it takes no more replies. If there’s more to say, please contact {{lenderName}} directly.',
    limit_reached:
      'You’ve reached today’s limit for this kind of reply. Please try again tomorrow, or contact {{lenderName}} directly.',
  },
  unsentText: 'What you typed wasn’t sent. You can copy it here:',
  limit: 'You’ve sent several of these today. You can send another tomorrow.',
  waitingClaim: {
    heading: 'You reported paying {{claimedAmount}}',
    excess: 'That’s {{excessAmount}} more than is now owed.',
    text: 'Was it a mistake? You can take it back until {{lenderName}} answers.',
    submit: 'Withdraw report',
  },
  acknowledge: {
    text: 'Is the original amount of {{totalAmount}} right? You can let {{lenderName}} know, as a record for you both.',
    planText:
      'Are the total of {{totalAmount}} and its instalments right? You can let {{lenderName}} know, as a record for you both.',
    submit: 'Yes, that’s right',
    done: 'You agreed that this is right',
  },
  reminders: {
    states: {
      on: 'Reminders are on',
      paused: 'Reminders are paused',
      stopped: 'Reminders are off',
      none: 'Dueleaf sends no reminders about this',
    },
    stop: 'You can stop the reminders that we send for {{lenderName}}, who will see that you did. What you owe stays the same.',
    restart: 'To turn them back on, you need the link at the end of a reminder that you received.',
  },
} as const;
