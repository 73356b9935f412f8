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
        text: 'Your debts with their notes, instalment plans, payments, offsets, forgiven amounts, split bills, files and receipts, your messages to debtors, and a history with the old and new value of each edit. Also the ways to pay that you add, and each debtor’s name, email address and phone number.',
      },
      uploads: {
        heading: 'Contacts, receipts and imported lists',
        text: 'Only the contacts that you choose are sent to us. Receipts and lists are read on our own server. A scanned receipt that you don’t use is erased after 30 days. We don’t keep a list’s file, only the debts and debtors that you save from it.',
      },
      phone: {
        heading: 'On your phone',
        text: 'The app keeps a copy of your records, your unsent changes and the files that you open or export. Signing out erases them from that phone. Notifications and the widget show names and amounts, unless you turn on the app lock.',
      },
      messages: {
        heading: 'Messages we send',
        text: 'Debtors get reminders by email or SMS and, unless you untick it, an email when you record a payment. These show your name and the debts concerned. Emails can also include your ways to pay and, once it is verified, your email address and your own words. You get codes by email, and important alerts that your phone hasn’t fetched, which can name debtors, amounts and replies. You can turn alert emails off in Settings.',
      },
      delivery: {
        heading: 'Delivery and alerts',
        text: 'We store when each reminder or payment notice was sent, whether it failed, and whether an address was refused. For an SMS, this includes the carrier’s delivery report. We also store your alerts, so that your phone can fetch them.',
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
        text: 'Messages pass through the email and SMS carriers that deliver them. Exports, PDF records and texts that you share go to the apps and people you choose. The text for a split bill shows the names and amounts of its group. Our server logs hold the IP address and time of each request.',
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
        text: 'Your profile, debtors, debts, payments, files, receipts, alerts and history, with your debtors’ replies and opt-outs and all delivery reports. The copy on the phone that you use is erased too. Reminders stop at once, and the links that your debtors have stop working.',
      },
      kept: {
        heading: 'What remains',
        text: 'Messages that were already delivered stay with their recipients, as do exports and PDF records that you shared. Another phone keeps its copy of your records until Dueleaf is opened there with a connection, and any unsent changes until you remove the app. Server logs and backups keep their copies until they are replaced.',
      },
    },
  },
} as const;
