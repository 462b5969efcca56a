import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { backupOf, sampleContents } from '../support/contents';
import { expect, test } from './fixtures';

test.describe('with 30 days of records', () => {
  test.use({ query: '?sample=1m' });

  test('11. the mailed CSV reads correctly in another parser', async ({ app, page }) => {
    await app.tap('Input', 'Memo');
    await app.field('Memo').fill('=1+1, "朝食"');
    await app.tap('Save', 'Export');
    const download = page.waitForEvent('download');
    await app.tap('E-mail CSV');
    await expect(page.getByLabel('Mail draft')).toContainText(
      /sevenpoint-20260219-20260320-mgdL-kg\.csv.*Glucose in mg\/dL/s,
    );

    const bytes = await readFile(await (await download).path());
    expect(bytes).toEqual((await app.lastSent('mail')).bytes);
    expect(bytes.toString()).toMatch(/^\uFEFFdate,slot,type,medication,value,checked,memo\r\n"2026-02-19"/);
    const rows = parse(bytes, { bom: true, columns: true });
    expect(new Set(rows.map((row) => row.date)).size).toBe(30);
    expect(rows.filter((row) => row.type === 'glucose')).toHaveLength(29 * 7 + 5);
    expect(rows.at(-1).memo).toBe('\'=1+1, "朝食"');
  });

  test('the count follows the period, and an empty period blocks only CSV and PDF', async ({ app, page }) => {
    await app.tap('Export');
    await app.choose('Last month');
    await expect(app.control('To: Sat, Feb 28, 2026')).toBeVisible();
    await expect(page.getByTestId('export-count')).toHaveText(/^17\d records$/);
    await app.pick(/^To:/, '2026-01-10');
    await expect(app.control('From: Sat, Jan 10, 2026')).toBeVisible();
    await expect(page.getByText('No data in this period')).toBeVisible();
    for (const name of ['Create PDF', 'E-mail CSV', 'Share CSV'])
      await expect(app.control(name)).toBeDisabled();
    await expect(app.control('Back up database')).toBeEnabled();
  });

  test('Export is marked until a backup is made, which can then be shared', async ({ app, page }) => {
    await expect(page.getByTestId('backup-due')).toBeVisible();
    await app.tap('Export', 'Back up now', 'Done', 'Back up database', 'Share');
    expect((await app.lastSent('share')).name).toBe('glucose-backup-20260320-2.sqlite');
    await expect(page.getByText('Last backup: Mar 20, 2026, 8:00 PM')).toBeVisible();
    await expect(page.getByTestId('backup-due')).toHaveCount(0);
  });

  test('the PDF carries the name from Settings', async ({ app }) => {
    await app.tap('Settings', 'Name on the PDF');
    await app.field('Name').fill('山田 <b>花子');
    await app.tap('Save', 'Back', 'Export', 'Create PDF');
    expect((await app.lastSent('print')).bytes.toString()).toContain('山田 &lt;b&gt;花子');
  });
});

test('12. a backup brings every record back, a random file changes nothing, and there is a way back', async ({
  app,
}) => {
  await app.enter('Glucose', 'Before breakfast', '105');
  await app.enter('Insulin', 'Lunch', '4');
  await app.tap('Export', 'Back up database', 'Done', 'Back');
  const backup = await app.lastSent('backup');
  expect(backup.name).toBe('glucose-backup-20260320.sqlite');
  for (const left of [1, 0]) {
    await app.longPress(app.rows.first());
    await app.tap('Delete', 'Delete');
    await expect(app.rows).toHaveCount(left);
  }

  await app.tap('Export');
  await app.give('Restore database', backup);
  await expect(app.dialog).toContainText(/On this phone now0 recordsIn the backup2 recordsMar 20, 2026/);
  await app.tap('Restore', 'Export');
  await app.give('Restore database', {
    name: backup.name,
    bytes: backup.bytes.map((_, index) => (index * 7919) % 251),
  });
  await expect(app.dialog).toContainText('This file is not a valid backup');
  await expect(app.rows).toHaveText([/4units/, /105/]);

  await app.tap('Close', /^Go back to/, 'Restore');
  await expect(app.card).toHaveText('No readings yet');
});

test('expo-sqlite refuses spoiled backups, and restores one in WAL mode', async ({ app, page }) => {
  const contents = sampleContents(70);
  const good = await backupOf(contents);
  await app.tap('Export');
  for (const [bytes, reason] of [
    [new Uint8Array(), 'ends in .sqlite'],
    [good.slice(0, -100), 'damaged'],
    [good.slice().fill(0, -32_768), 'damaged'],
    [await backupOf(contents, 'DROP TABLE Settings'), 'not a Sevenpoint logbook'],
    [await backupOf(contents, 'UPDATE Settings SET schemaVersion = 2'), 'Update the app'],
    [
      await backupOf(
        contents,
        'PRAGMA ignore_check_constraints = 1; UPDATE Reading SET value = 9000 WHERE id = 2',
      ),
      'unchanged',
    ],
  ]) {
    await app.give('Restore database', { name: 'backup.sqlite', bytes });
    await expect(app.control('This file is not a valid backup', 'dialog')).toContainText(reason);
    await app.tap('Close');
  }
  await expect(app.card).toHaveText('No readings yet');
  await expect(page.getByText('Safety copies')).toHaveCount(0);

  await app.give('Restore database', { name: 'wal.sqlite', bytes: good.fill(2, 18, 20) });
  await app.tap('Restore');
  await expect(page.getByText(`Restored ${contents.records.length} records`)).toBeVisible();
});

test('a damaged database is reported at launch, and a backup restores over it', async ({
  app,
  page,
  server,
}) => {
  await page.goto(`${server.url}/metadata.json`);
  await expect(() =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const file of folder.values()) {
        // The browser's SQLite keeps 4096 bytes of its own before each database.
        if ((await file.getFile()).size <= 4096) continue;
        const stream = await file.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: 4096, data: new Uint8Array(200).fill(7) });
        await stream.close();
      }
    }),
  ).toPass();
  await page.goto(server.url);
  await expect(page.getByText('Your logbook could not be opened')).toBeVisible();
  await app.give('Restore database', { name: 'backup.sqlite', bytes: await backupOf(sampleContents(2)) });
  await app.tap('Restore');
  await expect(app.card).toContainText('Mar 14, 2026');
  await page.reload();
  await expect(app.card).toContainText('Mar 14, 2026');
});
