export const PRACTICE_MESSAGES = {
  modes: {
    ACTIVE: {
      name: 'Active',
      description: 'Say the answer out loud.',
    },
    AMBIENT: {
      name: 'Ambient',
      description: 'Listen and recall silently.',
    },
    FOLLOW: {
      name: 'Follow',
      description: 'Hear it, then say it back.',
    },
    TAP: {
      name: 'Tap',
      description: 'Pick from four. No sound.',
    },
  },
  modePicker: {
    title: 'How do you want to practise?',
    mode: 'Mode',
    start: 'Start',
    length: 'Session length',
    allDue: 'All due · {{count, number}}',
    nothingDue: 'Nothing is due, so this is extra practice.',
    recallPause: 'Recall pause',
    seconds: '{{seconds}} seconds',
    tooFewPairs: 'Needs at least {{minimum}} pairs.',
    tooFewAnswers: 'Needs at least {{minimum}} different answers.',
    noRecognition: 'This phone can’t recognise spoken {{language}}.',
    deviceLanguage: 'A side set to “Other/none” uses your phone’s language, {{language}}.',
    noVoice: {
      title: 'No voice installed for {{languages}}',
      message: 'That text is shown but not spoken, so keep your screen in view. Settings shows how to add a voice.',
    },
    otherDirection: {
      message: 'This phone does recognise {{language}}, so you can speak your answers in that direction.',
      action: 'Answer in {{language}}',
    },
  },
  start: {
    useTap: 'Use Tap',
    useAmbient: 'Use Ambient',
    useAmbientPro: 'Use Ambient · Pro',
    allowOnline: 'Allow online recognition',
    onlineDenied: 'Allow the microphone and speech recognition in your phone’s settings first.',
    microphone: {
      title: 'The microphone is off',
      message: '{{mode}} needs it to hear your answers. Nothing is recorded. These modes work without it:',
    },
    audio: {
      title: 'Sound isn’t available',
      message: 'A call or another app is using the speaker or the microphone. Try again when it has finished.',
    },
    download: {
      title: 'Download {{language}} recognition?',
      message:
        'After one download, your phone understands {{language}} offline. Online recognition works at once, but sends what you say to Google.',
      action: 'Download',
      started: 'Your phone is handling the download. Start again when it has finished.',
      failed: 'The download failed. Check your connection and try again.',
    },
    online: {
      title: 'Recognise {{language}} online?',
      message:
        'This phone can’t recognise {{language}} by itself. If you allow it, what you say is sent to Apple or Google to be turned into text. You can turn this off in Settings.',
    },
  },
  session: {
    progress: 'Pair {{position}} of {{total}}',
    pause: 'Pause',
    resume: 'Resume',
    stop: 'Stop',
    skip: 'Skip',
    speaking: 'Speaking',
    listening: 'Listening',
    repeating: 'Say it back',
    recalling: 'Think of the answer',
    correct: 'Correct',
    skipped: 'Skipped',
    noAnswer: 'No answer',
    heard: 'Heard “{{heard}}”',
    wrongChoice: 'Not quite. The answer is {{answer}}.',
    regrade: 'I was right',
    regradePrevious: 'I was right on the last one',
    commandHint: 'You can say “{{repeat}}”, “{{skip}}” or “{{pause}}”',
    lockHint: 'Keeps going with the screen locked',
    tapPaused: 'Your answers so far are saved.',
    discardSilences: 'Don’t count those three',
    onlineOffer:
      'Your phone can’t recognise this language by itself. Online recognition sends what you say to Apple or Google.',
    pauses: {
      user: {
        title: 'Paused',
        message: 'Resume here, on the lock screen or with your headset button.',
      },
      interruption: {
        title: 'Paused',
        message: 'A call, another app or your headphones paused the session. You’ll carry on where you left off.',
      },
      silence: {
        title: 'Still there?',
        message: 'No answers came through, so the session is paused.',
      },
      'speech-failed': {
        title: 'The voice stopped',
        message: 'Your phone’s voice isn’t responding.',
      },
      'recognition-failed': {
        title: 'Couldn’t listen',
        message: 'Speech recognition stopped working. This pair hasn’t been graded.',
      },
      'recognition-unavailable': {
        title: 'Recognition isn’t available',
        message: 'Your phone can’t recognise this language right now. Check that dictation is turned on for it.',
      },
      'microphone-unavailable': {
        title: 'The microphone stopped',
        message: 'The microphone couldn’t start. Unlock your phone to continue.',
      },
      'microphone-denied': {
        title: 'The microphone is off',
        message: 'Allow the microphone in your phone’s settings to continue.',
      },
      'storage-failed': {
        title: 'Couldn’t save',
        message: 'Your last answer wasn’t saved. Your phone may be out of storage.',
      },
      'unexpected-error': {
        title: 'Something went wrong',
        message: 'The session ran into a problem. Your answers so far are saved.',
      },
    },
  },
  announcements: {
    paused: 'Paused.',
    howToResume: 'To continue, press play on your headset, on the lock screen or in the app.',
    resumed: 'Resuming.',
    DONE: 'Session complete.',
    ABORTED: 'Session stopped.',
    score: '{{correctCount}} of {{itemCount}} correct.',
    heard_one: 'You heard one pair.',
    heard_other: 'You heard {{count}} pairs.',
  },
  summary: {
    titles: {
      perfect: 'All correct',
      good: 'Well done',
      poor: 'Good practice',
      heard: 'Session complete',
      stopped: 'Stopped early',
    },
    ofCorrect: 'of {{total}} correct',
    pairsHeard_one: 'pair heard',
    pairsHeard_other: 'pairs heard',
    nextReview_one: 'Next review: {{count}} pair {{day}}',
    nextReview_other: 'Next review: {{count}} pairs {{day}}',
    ungraded: 'Try Active next, to see what stuck.',
    practised: 'practised',
    minutes: 'minutes',
    missed: 'Missed',
    chose: 'Chose “{{heard}}”',
    regradeItem: 'I was right: {{prompt}}',
    retry: 'Practise missed again',
  },
} as const;
