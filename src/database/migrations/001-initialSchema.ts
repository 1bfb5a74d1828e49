const UUID_V4 = `lower(
  hex(randomblob(4)) || '-' || hex(randomblob(2)) || '-4' || substr(hex(randomblob(2)), 2) || '-' ||
  substr('89ab', 1 + (random() & 3), 1) || substr(hex(randomblob(2)), 2) || '-' || hex(randomblob(6))
)`;

// Each attempt holds three ids, so 80 bits instead of a UUID make the database and its backup much smaller.
const SHORT_ID = 'lower(hex(randomblob(10)))';

const checkIsoTime = (column: string) => `CHECK (${column} IS strftime('%Y-%m-%dT%H:%M:%fZ', ${column}))`;

export const INITIAL_SCHEMA = [
  `CREATE TABLE list (
    id TEXT PRIMARY KEY DEFAULT (${UUID_V4}),
    name TEXT NOT NULL CHECK (name <> '' AND length(name) <= 80),
    langA TEXT,
    langB TEXT,
    direction TEXT NOT NULL CHECK (direction IN ('AB', 'BA', 'MIXED')),
    sourcePackId TEXT,
    createdAt TEXT NOT NULL ${checkIsoTime('createdAt')},
    updatedAt TEXT NOT NULL ${checkIsoTime('updatedAt')}
  ) STRICT`,

  `CREATE TABLE pair (
    id TEXT PRIMARY KEY DEFAULT (${SHORT_ID}),
    listId TEXT NOT NULL REFERENCES list ON DELETE CASCADE,
    a TEXT NOT NULL CHECK (a <> '' AND length(a) <= 200),
    b TEXT NOT NULL CHECK (b <> '' AND length(b) <= 200),
    note TEXT CHECK (length(note) <= 300),
    position INTEGER NOT NULL,
    box INTEGER NOT NULL DEFAULT 0 CHECK (box BETWEEN 0 AND 5),
    dueAt TEXT NOT NULL ${checkIsoTime('dueAt')},
    lastResult TEXT NOT NULL DEFAULT 'NONE' CHECK (lastResult IN ('CORRECT', 'WRONG', 'NONE')),
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX pairByPosition ON pair (listId, position)',
  'CREATE INDEX pairBySchedule ON pair (listId, box, dueAt)',

  `CREATE TABLE session (
    id TEXT PRIMARY KEY DEFAULT (${SHORT_ID}),
    listId TEXT NOT NULL REFERENCES list ON DELETE CASCADE,
    mode TEXT NOT NULL CHECK (mode IN ('ACTIVE', 'AMBIENT', 'FOLLOW', 'TAP')),
    startedAt TEXT NOT NULL ${checkIsoTime('startedAt')},
    endedAt TEXT ${checkIsoTime('endedAt')},
    state TEXT NOT NULL CHECK (state IN ('RUNNING', 'PAUSED', 'DONE', 'ABORTED')),
    itemCount INTEGER NOT NULL CHECK (itemCount >= correctCount + wrongCount),
    correctCount INTEGER NOT NULL CHECK (correctCount >= 0),
    wrongCount INTEGER NOT NULL CHECK (wrongCount >= 0),
    isRetry INTEGER NOT NULL CHECK (isRetry IN (0, 1)),
    localDate TEXT NOT NULL CHECK (localDate IS date(localDate))
  ) STRICT`,
  'CREATE INDEX sessionByList ON session (listId)',
  'CREATE INDEX sessionByDate ON session (localDate, itemCount)',

  `CREATE TABLE attempt (
    id TEXT PRIMARY KEY DEFAULT (${SHORT_ID}),
    sessionId TEXT NOT NULL REFERENCES session ON DELETE CASCADE,
    pairId TEXT NOT NULL REFERENCES pair ON DELETE CASCADE,
    answerSide TEXT NOT NULL CHECK (answerSide IN ('a', 'b')),
    heard TEXT,
    result TEXT NOT NULL CHECK (result IN ('CORRECT', 'WRONG', 'SKIPPED')),
    at TEXT NOT NULL ${checkIsoTime('at')},
    previousBox INTEGER NOT NULL CHECK (previousBox BETWEEN 0 AND 5),
    previousDueAt TEXT NOT NULL ${checkIsoTime('previousDueAt')},
    previousResult TEXT NOT NULL CHECK (previousResult IN ('CORRECT', 'WRONG', 'NONE'))
  ) STRICT`,
  'CREATE INDEX attemptBySession ON attempt (sessionId, result)',
  'CREATE INDEX attemptByPair ON attempt (pairId)',
  "CREATE INDEX wrongAttemptByPair ON attempt (pairId) WHERE result = 'WRONG'",

  'CREATE TABLE setting (key TEXT PRIMARY KEY, value TEXT NOT NULL CHECK (json_valid(value))) STRICT',

  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    pro INTEGER NOT NULL CHECK (pro = 0 OR (pro = 1 AND receiptId IS NOT NULL)),
    receiptId TEXT,
    signature TEXT CHECK ((signature IS NULL) = (receiptId IS NULL)),
    purchasedAt TEXT ${checkIsoTime('purchasedAt')},
    pendingReference TEXT
  ) STRICT`,
  'INSERT INTO entitlement (id, pro) VALUES (1, 0)',

  'CREATE TABLE dailyUsage (date TEXT PRIMARY KEY, sessionsStarted INTEGER NOT NULL CHECK (sessionsStarted >= 0)) STRICT',
];
