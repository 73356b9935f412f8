export const articles = {
  privacy: {
    title: 'Datenschutz',
    introduction:
      'Dueleaf speichert, was nötig ist, um Forderungen zu verwalten und Erinnerungen zu senden. Es zeigt keine Werbung, nutzt keine Analysedienste und verkauft keine Daten.',
    sections: {
      account: {
        heading: 'Dein Konto',
        text: 'Dein Name, deine E-Mail-Adresse, dein Tarif und deine Einstellungen samt Zeitzone und Sprache. Dein Passwort wird nur als Hash gespeichert. Wenn du dich mit Google oder Facebook anmeldest, speichern wir die Kennung, die wir von dort erhalten.',
      },
      records: {
        heading: 'Was du einträgst',
        text: 'Deine Forderungen mit Notizen, Ratenplänen, Zahlungen, Verrechnungen, erlassenen Beträgen, geteilten Rechnungen, Dateien und Belegen, deine Nachrichten an Schuldner und einen Verlauf mit dem alten und neuen Wert jeder Änderung. Außerdem deine Zahlungswege sowie Name, E-Mail-Adresse und Telefonnummer aller Schuldner.',
      },
      uploads: {
        heading: 'Kontakte, Belege und importierte Listen',
        text: 'Wir erhalten nur die Kontakte, die du auswählst. Belege und Listen werden auf unserem eigenen Server gelesen. Ein gescannter Beleg, den du nicht verwendest, wird nach 30 Tagen gelöscht. Die Datei einer Liste behalten wir nicht, nur die Forderungen und Schuldner, die du daraus speicherst.',
      },
      phone: {
        heading: 'Auf deinem Telefon',
        text: 'Die App speichert eine Kopie deiner Einträge, deine nicht gesendeten Änderungen und die Dateien, die du öffnest oder exportierst. Beim Abmelden werden sie von diesem Telefon gelöscht. Benachrichtigungen und das Widget zeigen Namen und Beträge, solange du die App-Sperre nicht einschaltest.',
      },
      messages: {
        heading: 'Nachrichten, die wir senden',
        text: 'Schuldner bekommen Erinnerungen per E-Mail oder SMS und, sofern du es nicht abwählst, eine E-Mail, wenn du eine Zahlung einträgst. Darin stehen dein Name und die betroffenen Forderungen. E-Mails können auch deine Zahlungswege enthalten und, sobald sie bestätigt ist, deine E-Mail-Adresse und deine eigenen Worte. Du bekommst per E-Mail Codes und wichtige Hinweise, die dein Telefon nicht abgerufen hat. Diese können Schuldner, Beträge und Antworten nennen. Hinweise per E-Mail kannst du in den Einstellungen ausschalten.',
      },
      delivery: {
        heading: 'Zustellung und Hinweise',
        text: 'Wir speichern, wann eine Erinnerung oder Zahlungsmitteilung gesendet wurde, ob das fehlschlug und ob eine Adresse abgelehnt wurde. Bei SMS gehört der Zustellbericht des Anbieters dazu. Außerdem speichern wir deine Hinweise, damit dein Telefon sie abrufen kann.',
      },
      debtors: {
        heading: 'Wenn du eine Erinnerung oder einen Link bekommst',
        text: 'Die Person, die dir Geld geliehen hat, hat uns deinen Namen und vielleicht deine Kontaktdaten gegeben. Wir speichern, wann ein Link geöffnet wurde, was du antwortest, bestätigst oder zurückziehst und ob du Erinnerungen abbestellt hast. Sie sieht das und kann es als Aufstellung drucken und anderen zeigen. Wer den Link einer Forderung hat, sieht diese Forderung, ihre Zahlungen und euren Austausch. Wer den Link einer Übersicht hat, sieht das für alle Forderungen darin. Unsere Seiten setzen keine Cookies, und unsere E-Mails enthalten keine Zählpixel.',
      },
      optOut: {
        heading: 'Erinnerungen abbestellen',
        text: 'Jede Erinnerung enthält einen Link zum Abbestellen. Um uns deine Wahl zu merken, speichern wir einen Hash deiner Adresse, solange die verleihende Person ein Konto hat.',
      },
      sharing: {
        heading: 'Wer sonst Daten verarbeitet',
        text: 'Nachrichten laufen über die E-Mail- und SMS-Anbieter, die sie zustellen. Exporte, PDF-Aufstellungen und Texte, die du teilst, gehen an die Apps und Personen deiner Wahl. Der Text zu einer geteilten Rechnung zeigt die Namen und Beträge der Gruppe. Unsere Serverprotokolle enthalten IP-Adresse und Zeitpunkt jeder Anfrage.',
      },
      deletion: {
        heading: 'Daten löschen',
        text: 'Mit einer Forderung löschst du auch ihren Verlauf und ihre Dateien, mit einem Schuldner dessen E-Mail-Adresse und Telefonnummer. Mit deinem Konto löschst du alles darin.',
      },
    },
  },
  deleteAccount: {
    title: 'Dein Konto löschen',
    introduction:
      'Du kannst dein Dueleaf-Konto jederzeit selbst löschen. Das lässt sich nicht rückgängig machen.',
    sections: {
      steps: {
        heading: 'In der App',
        text: 'Öffne die Einstellungen, wähle ganz unten „Konto löschen“ und bestätige.',
      },
      lostAccess: {
        heading: 'Telefon oder Passwort verloren?',
        text: 'Installiere Dueleaf auf einem beliebigen Telefon und melde dich dort an. Dein Passwort kannst du bei der Anmeldung zurücksetzen.',
      },
      erased: {
        heading: 'Was gelöscht wird',
        text: 'Dein Profil sowie alle Schuldner, Forderungen, Zahlungen, Dateien, Belege, Hinweise und der Verlauf, samt den Antworten und Abbestellungen deiner Schuldner und allen Zustellberichten. Auch die Kopie auf dem Telefon, das du dafür benutzt, wird gelöscht. Erinnerungen enden sofort, und die Links deiner Schuldner funktionieren nicht mehr.',
      },
      kept: {
        heading: 'Was bleibt',
        text: 'Bereits zugestellte Nachrichten bleiben bei ihren Empfängern, ebenso Exporte und PDF-Aufstellungen, die du geteilt hast. Ein anderes Telefon behält seine Kopie deiner Einträge, bis Dueleaf dort mit Verbindung geöffnet wird, und nicht gesendete Änderungen, bis du die App entfernst. Serverprotokolle und Sicherungen behalten ihre Kopien, bis sie ersetzt werden.',
      },
    },
  },
};
