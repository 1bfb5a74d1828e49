export const TRANSFER_MESSAGES = {
  import: {
    title: 'Import',
    heading: 'Bring a list in',
    formats: 'From a spreadsheet, Anki, Quizlet or a friend. You’ll see a preview first.',
    pickFile: 'Choose file',
    pasteLabel: 'Paste text, one pair per line',
    pastePlaceholder: 'der Hund, dog\ndie Katze, cat',
    previewText: 'Preview',
    pastedText: 'Pasted text',
    sharedFile: 'Shared file',
    defaultName: 'Imported list',
    startOver: 'Start over',
    reading: {
      title: 'Reading your list',
      message: 'A large deck can take a few seconds.',
    },
    counts_one: '{{count, number}} row · {{importedCount, number}} imported, {{skippedCount, number}} skipped',
    counts_other: '{{count, number}} rows · {{importedCount, number}} imported, {{skippedCount, number}} skipped',
    column: 'Column {{number}}',
    noColumn: 'None',
    noteColumn: 'Note',
    swapSides: 'Swap sides',
    showMorePairs: 'Show more pairs',
    showMoreRows: 'Show more rows',
    destination: 'List',
    saveTo: 'Save to',
    newList: 'A new list',
    format: 'Format',
    delimiter: 'Separator between sides',
    rowDelimiter: 'Separator between pairs',
    customDelimiter: '{{label}} (custom)',
    delimiters: {
      tab: 'Tab',
      comma: 'Comma',
      semicolon: 'Semicolon',
      pipe: 'Vertical bar',
      dash: 'Dash',
      lineBreak: 'New line',
      blankLine: 'Blank line',
      custom: 'Custom',
    },
    header: {
      title: 'Header row',
      message: 'The first row names the columns.',
    },
    html: {
      title: 'Remove HTML',
      message: 'Keeps the text and drops its formatting.',
    },
    ambiguity: {
      title: 'Check the pairs below',
      delimiter: {
        message: 'Every line also has “{{delimiter}}”, which could separate its sides.',
        action: 'Split at “{{delimiter}}”',
      },
      lineBreak: {
        message: 'These lines come in twos, so each could be one side of a pair.',
        action: 'Read one side per line',
      },
      romanization: {
        message: 'Side B could be the pronunciation, and the note the translation.',
        action: 'Swap side B and note',
      },
    },
    skipped_one: '{{count, number}} row skipped',
    skipped_other: '{{count, number}} rows skipped',
    skipReasons: {
      'empty-a': 'Row {{rowNumber}} has no side A.',
      'empty-b': 'Row {{rowNumber}} has no side B.',
      'too-long-a': 'Row {{rowNumber}}: side A is over {{limit}} characters.',
      'too-long-b': 'Row {{rowNumber}}: side B is over {{limit}} characters.',
      'image-occlusion': 'Row {{rowNumber}} is a picture card.',
    },
    notesOmitted_one: '{{count, number}} note left out',
    notesOmitted_other: '{{count, number}} notes left out',
    noteTooLong: 'Row {{rowNumber}}: the note is over {{limit}} characters.',
    duplicates_one: '{{count, number}} duplicate merged.',
    duplicates_other: '{{count, number}} duplicates merged.',
    create_one: 'Create list with {{count, number}} pair',
    create_other: 'Create list with {{count, number}} pairs',
    add_one: 'Add {{count, number}} pair',
    add_other: 'Add {{count, number}} pairs',
    added_one: '{{count, number}} pair added.',
    added_other: '{{count, number}} pairs added.',
    alreadyInList_one: '{{count, number}} was already in the list.',
    alreadyInList_other: '{{count, number}} were already in the list.',
    helpTitle: 'How to export from',
    help: {
      anki: {
        name: 'Anki',
        steps:
          'Open the deck’s menu and choose Export. Pick “Anki Deck Package” without media, or “Notes in Plain Text”. Then choose that file here.',
      },
      quizlet: {
        name: 'Quizlet',
        steps:
          'On the Quizlet website, open a set that you created and choose Export in its menu. Copy the text and paste it here.',
      },
      spreadsheet: {
        name: 'Excel, Numbers or Sheets',
        steps:
          'Put side A in one column and side B in the next. Copy the cells and paste them here, or save the sheet as “CSV UTF-8” and choose that file.',
      },
      googleTranslate: {
        name: 'Google Translate',
        steps:
          'On the website, open your saved translations and export them to Google Sheets. Download the sheet as CSV and choose that file here.',
      },
      pleco: {
        name: 'Pleco',
        steps:
          'Open Import/Export and export your cards as a UTF-8 text file with their definitions. Then choose that file here.',
      },
    },
  },
  importErrors: {
    unreadable: {
      title: 'The file couldn’t be opened',
      message: 'Save it to your phone first, then choose it here.',
    },
    'unsupported-encoding': {
      title: 'Unsupported encoding',
      message:
        'This file isn’t UTF-8, so its letters could come out wrong. Save it again as “CSV UTF-8”, or paste its text here.',
    },
    'too-many-rows': {
      title: 'Too many rows',
      message:
        'There are {{rowCount, number}} rows, and the limit is {{limit, number}}. Split them into smaller lists.',
    },
    'no-pairs': {
      title: 'No pairs found',
      message: 'Each row needs two sides with a separator between them, such as a tab or a comma.',
    },
    corrupt: {
      title: 'The file is damaged',
      message: 'It may not have arrived whole. Export or download it again.',
    },
    'newer-version': {
      title: 'Made by a newer version',
      message: 'Update this app, then open the file again.',
    },
    'spreadsheet-workbook': {
      title: 'This is a workbook',
      message: 'In {{appName}}, save the sheet as “CSV UTF-8”, or copy its cells and paste them here.',
    },
    'other-app-archive': {
      title: 'This format isn’t supported',
      message: 'In {{appName}}, export your cards as CSV or text instead.',
    },
    'unsupported-format': {
      title: 'This isn’t a list',
      message: 'Choose a CSV, TSV or text file, an Anki deck, a shared list or a backup.',
    },
    'file-too-large': {
      title: 'The file is too large',
      message: 'The limit is {{megabytes}} MB. Split it into smaller files.',
    },
    'package-too-large': {
      title: 'The deck is too large',
      message: 'The limit is {{megabytes}} MB. Export it from Anki again with “Include media” turned off.',
    },
    'decompressed-too-large': {
      title: 'The deck is too large',
      message: 'Its cards unpack to more than {{megabytes}} MB. Export one deck at a time.',
    },
  },
  backup: {
    title: 'Backup',
    chooser: {
      title: 'Restore a backup',
      message: 'Choose the file that “Export all” made. You’ll see what’s in it before anything changes.',
    },
    exportedAt: 'Made on {{date, datetime(dateStyle: long)}}',
    lists_one: 'list',
    lists_other: 'lists',
    pairs_one: 'pair',
    pairs_other: 'pairs',
    sessions_one: 'session',
    sessions_other: 'sessions',
    keepsLists: 'These lists come back with their progress, along with your settings. The lists on this phone stay.',
    replaces_one:
      '{{count}} list on this phone goes back to how it was in the backup, and loses its later changes. Your other lists stay.',
    replaces_other:
      '{{count}} lists on this phone go back to how they were in the backup, and lose their later changes. Your other lists stay.',
    replacesBadge: 'Replaces',
    restore: 'Restore backup',
    restored: 'Backup restored',
    failed: 'The backup couldn’t be restored. The file may be damaged, or your phone out of storage.',
  },
  share: {
    title: 'Share',
    file: 'Share file',
    qrCode: 'QR code of {{name}}',
    message_one: '{{count}} pair. Your progress stays private.\nOn the other phone, tap Scan code.',
    message_other: '{{count}} pairs. Your progress stays private.\nOn the other phone, tap Scan code.',
    dense: 'This is a dense code. If it won’t scan, share the file instead.',
    tooLarge: {
      title: 'Too long for a QR code',
      message: 'Share “{{name}}” as a file instead. Your progress stays private.',
    },
  },
  scan: {
    hint: 'On the other phone, open the list and tap Share. Then hold its code in the frame.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    requestable: {
      title: 'Scan a shared list',
      message: 'The camera is only used to read the code. No picture is saved.',
    },
    denied: {
      title: 'The camera is off',
      message: 'Allow the camera in your phone’s settings, or ask for the list as a file.',
    },
    invalid: {
      title: 'Not a list code',
      message: 'Still scanning. Use the code on this app’s Share screen.',
    },
    newerVersion: {
      title: 'Made by a newer version',
      message: 'Update this app, then scan the code again.',
    },
  },
} as const;
