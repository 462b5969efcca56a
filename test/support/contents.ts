import { sampleLogbook } from '../../dev/sample/logbook';
import { ALL_TIME } from '../../src/domain/days';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { insertMedications, insertRecords } from '../../src/services/database/bulk';
import { connect, openSqlite } from './sqlite';

export const sampleContents = (days, seed = 1) => ({
  settings: DEFAULT_SETTINGS,
  ...sampleLogbook('2026-03-14', days, seed),
});

export const contentsOf = async (logbook) => ({
  ...(await logbook.readProfile()),
  records: await logbook.readPeriod(ALL_TIME),
});

export async function openFilled({ settings, medications, records }) {
  const opened = await openSqlite();
  await opened.logbook.updateSettings(settings);
  await insertMedications(opened.sql, medications);
  await insertRecords(opened.sql, records);
  return opened;
}

/** A backup of the contents, after some SQL has been run on it. */
export async function backupOf(contents, tampering = '') {
  const copy = await connect(await (await openFilled(contents)).sql.serializeAsync());
  await copy.execAsync(tampering);
  return copy.serializeAsync();
}

/** Fills the app in the browser with the contents, as a user would, and ends on Main. */
export async function restoreLogbook(app, contents) {
  await app.tap('Export');
  await app.give('Restore database', { name: 'backup.sqlite', bytes: await backupOf(contents) });
  await app.tap('Restore');
  await app.control('Sevenpoint', 'heading').waitFor();
}
