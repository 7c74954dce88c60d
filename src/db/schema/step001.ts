/** Frozen once released: a change to the schema is a new step. */
export const STEP_001 = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL DEFAULT 'system',
    weekStart INTEGER NOT NULL DEFAULT 1,
    dayStartHour INTEGER NOT NULL DEFAULT 0,
    updatedAt INTEGER,
    proActive INTEGER NOT NULL DEFAULT 0,
    proCheckedAt INTEGER,
    lastBackupAt INTEGER,
    unexportedSince INTEGER,
    erasePending INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'INSERT INTO settings (id) VALUES (1)',

  `CREATE TABLE groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,

  // Entries reference the integer parameterKey, which keeps their indexes small.
  `CREATE TABLE parameters (
    parameterKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    unit TEXT,
    min REAL,
    max REAL,
    decimals INTEGER NOT NULL,
    duration INTEGER NOT NULL,
    options TEXT,
    aggregation TEXT NOT NULL,
    color TEXT NOT NULL,
    groupId TEXT REFERENCES groups (id) ON DELETE SET NULL,
    archived INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE parameterTags (
    parameterId TEXT NOT NULL REFERENCES parameters (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (parameterId, tagId)
  ) STRICT`,

  // scaledValue is in ten-thousandths. hour is the wall-clock hour, NULL for a date-only entry.
  // day already includes settings.dayStartHour and is rewritten when that changes.
  `CREATE TABLE entries (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    parameterKey INTEGER NOT NULL REFERENCES parameters (parameterKey) ON DELETE CASCADE,
    instantMs INTEGER NOT NULL,
    offsetMinutes INTEGER NOT NULL,
    day INTEGER NOT NULL,
    hour INTEGER,
    scaledValue INTEGER,
    textValue TEXT,
    note TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX entriesByDay ON entries (parameterKey, day, instantMs, scaledValue, hour)',
  'CREATE INDEX entriesByInstant ON entries (parameterKey, instantMs)',
  'CREATE INDEX entriesWithText ON entries (parameterKey, day, textValue) WHERE textValue IS NOT NULL',
  'CREATE INDEX entriesWithNote ON entries (parameterKey, day, note) WHERE note IS NOT NULL',

  `CREATE TABLE goals (
    id TEXT PRIMARY KEY,
    parameterId TEXT NOT NULL REFERENCES parameters (id) ON DELETE CASCADE,
    comparison TEXT NOT NULL,
    target REAL NOT NULL,
    period TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT,
    active INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    parameterId TEXT REFERENCES parameters (id) ON DELETE CASCADE,
    groupId TEXT REFERENCES groups (id) ON DELETE CASCADE,
    time TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    notificationIds TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    CHECK ((parameterId IS NULL) <> (groupId IS NULL))
  ) STRICT`,

  `CREATE TABLE dashboardCards (
    id TEXT PRIMARY KEY,
    parameterId TEXT NOT NULL REFERENCES parameters (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    period TEXT NOT NULL,
    position INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE chartPresets (
    id TEXT PRIMARY KEY,
    name TEXT,
    parameterIds TEXT NOT NULL,
    colors TEXT NOT NULL,
    chartType TEXT NOT NULL,
    rangeDays INTEGER NOT NULL,
    startDate TEXT,
    endDate TEXT,
    bucket TEXT,
    hourlyMetric TEXT NOT NULL,
    legendPosition TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE widgetConfigs (
    id TEXT PRIMARY KEY,
    parameterId TEXT NOT NULL REFERENCES parameters (id) ON DELETE CASCADE,
    display TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,
];
