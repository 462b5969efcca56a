import type { Database, SqlConnection } from '../database/connection';
import type { Logbook } from './logbook';
import * as profile from './profileSql';
import * as reads from './readSql';
import * as writes from './writeSql';

/** The logbook on SQLite. Every call goes through the database's queue; each write is one transaction. */
export function createSqliteLogbook(database: Database): Logbook {
  const through =
    (run: Database['read']) =>
    <Args extends unknown[], Result>(work: (sql: SqlConnection, ...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      run((sql) => work(sql, ...args));
  const read = through(database.read);
  const write = through(database.write);

  return {
    readProfile: read(profile.readProfile),
    updateSettings: write(profile.updateSettings),
    addMedication: write(profile.addMedication),
    renameMedication: write(profile.renameMedication),
    retireMedication: write(profile.retireMedication),
    countDoses: read(profile.countDoses),
    saveReading: write(writes.saveReading),
    addReadings: write(writes.addReadings),
    saveExtraCheck: write(writes.saveExtraCheck),
    saveMemo: write(writes.saveMemo),
    remove: write(writes.remove),
    find: read(reads.find),
    previous: read(reads.previous),
    latestDoses: read(reads.latestDoses),
    readPeriod: read(reads.readPeriod),
    extent: read(reads.extent),
    recordedDays: read(reads.recordedDays),
  };
}
