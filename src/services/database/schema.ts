import { DEFAULT_SETTINGS } from '../../domain/settings';
import { inTransaction, placeholders, type SqlConnection } from './connection';
import { settingsColumns } from './rows';

export type Migration = (sql: SqlConnection) => Promise<void>;

const DATE = `date TEXT NOT NULL
  CHECK (date IS date(date, '+0 days') AND date BETWEEN '1900-01-01' AND '2999-12-31')`;
const GLUCOSE_SLOTS = `'before_breakfast', 'after_breakfast', 'before_lunch', 'after_lunch',
  'before_dinner', 'after_dinner', 'bedtime'`;
const DOSE_SLOTS = `'breakfast', 'lunch', 'dinner', 'bedtime'`;
const GLUCOSE_VALUE = 'value BETWEEN 20 AND 600 AND value = round(value)';
const HALF_STEPS = 'value * 2 = round(value * 2)';

// Limits are spelled out, not taken from the domain: a released step must never change.
const FIRST_TABLES = `
CREATE TABLE Medication (
  id INTEGER PRIMARY KEY CHECK (id > 0),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  kind TEXT NOT NULL CHECK (kind IN ('medication', 'insulin')),
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
  lastMode TEXT NOT NULL DEFAULT 'check' CHECK (lastMode IN ('check', 'number')),
  UNIQUE (kind, name)
) STRICT;

CREATE TABLE Reading (
  id INTEGER PRIMARY KEY,
  ${DATE},
  type TEXT NOT NULL,
  slot TEXT NOT NULL,
  value REAL,
  checked INTEGER NOT NULL CHECK (checked = (value IS NULL)),
  medicationId INTEGER REFERENCES Medication (id),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  CHECK (value IS NOT NULL OR type = 'medication'),
  CHECK (CASE type
    WHEN 'glucose' THEN slot IN (${GLUCOSE_SLOTS}) AND medicationId IS NULL AND ${GLUCOSE_VALUE}
    WHEN 'insulin' THEN slot IN (${DOSE_SLOTS}) AND value BETWEEN 0 AND 100 AND ${HALF_STEPS}
    WHEN 'medication' THEN slot IN (${DOSE_SLOTS}) AND medicationId IS NOT NULL
      AND (value IS NULL OR (value BETWEEN 0 AND 99 AND ${HALF_STEPS}))
    WHEN 'weight' THEN slot = 'none' AND medicationId IS NULL AND value BETWEEN 20 AND 300
    ELSE 0 END)
) STRICT;

-- NULLs never collide in a unique index, so the key must not hold one.
CREATE UNIQUE INDEX ReadingPlace ON Reading (date, type, slot, ifnull(medicationId, 0));
CREATE INDEX ReadingByType ON Reading (type, date);

CREATE TABLE ExtraCheck (
  id INTEGER PRIMARY KEY,
  ${DATE},
  time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
  slot TEXT NOT NULL CHECK (slot IN ('none', ${GLUCOSE_SLOTS})),
  value REAL NOT NULL CHECK (${GLUCOSE_VALUE}),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX ExtraCheckByDate ON ExtraCheck (date);

CREATE TABLE DayMemo (
  ${DATE} PRIMARY KEY,
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 50),
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE Settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  glucoseUnit TEXT NOT NULL CHECK (glucoseUnit IN ('mg/dL', 'mmol/L')),
  weightUnit TEXT NOT NULL CHECK (weightUnit IN ('kg', 'lb')),
  lowLimit INTEGER NOT NULL CHECK (lowLimit >= 20),
  fastingExcellentMax INTEGER NOT NULL CHECK (fastingExcellentMax > lowLimit),
  fastingGoodMax INTEGER NOT NULL CHECK (fastingGoodMax > fastingExcellentMax),
  fastingFairMax INTEGER NOT NULL CHECK (fastingFairMax > fastingGoodMax AND fastingFairMax <= 600),
  postExcellentMax INTEGER NOT NULL CHECK (postExcellentMax > lowLimit),
  postGoodMax INTEGER NOT NULL CHECK (postGoodMax > postExcellentMax),
  postFairMax INTEGER NOT NULL CHECK (postFairMax > postGoodMax AND postFairMax <= 600),
  graphRange TEXT NOT NULL CHECK (graphRange IN ('1w', '1m', '3m', '6m', '1y')),
  graphTypes TEXT NOT NULL,
  listTypes TEXT NOT NULL,
  halfUnitPen INTEGER NOT NULL,
  theme TEXT NOT NULL,
    language TEXT NOT NULL,
  textSize INTEGER NOT NULL,
  personName TEXT NOT NULL,
  largePrint INTEGER NOT NULL,
    summaryPage INTEGER NOT NULL,
  schemaVersion INTEGER NOT NULL DEFAULT 1
) STRICT;
`;

const createTables: Migration = async (sql) => {
  await sql.execAsync(FIRST_TABLES);
  const { names, values } = settingsColumns(DEFAULT_SETTINGS);
  await sql.runAsync(
    `INSERT INTO Settings (${names.join(', ')}) VALUES (${placeholders(names.length)})`,
    values,
  );
};

/** Step n takes a database from version n to n + 1. Launch and restore climb the same ladder. */
export const MIGRATIONS: readonly Migration[] = [createTables];

/** The logbook was written by a later release, so this one must leave it alone. */
export class NewerVersionError extends Error {}

/** 0 for a database with nothing in it. Rejects for one that is not a logbook. */
export async function readVersion(sql: SqlConnection): Promise<number> {
  if ((await sql.getAllAsync('SELECT 1 FROM sqlite_master LIMIT 1', [])).length === 0) return 0;
  const rows = await sql.getAllAsync<{ schemaVersion: number }>(
    'SELECT schemaVersion FROM Settings LIMIT 2',
    [],
  );
  const version = rows[0]?.schemaVersion ?? 0;
  if (rows.length !== 1 || !Number.isInteger(version) || version < 1) throw new Error('No schema version');
  return version;
}

/** Climbs one version at a time, each in its own transaction. */
export async function migrate(sql: SqlConnection, ladder = MIGRATIONS): Promise<void> {
  const found = await readVersion(sql);
  if (found > ladder.length) throw new NewerVersionError();
  for (const [offset, step] of ladder.slice(found).entries()) {
    await inTransaction(sql, async () => {
      await step(sql);
      await sql.runAsync('UPDATE Settings SET schemaVersion = ?', [found + offset + 1]);
    });
  }
}
