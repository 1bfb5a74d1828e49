export const SETTINGS_MESSAGES = {
  settings: {
    speechRate: 'Speech rate',
    getPro: 'Get or restore Pro',
    proOwned: 'You have Pro',
    proBenefits: 'Every mode, no daily limit',
    onlineRecognition: {
      title: 'Online recognition',
      message: 'Sends your speech to Apple or Google, only for languages that this phone can’t recognise by itself.',
    },
    voices: {
      title: 'Voices',
      caption: 'For your lists’ languages',
      loading: 'Looking for voices…',
      automatic: 'Automatic',
      automaticDetail: 'The best installed voice',
      numbered: 'Voice {{number}}',
      pickerTitle: '{{language}} voice',
      test: 'Test the {{language}} voice',
      missing: 'No voice installed',
      installIos:
        'In your iPhone’s Settings, open Accessibility, then Read & Speak or Spoken Content, then Voices. Download a voice if one is offered for this language.',
      installAndroid:
        'In your phone’s Settings, search for “Text-to-speech”. Open the engine’s settings and install the voice data for this language.',
    },
    reminder: {
      section: 'Reminder',
      title: 'Daily reminder',
      message: 'One notification a day.',
      time: 'Time',
      timeValue: '{{time, datetime(timeStyle: short)}}',
      denied: 'Allow notifications in your phone’s settings first.',
      notificationTitle: 'Time to practise',
      notificationBody: 'A few minutes out loud keeps it fresh.',
    },
    data: {
      title: 'Your data',
      export: 'Export all',
      exportDetail: 'Lists, progress and Pro, in one file',
      exporting: 'Preparing your backup…',
      restore: 'Restore a backup',
      delete: 'Delete all',
      deleteTitle: 'Delete everything?',
      deleteMessage:
        'All your lists, progress and settings will be deleted. There is no cloud copy, so this can’t be undone. If you have Pro, it stays.',
      deleteConfirm: 'Delete everything',
    },
  },
  upgrade: {
    title: 'Pay once.\nPractise for good.',
    subtitle: 'No subscription and no account.',
    reasons: {
      'daily-limit': 'You’ve used today’s free sessions',
      'locked-mode': 'That mode is part of Pro',
    },
    benefits: {
      unlimited: {
        title: 'Unlimited sessions',
        message: 'Free gives you three a day.',
      },
      ambient: {
        title: 'Ambient mode',
        message: 'Learn while you walk or cook.',
      },
      follow: {
        title: 'Follow mode',
        message: 'Hear each phrase and say it back.',
      },
    },
    buy: 'Buy Pro · {{price}}',
    inProgress: 'Waiting for your payment',
    restore: 'Restore purchase',
    restoreAction: 'Restore Pro',
    restoreHint: 'Enter the reference that you got with Pro. On your old phone, it’s in Settings.',
    restored: 'Pro is restored',
    reference: 'Purchase reference',
    referencePlaceholder: 'XXXX-XXXX-XXXX-XXXX-XXXX',
    copyReference: 'Copy purchase reference',
    referenceCopied: 'Reference copied',
    success: {
      title: 'You have Pro',
      message: 'Thank you. Practise as much as you like.',
      referenceHint: 'Keep this reference somewhere safe: it restores Pro on a new phone. It’s also in Settings.',
    },
    results: {
      unreachable: "Purchase couldn't be completed; you weren't charged unless you got a confirmation",
      declined: 'Payment declined',
      refused: 'That didn’t go through',
      cancelled: 'The payment wasn’t finished, so you haven’t been charged.',
      processing:
        'Your payment is being processed. Pro unlocks by itself once it has arrived. Your reference is {{reference}}.',
      refunded: 'This purchase was refunded, so it no longer unlocks Pro.',
      unpaid: 'This purchase was never paid for. Check the reference.',
      invalidReceipt:
        'The receipt couldn’t be verified. Update the app, then restore Pro with the reference {{reference}}.',
      notConfigured: 'Purchases aren’t available in this version of the app.',
      browserUnavailable: 'The payment page couldn’t open. Check that your phone has a web browser.',
      unknownReference: 'No purchase has this reference. Check it for typos.',
      malformedReference: 'A reference has 20 letters and digits.',
    },
  },
  about: {
    title: 'About and privacy',
    version: 'Version {{version}}',
    privacy: {
      title: 'Your data stays with you',
      message:
        'Lists, settings and progress are stored only on this phone. There is no account and no analytics. On an iPhone, your own device backup can include them. On Android, cloud backup is off.',
    },
    microphone: {
      title: 'Your voice',
      message:
        'Nothing is recorded: only the recognised text is kept. Speech is recognised on your phone. It goes to Apple or Google only if you allow online recognition.',
    },
    payment: {
      title: 'Buying Pro',
      message:
        'The app contacts our server only to buy or restore Pro. You pay on Stripe’s page, which collects its own details. We store no name, email address, card data or IP address.',
    },
    library: {
      title: 'How the library was made',
      message:
        'A language model wrote the packs. Of the words that public dictionaries cover, 95% were confirmed there, and the model reviewed the rest. The nursing sentences were translated back in a separate model pass. No native speaker has reviewed them. They teach language and are not clinical advice.',
    },
    credits: {
      title: 'Credits and licences',
      message:
        'Japanese readings: JMdict/EDICT, © Electronic Dictionary Research and Development Group (CC BY-SA 3.0, edrdg.org).\n\nNumber words: Unicode CLDR (Unicode License v3). English homophones: CMU Pronouncing Dictionary (BSD). English spellings: american-british-english-translator (MIT). Chinese: OpenCC (Apache 2.0) and pinyin-pro (MIT).\n\nThe packs were checked against Wiktionary, the Open Multilingual Wordnet, NorthEuraLex and the Ding dictionary.\n\nTypefaces: Manrope and Literata (SIL Open Font License). Icons: Lucide (ISC). Built with React Native and Expo (MIT).',
    },
  },
} as const;
