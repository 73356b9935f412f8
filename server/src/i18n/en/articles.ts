export const articles = {
  privacy: {
    title: 'Privacy',
    introduction:
      'Dueleaf stores what it needs to keep track of debts and send reminders. It shows no ads, uses no analytics and sells no data.',
    sections: {
      account: {
        heading: 'Your account',
        text: 'Your name, email address, plan and settings, including your time zone and language. Your password is stored only as a hash. If you sign in with Google or Facebook, we store the id they give us.',
      },
      records: {
        heading: 'What you record',
        text: 'Your debts with their notes, instalment plans, payments, files and receipts, your messages to debtors, and a history with the old and new value of each edit. Also the ways to pay that you add, and each debtor’s name, email address and phone number. Only the contacts that you choose leave your phone. Receipts are read on our own server.',
      },
      debtors: {
        heading: 'If you receive a reminder or link',
        text: 'The lender gave us your name, and perhaps your address. We store when a link was opened, what you answer, acknowledge or withdraw, and whether you stopped reminders. The lender can see this, and can print it as a record to show to others. Anyone with a debt’s link can see that debt, its payments and what you both said. Anyone with a statement’s link can see this for all the debts that it lists. Our pages set no cookies, and our emails have no tracking images.',
      },
      optOut: {
        heading: 'Stopping reminders',
        text: 'Every reminder has a link that stops them. To remember your choice, we keep a hash of your address for as long as the lender has an account.',
      },
      sharing: {
        heading: 'Who else handles data',
        text: 'Messages pass through the email and SMS carriers that deliver them. Our server logs hold the IP address and time of each request.',
      },
      deletion: {
        heading: 'Deleting data',
        text: 'Deleting a debt erases its history and files. Deleting a debtor erases their email address and phone number. Deleting your account erases everything in it.',
      },
    },
  },
  deleteAccount: {
    title: 'Delete your account',
    introduction: 'You can delete your Dueleaf account yourself, at any time. It cannot be undone.',
    sections: {
      steps: {
        heading: 'In the app',
        text: 'Open Settings, choose “Delete account” at the bottom, and confirm.',
      },
      lostAccess: {
        heading: 'Lost your phone or password?',
        text: 'Install Dueleaf on any phone and sign in there. You can reset your password from the sign-in screen.',
      },
      erased: {
        heading: 'What is erased',
        text: 'Your profile, debtors, debts, payments, files, receipts and history. Reminders stop at once, and the links that your debtors have stop working.',
      },
      kept: {
        heading: 'What remains',
        text: 'Messages that were already delivered stay with their recipients. Server logs and backups keep their copies until they are replaced.',
      },
    },
  },
} as const;
