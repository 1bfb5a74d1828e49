export const TRANSFER_MESSAGES = {
  import: {
    title: 'Import',
    heading: 'Hol deine Liste her',
    formats: 'Aus einer Tabelle, aus Anki, Quizlet oder von Freunden. Du siehst zuerst eine Vorschau.',
    pickFile: 'Datei wählen',
    pasteLabel: 'Text einfügen, ein Paar pro Zeile',
    pastePlaceholder: 'dog, der Hund\ncat, die Katze',
    previewText: 'Vorschau',
    pastedText: 'Eingefügter Text',
    sharedFile: 'Geteilte Datei',
    defaultName: 'Importierte Liste',
    startOver: 'Neu beginnen',
    reading: {
      title: 'Liste wird gelesen',
      message: 'Ein großer Stapel kann einige Sekunden dauern.',
    },
    counts_one:
      '{{count, number}} Zeile · {{importedCount, number}} importiert, {{skippedCount, number}}\u00A0übersprungen',
    counts_other:
      '{{count, number}} Zeilen · {{importedCount, number}} importiert, {{skippedCount, number}}\u00A0übersprungen',
    column: 'Spalte {{number}}',
    noColumn: 'Keine',
    noteColumn: 'Notiz',
    swapSides: 'Seiten tauschen',
    showMorePairs: 'Mehr Paare zeigen',
    showMoreRows: 'Mehr Zeilen zeigen',
    destination: 'Liste',
    saveTo: 'Speichern in',
    newList: 'Eine neue Liste',
    format: 'Format',
    delimiter: 'Trennzeichen zwischen Seiten',
    rowDelimiter: 'Trennzeichen zwischen Paaren',
    customDelimiter: '{{label}} (eigenes)',
    delimiters: {
      tab: 'Tabulator',
      comma: 'Komma',
      semicolon: 'Semikolon',
      pipe: 'Senkrechter Strich',
      dash: 'Bindestrich',
      lineBreak: 'Neue Zeile',
      blankLine: 'Leerzeile',
      custom: 'Eigenes',
    },
    header: {
      title: 'Kopfzeile',
      message: 'Die erste Zeile benennt die Spalten.',
    },
    html: {
      title: 'HTML entfernen',
      message: 'Behält den Text ohne seine Formatierung.',
    },
    ambiguity: {
      title: 'Prüfe die Paare unten',
      delimiter: {
        message: 'Jede Zeile enthält auch „{{delimiter}}“. Das könnte die Seiten trennen.',
        action: 'Bei „{{delimiter}}“ trennen',
      },
      lineBreak: {
        message: 'Je zwei Zeilen stehen zusammen und könnten ein Paar sein.',
        action: 'Eine Seite pro Zeile',
      },
      romanization: {
        message: 'Seite B könnte die Aussprache sein und die Notiz die Übersetzung.',
        action: 'Seite B und Notiz tauschen',
      },
    },
    skipped_one: '{{count, number}} Zeile übersprungen',
    skipped_other: '{{count, number}} Zeilen übersprungen',
    skipReasons: {
      'empty-a': 'Zeile {{rowNumber}} hat keine Seite A.',
      'empty-b': 'Zeile {{rowNumber}} hat keine Seite B.',
      'too-long-a': 'Zeile {{rowNumber}}: Seite A hat über {{limit}} Zeichen.',
      'too-long-b': 'Zeile {{rowNumber}}: Seite B hat über {{limit}} Zeichen.',
      'image-occlusion': 'Zeile {{rowNumber}} ist eine Bildkarte.',
    },
    notesOmitted_one: '{{count, number}} Notiz weggelassen',
    notesOmitted_other: '{{count, number}} Notizen weggelassen',
    noteTooLong: 'Zeile {{rowNumber}}: Die Notiz hat über {{limit}} Zeichen.',
    duplicates_one: '{{count, number}} Duplikat zusammengeführt.',
    duplicates_other: '{{count, number}} Duplikate zusammengeführt.',
    create_one: 'Liste mit {{count, number}} Paar erstellen',
    create_other: 'Liste mit {{count, number}} Paaren erstellen',
    add_one: '{{count, number}} Paar hinzufügen',
    add_other: '{{count, number}} Paare hinzufügen',
    added_one: '{{count, number}} Paar hinzugefügt.',
    added_other: '{{count, number}} Paare hinzugefügt.',
    alreadyInList_one: '{{count, number}} war schon in der Liste.',
    alreadyInList_other: '{{count, number}} waren schon in der Liste.',
    helpTitle: 'So exportierst du aus',
    help: {
      anki: {
        name: 'Anki',
        steps:
          'Öffne das Menü des Stapels und wähle „Exportieren“. Nimm das Anki-Stapelpaket ohne Medien oder Notizen als Text. Wähle die Datei dann hier aus.',
      },
      quizlet: {
        name: 'Quizlet',
        steps:
          'Öffne auf der Quizlet-Website ein eigenes Lernset und wähle im Menü „Exportieren“. Kopiere den Text und füge ihn hier ein.',
      },
      spreadsheet: {
        name: 'Excel, Numbers oder Tabellen',
        steps:
          'Schreibe Seite A in eine Spalte und Seite B in die nächste. Kopiere die Zellen hierher oder speichere die Tabelle als „CSV UTF-8“ und wähle die Datei.',
      },
      googleTranslate: {
        name: 'Google Übersetzer',
        steps:
          'Öffne auf der Website deine gespeicherten Übersetzungen und exportiere sie in Google Tabellen. Lade die Tabelle als CSV herunter und wähle sie hier aus.',
      },
      pleco: {
        name: 'Pleco',
        steps:
          'Öffne „Import/Export“ und exportiere deine Karten samt Definitionen als UTF-8-Textdatei. Wähle die Datei dann hier aus.',
      },
    },
  },
  importErrors: {
    unreadable: {
      title: 'Die Datei ließ sich nicht öffnen',
      message: 'Speichere sie zuerst auf deinem Handy und wähle sie dann hier aus.',
    },
    'unsupported-encoding': {
      title: 'Kodierung nicht unterstützt',
      message:
        'Diese Datei ist nicht UTF-8, Buchstaben könnten falsch ankommen. Speichere sie als „CSV UTF-8“ oder füge ihren Text hier ein.',
    },
    'too-many-rows': {
      title: 'Zu viele Zeilen',
      message: 'Es sind {{rowCount, number}} Zeilen, erlaubt sind {{limit, number}}. Teile sie in kleinere Listen auf.',
    },
    'no-pairs': {
      title: 'Keine Paare gefunden',
      message: 'Jede Zeile braucht zwei Seiten mit einem Trennzeichen dazwischen, etwa Tabulator oder Komma.',
    },
    corrupt: {
      title: 'Die Datei ist beschädigt',
      message: 'Vielleicht kam sie nicht vollständig an. Exportiere oder lade sie erneut.',
    },
    'newer-version': {
      title: 'Aus einer neueren Version',
      message: 'Aktualisiere diese App und öffne die Datei dann erneut.',
    },
    'spreadsheet-workbook': {
      title: 'Das ist eine Arbeitsmappe',
      message: 'Speichere die Tabelle in {{appName}} als „CSV UTF-8“ oder kopiere ihre Zellen hierher.',
    },
    'other-app-archive': {
      title: 'Format nicht unterstützt',
      message: 'Exportiere deine Karten in {{appName}} stattdessen als CSV oder Text.',
    },
    'unsupported-format': {
      title: 'Das ist keine Liste',
      message: 'Wähle eine CSV-, TSV- oder Textdatei, einen Anki-Stapel, eine geteilte Liste oder eine Sicherung.',
    },
    'file-too-large': {
      title: 'Die Datei ist zu groß',
      message: 'Erlaubt sind {{megabytes}} MB. Teile sie in kleinere Dateien auf.',
    },
    'package-too-large': {
      title: 'Der Stapel ist zu groß',
      message: 'Erlaubt sind {{megabytes}} MB. Exportiere ihn in Anki erneut, ohne Medien.',
    },
    'decompressed-too-large': {
      title: 'Der Stapel ist zu groß',
      message: 'Seine Karten sind entpackt größer als {{megabytes}} MB. Exportiere die Stapel einzeln.',
    },
  },
  backup: {
    title: 'Sicherung',
    chooser: {
      title: 'Sicherung einspielen',
      message: 'Wähle die Datei aus „Alles exportieren“. Du siehst ihren Inhalt, bevor sich etwas ändert.',
    },
    exportedAt: 'Erstellt am {{date, datetime(dateStyle: long)}}',
    lists_one: 'Liste',
    lists_other: 'Listen',
    pairs_one: 'Paar',
    pairs_other: 'Paare',
    sessions_one: 'Runde',
    sessions_other: 'Runden',
    keepsLists:
      'Diese Listen kommen mit ihrem Fortschritt zurück, ebenso deine Einstellungen. Die Listen auf diesem Handy bleiben.',
    replaces_one:
      '{{count}} Liste auf diesem Handy wird auf den Stand der Sicherung zurückgesetzt und verliert spätere Änderungen. Deine anderen Listen bleiben.',
    replaces_other:
      '{{count}} Listen auf diesem Handy werden auf den Stand der Sicherung zurückgesetzt und verlieren spätere Änderungen. Deine anderen Listen bleiben.',
    replacesBadge: 'Ersetzt',
    restore: 'Sicherung einspielen',
    restored: 'Sicherung eingespielt',
    failed: 'Die Sicherung ließ sich nicht einspielen. Vielleicht ist die Datei beschädigt oder der Speicher voll.',
  },
  share: {
    title: 'Teilen',
    file: 'Datei teilen',
    qrCode: 'QR-Code für {{name}}',
    message_one: '{{count}} Paar. Dein Fortschritt bleibt privat. Tippe auf dem anderen Handy auf „Scannen“.',
    message_other: '{{count}} Paare. Dein Fortschritt bleibt privat. Tippe auf dem anderen Handy auf „Scannen“.',
    dense: 'Dieser Code ist sehr fein. Lässt er sich nicht scannen, teile die Datei.',
    tooLarge: {
      title: 'Zu lang für einen Code',
      message: 'Teile „{{name}}“ stattdessen als Datei. Dein Fortschritt bleibt privat.',
    },
  },
  scan: {
    hint: 'Öffne die Liste auf dem anderen Handy und tippe auf „Teilen“. Halte den Code dann in den Rahmen.',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    requestable: {
      title: 'Geteilte Liste scannen',
      message: 'Die Kamera liest nur den Code. Es wird kein Bild gespeichert.',
    },
    denied: {
      title: 'Die Kamera ist aus',
      message: 'Erlaube die Kamera in den Handy-Einstellungen oder lass dir die Liste als Datei schicken.',
    },
    invalid: {
      title: 'Kein Listen-Code',
      message: 'Der Scan läuft weiter. Nimm den Code, den diese App unter „Teilen“ zeigt.',
    },
    newerVersion: {
      title: 'Aus einer neueren Version',
      message: 'Aktualisiere diese App und scanne den Code dann erneut.',
    },
  },
};
