import fc from 'fast-check';
import { ALL_TIME } from '../../src/domain/days';
import { backUp, readBackupStatus } from '../../src/services/backup/backUp';
import { inspectBackup, MAX_BACKUP_BYTES } from '../../src/services/backup/inspect';
import { isDamaged, restore, restoreOverDamaged } from '../../src/services/backup/restore';
import { listSafetyCopies } from '../../src/services/backup/safetyCopies';
import { openLogbook } from '../../src/services/logbook/open';
import { memoryDevice } from '../fakes/memoryDevice';
import { anyLogbook } from '../support/arbitraries';
import { backupOf, contentsOf, openFilled, sampleContents } from '../support/contents';
import { createSaboteur } from '../support/saboteur';
import { openSqlite } from '../support/sqlite';

const PAGE = 16_384;
const OLD = sampleContents(3);
const NEW = { ...sampleContents(70, 2), settings: { ...OLD.settings, glucoseUnit: 'mmol/L' } };
const inspect = (bytes) => inspectBackup(memoryDevice().databases, bytes);

it('restores a backup of any logbook to that very logbook, settings included', async () => {
  await fc.assert(
    fc.asyncProperty(anyLogbook, anyLogbook, async (mine, other) => {
      const [source, target, device] = [await openFilled(mine), await openFilled(other), memoryDevice()];
      const { name } = await backUp(source.database, device);
      await restore(
        target.database,
        device.files.privateFolder,
        await inspect(await device.documents.read(name)),
      );
      const restored = await contentsOf(target.logbook);
      expect({ ...restored, records: new Set(restored.records) }).toEqual({
        ...mine,
        records: new Set(mine.records),
      });
    }),
    { numRuns: 40 },
  );
});

describe('a file that is not a valid backup', () => {
  const loosened = (table) =>
    `CREATE TABLE Loose AS SELECT * FROM ${table}; DROP TABLE ${table}; ALTER TABLE Loose RENAME TO ${table};`;

  it.each([
    ['random bytes', 'notDatabase', (good) => good.map((_, index) => (index * 7919) % 251)],
    ['an empty file', 'notDatabase', () => new Uint8Array()],
    [
      'a CSV',
      'notDatabase',
      () => new TextEncoder().encode('date,slot,type,medication,value,checked,memo\r\n'),
    ],
    ['the magic bytes alone', 'damaged', (good) => good.slice(0, 16)],
    ['a backup short by one byte', 'damaged', (good) => good.slice(0, -1)],
    ['a backup short by whole pages', 'damaged', (good) => good.slice(0, -2 * PAGE)],
    ['zeroed pages', 'damaged', (good) => good.fill(0, -3 * PAGE, -PAGE)],
    ['an oversized file', 'tooLarge', () => new Uint8Array(MAX_BACKUP_BYTES + 1)],
  ])('is refused: %s', async (_name, fault, spoil) => {
    await expect(inspect(spoil(await backupOf(NEW)))).rejects.toMatchObject({ fault });
  });

  it.each([
    ['otherApp', 'DROP TABLE Reading; DROP TABLE Settings; CREATE TABLE Songs (title)'],
    [
      'otherApp',
      'DROP TABLE Reading; DROP TABLE Settings; DROP TABLE DayMemo; DROP TABLE ExtraCheck; DROP TABLE Medication',
    ],
    ['otherApp', 'ALTER TABLE DayMemo RENAME TO Other; CREATE VIEW DayMemo AS SELECT * FROM Other'],
    ['otherApp', 'ALTER TABLE Reading DROP COLUMN updatedAt'],
    ['otherApp', 'DELETE FROM Settings'],
    ['otherApp', `${loosened('Settings')} INSERT INTO Settings SELECT * FROM Settings`],
    ['otherApp', 'UPDATE Settings SET schemaVersion = 0'],
    ['newer', 'UPDATE Settings SET schemaVersion = 2'],
    ['badRows', `${loosened('Reading')} UPDATE Reading SET value = 9000 WHERE id = 2`],
    ['badRows', `${loosened('Reading')} UPDATE Reading SET value = 'high' WHERE id = 2`],
    ['badRows', `${loosened('Reading')} UPDATE Reading SET date = '2026-02-30' WHERE id = 2`],
    ['badRows', `${loosened('Reading')} UPDATE Reading SET slot = 'bedtime' WHERE type = 'glucose'`],
    ['badRows', `${loosened('Reading')} UPDATE Reading SET id = 1`],
    ['badRows', `${loosened('DayMemo')} UPDATE DayMemo SET text = hex(zeroblob(26))`],
    ['badRows', `${loosened('Settings')} UPDATE Settings SET lowLimit = 200`],
    ['badRows', 'DELETE FROM Medication WHERE id = 3'],
    ['badRows', "UPDATE Settings SET graphTypes = 'all'"],
  ])('is refused as %s after: %s', async (fault, tampering) => {
    await expect(inspect(await backupOf(OLD, tampering))).rejects.toMatchObject({ fault });
  });
});

it('accepts what only Entry would refuse: emoji, future dates and half units', async () => {
  const tampering =
    "UPDATE DayMemo SET text = '😀', date = '2099-01-01'; UPDATE Reading SET value = 2.5 WHERE type = 'insulin'";
  expect((await inspect(await backupOf(OLD, tampering))).records).toHaveLength(OLD.records.length);
});

/** Runs a job again and again, failing its first call on SQLite or a folder, then its second, and so on. */
async function failEveryStep(job, check) {
  for (let step = 1; ; step++) {
    const device = memoryDevice();
    const saboteur = createSaboteur();
    const opened = await openLogbook(saboteur.wrap((await openFilled(OLD)).sql));
    await restore(opened.database, device.files.privateFolder, OLD);
    const services = {
      databases: saboteur.wrap({
        openInMemory: async (bytes) => saboteur.wrap(await device.databases.openInMemory(bytes)),
      }),
      files: saboteur.wrap({
        privateFolder: saboteur.wrap(device.files.privateFolder),
        openBackupFolder: async () => saboteur.wrap(device.documents),
      }),
    };
    saboteur.failCall(step);
    const hasSucceeded = await job(opened.database, services).then(
      () => true,
      () => false,
    );
    const hasStruck = saboteur.standDown();
    await check(hasSucceeded, opened.logbook, device);
    if (!hasStruck) return step;
  }
}

it('leaves all the old data or all the new, whichever step of a restore fails', async () => {
  const bytes = await backupOf(NEW);
  const [before, after] = [
    await contentsOf((await openFilled(OLD)).logbook),
    await contentsOf((await openFilled(NEW)).logbook),
  ];
  const steps = await failEveryStep(
    async (database, { databases, files }) =>
      restore(database, files.privateFolder, await inspectBackup(databases, bytes)),
    async (hasSucceeded, logbook, { files }) => {
      expect(JSON.stringify(await contentsOf(logbook))).toBe(JSON.stringify(hasSucceeded ? after : before));
      expect((await listSafetyCopies(files.privateFolder)).length).toBeGreaterThanOrEqual(
        hasSucceeded ? 2 : 1,
      );
    },
  );
  expect(steps).toBeGreaterThan(25);
});

it('leaves a whole backup or none, whichever step of a backup fails', async () => {
  const steps = await failEveryStep(backUp, async (hasSucceeded, logbook, { documents, files }) => {
    expect(await contentsOf(logbook)).toEqual(OLD);
    expect(documents.files.size).toBe(hasSucceeded ? 1 : 0);
    if (!hasSucceeded) expect((await readBackupStatus(logbook, files, '2026-03-14')).lastBackup).toBeNull();
  });
  expect(steps).toBeGreaterThan(20);
});

it('does not report a backup that reads back spoiled', async () => {
  const device = memoryDevice();
  const { write } = device.documents;
  device.documents.write = (name, bytes) => write(name, bytes.slice(0, -100));
  await expect(backUp((await openFilled(OLD)).database, device)).rejects.toMatchObject({ fault: 'damaged' });
  expect(device.documents.files.size).toBe(0);
});

it('keeps the newest safety copy and ten earlier ones, each of which restores', async () => {
  const { database, logbook } = await openFilled(sampleContents(1));
  const folder = memoryDevice().files.privateFolder;
  for (let days = 2; days <= 14; days++) await restore(database, folder, sampleContents(days));
  const copies = await listSafetyCopies(folder);
  expect(copies.map(({ name }) => name)).toEqual([
    'pre-restore.sqlite',
    ...Array(10).fill(expect.stringMatching(/^pre-restore-\d{8}-\d{6}/)),
  ]);
  for (const [{ name }, days] of [
    [copies[10], 3],
    [copies[0], 14],
  ]) {
    await restore(database, folder, await inspect(await folder.read(name)));
    expect(await contentsOf(logbook)).toEqual(sampleContents(days));
  }
});

it('restores over a logbook that opens but has damaged pages', async () => {
  const bytes = await backupOf(NEW);
  const damaged = await openSqlite(bytes.fill(0, bytes.length - 40_960));
  const { databases } = memoryDevice(damaged.sql);
  await expect(damaged.logbook.readPeriod(ALL_TIME)).rejects.toThrow('malformed');
  expect(await isDamaged(damaged.database)).toBe(true);
  await restoreOverDamaged(damaged.database, databases, OLD);
  expect(await contentsOf((await openLogbook(await databases.open())).logbook)).toEqual(OLD);
});

it('calls for a backup once records have gone 30 days without one', async () => {
  const [{ database, logbook }, device] = [await openFilled(sampleContents(29)), memoryDevice()];
  const isDueOn = async (day) => (await readBackupStatus(logbook, device.files, day)).isDue;
  expect([await isDueOn('2026-03-14'), await isDueOn('2026-03-15')]).toEqual([false, true]);

  jest.useFakeTimers({ now: new Date(2026, 2, 15, 12) });
  await backUp(database, device).finally(jest.useRealTimers);
  expect(await isDueOn('2026-12-01')).toBe(false);
  await logbook.saveMemo('2026-04-01', 'new');
  expect([await isDueOn('2026-04-29'), await isDueOn('2026-04-30')]).toEqual([false, true]);
});
