import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { expect, test } from './fixtures';

const sample = (name) => ({ name, bytes: readFileSync(`test/samples/${name}`) });
const counts = (page) => page.getByTestId('tile');

test('a file is previewed and imported, adds nothing the second time, and can be undone', async ({
  app,
  page,
}) => {
  await app.tap('Export');
  await app.give('Import CSV', sample('mysugr-style.csv'));
  await expect(counts(page)).toHaveText([
    'New7',
    'Already here0',
    'Conflicting0',
    'Changed to fit2',
    'Not imported0',
  ]);
  await expect(app.control('Changed to fit', 'group')).toContainText(/added up \(1\)Line 4: 5 \+ 1 = 6/);
  await app.tap('Import');
  await expect(app.card).toContainText(/141.*Bedtime.*Mar 14/);
  await expect(app.rows).toHaveCount(7);

  await app.tap('Export');
  await app.give('Import CSV', sample('mysugr-style.csv'));
  await expect(counts(page)).toContainText(['New0', 'Already here7']);
  await expect(app.control('Import')).toBeDisabled();
  await app.tap('Cancel');

  await app.give('Import CSV', sample('accu-chek-style.csv'));
  await expect(app.control('Keep mine', 'radio')).toBeChecked();
  await expect(app.control('Conflicting', 'group')).toContainText(
    /Line 4.*mine 61 mg\/dL, the file’s 110 mg\/dL/,
  );
  await expect(app.control('Not imported', 'group')).toContainText(/Line 7: HI.*control test.*Line 6/);
  await app.choose('Use the file’s');
  await app.tap('Import', 'Replace');
  await expect(app.rows.filter({ hasText: 'Before breakfast' })).toHaveText([/110/]);
  await app.tap('Export');
  await expect(app.control(/^Go back to/)).toHaveCount(2);
  await app
    .control(/^Go back to/)
    .last()
    .click();
  await app.tap('Restore');
  await expect(app.card).toHaveText('No readings yet');
});

test('unknown columns, the date order and the unit are all asked', async ({ app }) => {
  await app.tap('Export');
  await app.give('Import CSV', {
    name: 'loki.csv',
    bytes: Buffer.from('Päivä;Klo;Sokeri;Pika\n03.02.2026;7.10;22;2,5'),
  });
  await expect(app.control('Sokeri: Choose')).toContainText('22');
  for (const [column, role] of [
    ['Päivä', 'Date'],
    ['Klo', 'Time'],
    ['Sokeri', 'Glucose'],
    ['Pika', 'Rapid insulin'],
  ]) {
    await app.tap(`${column}: Choose`);
    await app.choose(role);
  }
  await app.choose('Day first: Feb 3, 2026');
  await expect(app.control('Import')).toBeDisabled();
  await app.choose('mmol/L');
  await expect(app.control('Half-unit pen', 'switch')).toBeChecked();
  await app.tap('Import');
  await expect(app.rows).toHaveText([/Rapid.*Feb 32\.5units/, /396mg/]);
});

test('a file that is oversized or not UTF-8 is refused with the cause', async ({ app, page }) => {
  await app.tap('Export');
  await app.give('Import CSV', { name: 'shift-jis.csv', bytes: Uint8Array.of(0x93, 0xfa, 0x95, 0x74) });
  await expect(app.dialog).toContainText('save it as "CSV UTF-8"');
  const huge = test.info().outputPath('huge.csv');
  writeFileSync(huge, '');
  truncateSync(huge, 50_000_001);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Close', 'Import CSV')]);
  await chooser.setFiles(huge);
  await expect(app.dialog).toContainText('larger than 50 MB');
});
