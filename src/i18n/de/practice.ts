export const PRACTICE_MESSAGES = {
  modes: {
    ACTIVE: {
      name: 'Aktiv',
      description: 'Sag die Antwort laut.',
    },
    AMBIENT: {
      name: 'Nebenbei',
      description: 'Zuhören und still erinnern.',
    },
    FOLLOW: {
      name: 'Echo',
      description: 'Anhören und nachsprechen.',
    },
    TAP: {
      name: 'Tippen',
      description: 'Eine aus vier. Ohne Ton.',
    },
  },
  modePicker: {
    title: 'Wie möchtest du üben?',
    mode: 'Modus',
    start: 'Start',
    length: 'Länge der Runde',
    allDue: 'Fällige · {{count, number}}',
    nothingDue: 'Nichts ist fällig, du übst also zusätzlich.',
    recallPause: 'Denkpause',
    seconds: '{{seconds}} Sekunden',
    tooFewPairs: 'Braucht mindestens {{minimum}} Paare.',
    tooFewAnswers: 'Braucht mindestens {{minimum}} verschiedene Antworten.',
    noRecognition: 'Dieses Handy erkennt kein gesprochenes {{language}}.',
    deviceLanguage: 'Eine Seite mit „Sonstige“ nutzt die Sprache deines Handys: {{language}}.',
    noVoice: {
      title: 'Keine Stimme für {{languages}} installiert',
      message:
        'Dieser Text wird angezeigt, aber nicht gesprochen. In den Einstellungen steht, wie du eine Stimme hinzufügst.',
    },
    otherDirection: {
      message: 'Dieses Handy erkennt {{language}}. In dieser Richtung kannst du deine Antworten sprechen.',
      action: 'Auf {{language}} antworten',
    },
  },
  start: {
    useTap: 'Mit „Tippen“ üben',
    useAmbient: '„Nebenbei“ üben',
    useAmbientPro: '„Nebenbei“ üben · Pro',
    allowOnline: 'Online-Erkennung erlauben',
    onlineDenied: 'Erlaube zuerst Mikrofon und Spracherkennung in den Handy-Einstellungen.',
    microphone: {
      title: 'Das Mikrofon ist aus',
      message: '„{{mode}}“ braucht es, um dich zu hören. Es wird nichts aufgezeichnet. Diese Modi gehen auch ohne:',
    },
    audio: {
      title: 'Der Ton ist nicht verfügbar',
      message: 'Ein Anruf oder eine andere App nutzt gerade Lautsprecher oder Mikrofon. Versuche es danach erneut.',
    },
    download: {
      title: 'Erkennung für {{language}} laden?',
      message:
        'Nach einem Download versteht dein Handy {{language}} offline. Die Online-Erkennung geht sofort, sendet aber an Google, was du sagst.',
      action: 'Herunterladen',
      started: 'Dein Handy kümmert sich um den Download. Starte erneut, wenn er fertig ist.',
      failed: 'Der Download ist fehlgeschlagen. Prüfe deine Verbindung und versuche es erneut.',
    },
    online: {
      title: '{{language}} online erkennen?',
      message:
        'Dieses Handy kann {{language}} nicht selbst erkennen. Wenn du es erlaubst, wird das Gesagte an Apple oder Google gesendet und dort in Text umgewandelt. Du kannst das in den Einstellungen abschalten.',
    },
  },
  session: {
    progress: 'Paar {{position}} von {{total}}',
    pause: 'Pause',
    resume: 'Fortsetzen',
    stop: 'Beenden',
    skip: 'Auslassen',
    speaking: 'Hör zu',
    listening: 'Sprich jetzt',
    repeating: 'Sprich nach',
    recalling: 'Denk an die Antwort',
    correct: 'Richtig',
    skipped: 'Ausgelassen',
    noAnswer: 'Keine Antwort',
    heard: '„{{heard}}“ gehört',
    wrongChoice: 'Nicht ganz. Die Antwort ist {{answer}}.',
    regrade: 'Das war richtig',
    regradePrevious: 'Die letzte Antwort war richtig',
    commandHint: 'Du kannst „{{repeat}}“, „{{skip}}“ oder „{{pause}}“ sagen',
    lockHint: 'Läuft bei gesperrtem Bildschirm weiter',
    tapPaused: 'Deine bisherigen Antworten sind gespeichert.',
    discardSilences: 'Diese drei nicht werten',
    onlineOffer:
      'Dein Handy kann diese Sprache nicht selbst erkennen. Die Online-Erkennung sendet an Apple oder Google, was du sagst.',
    pauses: {
      user: {
        title: 'Pausiert',
        message: 'Setze hier, auf dem Sperrbildschirm oder mit der Headset-Taste fort.',
      },
      interruption: {
        title: 'Pausiert',
        message:
          'Ein Anruf, eine andere App oder deine Kopfhörer haben die Runde pausiert. Es geht an derselben Stelle weiter.',
      },
      silence: {
        title: 'Bist du noch da?',
        message: 'Es kamen keine Antworten an, deshalb ist die Runde pausiert.',
      },
      'speech-failed': {
        title: 'Die Stimme ist verstummt',
        message: 'Die Sprachausgabe deines Handys reagiert nicht.',
      },
      'recognition-failed': {
        title: 'Zuhören fehlgeschlagen',
        message: 'Die Spracherkennung ist ausgefallen. Dieses Paar wurde nicht gewertet.',
      },
      'recognition-unavailable': {
        title: 'Erkennung nicht verfügbar',
        message:
          'Dein Handy erkennt diese Sprache gerade nicht. Prüfe, ob die Diktierfunktion dafür eingeschaltet ist.',
      },
      'microphone-unavailable': {
        title: 'Das Mikrofon ist ausgefallen',
        message: 'Das Mikrofon konnte nicht starten. Entsperre dein Handy, um weiterzumachen.',
      },
      'microphone-denied': {
        title: 'Das Mikrofon ist aus',
        message: 'Erlaube das Mikrofon in den Handy-Einstellungen, um weiterzumachen.',
      },
      'storage-failed': {
        title: 'Speichern fehlgeschlagen',
        message: 'Deine letzte Antwort wurde nicht gespeichert. Vielleicht ist der Speicher voll.',
      },
      'unexpected-error': {
        title: 'Etwas ist schiefgelaufen',
        message: 'In der Runde gab es ein Problem. Deine bisherigen Antworten sind gespeichert.',
      },
    },
  },
  announcements: {
    paused: 'Pausiert.',
    howToResume: 'Zum Fortsetzen drücke Play am Headset, auf dem Sperrbildschirm oder in der App.',
    resumed: 'Es geht weiter.',
    DONE: 'Runde geschafft.',
    ABORTED: 'Runde beendet.',
    score: '{{correctCount}} von {{itemCount}} richtig.',
    heard_one: 'Du hast ein Paar gehört.',
    heard_other: 'Du hast {{count}} Paare gehört.',
  },
  summary: {
    titles: {
      perfect: 'Alles richtig',
      good: 'Gut gemacht',
      poor: 'Dranbleiben lohnt sich',
      heard: 'Runde geschafft',
      stopped: 'Vorzeitig beendet',
    },
    ofCorrect: 'von {{total}} richtig',
    pairsHeard_one: 'Paar gehört',
    pairsHeard_other: 'Paare gehört',
    nextReview_one: 'Als Nächstes: {{count}} Paar {{day}}',
    nextReview_other: 'Als Nächstes: {{count}} Paare {{day}}',
    ungraded: 'Probiere als Nächstes „Aktiv“ und sieh, was sitzt.',
    practised: 'geübt',
    minutes: 'Minuten',
    missed: 'Nicht gewusst',
    chose: '„{{heard}}“ gewählt',
    regradeItem: 'Das war richtig: {{prompt}}',
    retry: 'Fehler noch einmal üben',
  },
};
