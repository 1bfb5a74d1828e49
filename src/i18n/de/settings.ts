export const SETTINGS_MESSAGES = {
  settings: {
    speechRate: 'Sprechtempo',
    getPro: 'Pro kaufen oder zurückholen',
    proOwned: 'Du hast Pro',
    proBenefits: 'Alle Modi, kein Tageslimit',
    onlineRecognition: {
      title: 'Online-Erkennung',
      message: 'Sendet das Gesagte an Apple oder Google, nur bei Sprachen, die dieses Handy nicht selbst erkennt.',
    },
    voices: {
      title: 'Stimmen',
      caption: 'Für deine Sprachen',
      loading: 'Stimmen werden gesucht …',
      automatic: 'Automatisch',
      automaticDetail: 'Die beste installierte Stimme',
      numbered: 'Stimme {{number}}',
      pickerTitle: 'Stimme für {{language}}',
      test: 'Stimme für {{language}} testen',
      missing: 'Keine Stimme installiert',
      installIos:
        'Öffne in den iPhone-Einstellungen „Bedienungshilfen“, dann „Lesen & Sprechen“ oder „Gesprochene Inhalte“ und „Stimmen“. Lade eine Stimme, falls es für diese Sprache eine gibt.',
      installAndroid:
        'Suche in den Handy-Einstellungen nach „Sprachausgabe“. Öffne die Einstellungen des Moduls und installiere die Sprachdaten für diese Sprache.',
    },
    reminder: {
      section: 'Erinnerung',
      title: 'Tägliche Erinnerung',
      message: 'Eine Mitteilung am Tag.',
      time: 'Uhrzeit',
      timeValue: '{{time, datetime(timeStyle: short)}}',
      denied: 'Erlaube zuerst Mitteilungen in den Handy-Einstellungen.',
      notificationTitle: 'Zeit zum Üben',
      notificationBody: 'Ein paar Minuten laut üben, und es bleibt hängen.',
    },
    data: {
      title: 'Deine Daten',
      export: 'Alles exportieren',
      exportDetail: 'Listen, Fortschritt und Pro in einer Datei',
      exporting: 'Sicherung wird erstellt …',
      restore: 'Sicherung einspielen',
      delete: 'Alles löschen',
      deleteTitle: 'Alles löschen?',
      deleteMessage:
        'Alle Listen, dein Fortschritt und deine Einstellungen werden gelöscht. Es gibt keine Kopie in der Cloud, das lässt sich also nicht rückgängig machen. Pro bleibt erhalten.',
      deleteConfirm: 'Endgültig löschen',
    },
  },
  upgrade: {
    title: 'Einmal zahlen.\nFür immer üben.',
    subtitle: 'Kein Abo und kein Konto.',
    reasons: {
      'daily-limit': 'Heute keine Gratisrunde mehr',
      'locked-mode': 'Dieser Modus gehört zu Pro',
    },
    benefits: {
      unlimited: {
        title: 'Unbegrenzte Runden',
        message: 'Gratis sind es drei am Tag.',
      },
      ambient: {
        title: 'Modus „Nebenbei“',
        message: 'Lerne beim Gehen oder Kochen.',
      },
      follow: {
        title: 'Modus „Echo“',
        message: 'Anhören und nachsprechen.',
      },
    },
    buy: 'Pro kaufen · {{price}}',
    inProgress: 'Warten auf die Zahlung',
    restore: 'Kauf wiederherstellen',
    restoreAction: 'Pro wiederherstellen',
    restoreHint:
      'Gib die Referenz ein, die du mit Pro bekommen hast. Auf deinem alten Handy steht sie in den Einstellungen.',
    restored: 'Pro ist wiederhergestellt',
    reference: 'Kaufreferenz',
    referencePlaceholder: 'XXXX-XXXX-XXXX-XXXX-XXXX',
    copyReference: 'Kaufreferenz kopieren',
    referenceCopied: 'Referenz kopiert',
    success: {
      title: 'Du hast Pro',
      message: 'Danke! Alle Modi stehen dir offen, so oft du willst.',
      referenceHint:
        'Bewahre die Referenz gut auf: Sie stellt Pro auf einem neuen Handy wieder her. Sie steht auch in den Einstellungen.',
    },
    results: {
      unreachable: 'Der Kauf konnte nicht abgeschlossen werden. Ohne Bestätigung wurde dir nichts berechnet.',
      declined: 'Zahlung abgelehnt',
      refused: 'Das hat nicht geklappt',
      cancelled: 'Die Zahlung wurde nicht abgeschlossen, dir wurde nichts berechnet.',
      processing:
        'Deine Zahlung wird bearbeitet. Pro schaltet sich frei, sobald sie eingegangen ist. Deine Referenz: {{reference}}.',
      refunded: 'Dieser Kauf wurde erstattet und schaltet Pro nicht mehr frei.',
      unpaid: 'Dieser Kauf wurde nie bezahlt. Prüfe die Referenz.',
      invalidReceipt:
        'Der Beleg ließ sich nicht prüfen. Aktualisiere die App und stelle Pro mit der Referenz {{reference}} wieder her.',
      notConfigured: 'In dieser Version der App sind keine Käufe möglich.',
      browserUnavailable: 'Die Zahlungsseite ließ sich nicht öffnen. Prüfe, ob dein Handy einen Browser hat.',
      unknownReference: 'Zu dieser Referenz gibt es keinen Kauf. Prüfe sie auf Tippfehler.',
      malformedReference: 'Eine Referenz hat 20 Buchstaben und Ziffern.',
    },
  },
  about: {
    title: 'Über die App',
    version: 'Version {{version}}',
    privacy: {
      title: 'Deine Daten bleiben bei dir',
      message:
        'Listen, Einstellungen und Fortschritt liegen nur auf diesem Handy. Es gibt kein Konto und keine Analyse. Auf dem iPhone kann dein eigenes Geräte-Backup sie enthalten. Auf Android ist das Cloud-Backup aus.',
    },
    microphone: {
      title: 'Deine Stimme',
      message:
        'Es wird nichts aufgezeichnet: Nur der erkannte Text wird gespeichert. Sprache wird auf deinem Handy erkannt. An Apple oder Google geht sie nur, wenn du die Online-Erkennung erlaubst.',
    },
    payment: {
      title: 'Der Kauf von Pro',
      message:
        'Die App kontaktiert unseren Server nur, um Pro zu kaufen oder wiederherzustellen. Du zahlst auf der Seite von Stripe, die eigene Angaben erhebt. Wir speichern weder Name noch E-Mail-Adresse, Kartendaten oder IP-Adresse.',
    },
    library: {
      title: 'So entstand die Bibliothek',
      message:
        'Ein Sprachmodell hat die Pakete geschrieben. Von den Wörtern, die öffentliche Wörterbücher abdecken, wurden dort 95\u202F% bestätigt, den Rest hat das Modell geprüft. Die Pflegesätze wurden in einem eigenen Modelldurchgang zurückübersetzt. Muttersprachler haben sie nicht geprüft. Sie vermitteln Sprache und sind kein medizinischer Rat.',
    },
    credits: {
      title: 'Quellen und Lizenzen',
      message:
        'Japanische Lesungen: JMdict/EDICT, © Electronic Dictionary Research and Development Group (CC BY-SA 3.0, edrdg.org).\n\nZahlwörter: Unicode CLDR (Unicode License v3). Englische Homophone: CMU Pronouncing Dictionary (BSD). Englische Schreibweisen: american-british-english-translator (MIT). Chinesisch: OpenCC (Apache 2.0) und pinyin-pro (MIT).\n\nDie Pakete wurden mit Wiktionary, dem Open Multilingual Wordnet, NorthEuraLex und dem Ding-Wörterbuch abgeglichen.\n\nSchriften: Manrope und Literata (SIL Open Font License). Symbole: Lucide (ISC). Entwickelt mit React Native und Expo (MIT).',
    },
  },
};
