import fc from 'fast-check';
import { csvName, toCsv } from '../../src/domain/csv';
import { ALL_TIME } from '../../src/domain/days';
import { commitImport } from '../../src/services/importing';
import { openLogbook } from '../../src/services/logbook/open';
import { memoryFolder } from '../fakes/memoryDevice';
import { anyLogbook } from '../support/arbitraries';
import { contentsOf, openFilled, sampleContents } from '../support/contents';
import { briefly, preview } from '../support/importing';
import { createSaboteur } from '../support/saboteur';
import { openSqlite } from '../support/sqlite';

async function importInto({ database, logbook }, file, options = {}, folder = memoryFolder()) {
  await commitImport(database, folder, (await preview(file, { logbook, ...options })).outcome);
  return contentsOf(logbook);
}

it('reproduces any logbook from its export, and finds nothing to change in either afterwards', async () => {
  await fc.assert(
    fc.asyncProperty(anyLogbook, async (contents) => {
      fc.pre(contents.records.length > 0);
      const [source, target] = [await openFilled(contents), await openSqlite()];
      const csv = toCsv(await source.logbook.readPeriod(ALL_TIME), contents);
      const name = csvName(ALL_TIME, contents.settings);
      const { records, medications } = await importInto(target, csv, { name });
      expect(
        toCsv(records, { ...contents, medications })
          .split('\r\n')
          .sort(),
      ).toEqual(csv.split('\r\n').sort());
      expect(
        medications.filter(({ kind, active }) => kind === 'insulin' && active).length,
      ).toBeLessThanOrEqual(2);
      for (const { logbook } of [source, target]) {
        expect((await preview(csv, { name, logbook })).outcome).toMatchObject({
          added: [],
          conflicts: [],
          remarks: [],
          turnsOnHalves: false,
        });
      }
    }),
  );
});

const file = (glucose, units, note) =>
  `Date,Time,Glucose,Bolus,Note\n2026-03-14,03:00,${glucose}\n2026-03-14,07:00,${glucose},${units},${note}`;

it.each([
  [{}, ['03:00 100', 'before_breakfast 100', 'breakfast Rapid 4', 'old'], false],
  [{ usesFile: true }, ['03:00 120', 'before_breakfast 120', 'breakfast Rapid 4.5', 'new'], true],
  [
    { usesFile: true, halfUnits: false },
    ['03:00 120', 'before_breakfast 120', 'breakfast Rapid 4', 'new'],
    false,
  ],
])('settles conflicts by the decisions %j', async (decisions, expected, halfUnitPen) => {
  const opened = await openSqlite();
  await importInto(opened, file(100, 4, 'old'));
  const { records, medications, settings } = await importInto(opened, file(120, 4.5, 'new'), { decisions });
  expect(records.map((record) => briefly(record, medications).slice(6))).toEqual(expected);
  expect(settings.halfUnitPen).toBe(halfUnitPen);
});

it('changes nothing when any step fails, and never writes without its safety copy', async () => {
  const saboteur = createSaboteur();
  const opened = await openLogbook(saboteur.wrap((await openFilled(sampleContents(2))).sql));
  const before = await contentsOf(opened.logbook);
  const folder = memoryFolder();
  const { outcome } = await preview(file(120, 4.5, 'new'), {
    logbook: opened.logbook,
    decisions: { usesFile: true },
  });
  let step = 1;
  for (; ; step++) {
    saboteur.failCall(step);
    const isDone = await commitImport(opened.database, saboteur.wrap(folder), outcome).then(
      () => true,
      () => false,
    );
    saboteur.standDown();
    if (isDone) break;
    expect(await contentsOf(opened.logbook)).toEqual(before);
  }
  expect(step).toBeGreaterThan(8);
  expect(folder.files.has('pre-restore.sqlite')).toBe(true);
});
