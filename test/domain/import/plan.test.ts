import fc from 'fast-check';
import { MAX_CSV_BYTES } from '../../../src/domain/import/table';
import { recordSchema } from '../../../src/domain/storedSchemas';
import { createMemoryLogbook } from '../../fakes/memoryLogbook';
import { preview } from '../../support/importing';
import { glucose, named, stored } from '../../support/records';

const log = (...rows) =>
  [
    'Date,Time,Glucose (mg/dL),Rapid insulin,Long insulin,Notes',
    ...rows.map((row) => `2026-03-14,${row}`),
  ].join('\n');

it.each([
  ['a night reading is an extra check', ['03:00,52'], ['03-14 03:00 52'], []],
  [
    'a tag comes before the clock',
    ['09:30,99,,,before meal', '22:00,150,,,After meal'],
    ['03-14 before_breakfast 99', '03-14 after_dinner 150'],
    [],
  ],
  [
    'dinner after midnight was last night',
    ['00:20,150,,,after dinner', '00:50,140,,,after dinner'],
    ['03-13 after_dinner 150', '03-14 00:50 140'],
    ['3 secondReading'],
  ],
  [
    'notes are joined in time order',
    ['12:00,,,,after a walk', '07:00,,,,slept badly', '13:00,,,,slept badly'],
    ['03-14 slept badly; after a walk'],
    [],
  ],
  [
    'a memo is fitted',
    [`07:00,,,,🍕${'あ'.repeat(51)}`],
    [`03-14 ${'あ'.repeat(50)}`],
    ['2 emoji', '2 memoCut'],
  ],
  [
    'doses add up, and insulins stay apart',
    ['07:00,,4,10', '09:00,,2'],
    ['03-14 breakfast Rapid 6', '03-14 breakfast Long 10'],
    ['2 addedUp', '3 addedUp'],
  ],
  ['a sum past the limit is not cut', ['07:00,,60', '09:00,,50'], [], ['2 sumTooHigh', '3 sumTooHigh']],
  [
    'a repeated row does not double a dose',
    ['07:00,,6', '07:00,,6'],
    ['03-14 breakfast Rapid 6'],
    ['3 repeated'],
  ],
  [
    'nothing is rounded',
    ['07:00,104.5,0.25', '12:00,601,2.5'],
    ['03-14 lunch Rapid 2.5'],
    ['2 fraction', '2 fraction', '3 outOfRange'],
  ],
  [
    'the tag of a refused value is no memo',
    ['07:00,HI,,,Before Meal', '08:00,99,,,Control test'],
    ['03-14 Control test'],
    ['2 offScale', '3 control'],
  ],
  [
    'an open quote costs one line',
    ['07:00,"100', '12:00,110,,,"two\nlines"', '7 oclock,120'],
    ['03-14 before_lunch 110', '03-14 two lines'],
    ['2 broken', '5 badTime'],
  ],
  ['an unquoted decimal comma is not two doses', ['07:00,,2,5,,'], [], ['2 broken']],
])('%s', async (_name, rows, added, remarks) => {
  expect(await preview(log(...rows))).toMatchObject({ added, remarks });
});

it('reads a notebook with two rows of headings, and never invents a time', async () => {
  const file =
    'Day,Date,Lunch,,Bedtime,Lunch insulin,Glucose\n,,Before,After\nSat,2026-03-14,100,150,-,4,111\nSun,2926-03-14,100';
  expect(await preview(file)).toMatchObject({
    added: ['03-14 before_lunch 100', '03-14 lunch 4', '03-14 after_lunch 150'],
    remarks: ['3 noTime', '4 future'],
  });
});

it.each(['Päivä;Klo;Sokeri\n', ''])(
  'lets the user name the columns under the headings %j',
  async (headings) => {
    const file = `${headings}14.3.2026;7.10;5,8`;
    expect(await preview(file)).toMatchObject({
      needsColumns: true,
      columns: [{ samples: ['14.3.2026'] }, {}, {}],
    });
    expect((await preview(file, { columns: { 0: 'date', 1: 'time', 2: 'glucose' } })).added).toEqual([
      '03-14 before_breakfast 104',
    ]);
  },
);

it('asks for the unit even while one reading of the dates puts every row in the future', async () => {
  expect(await preview('Date,Bedtime\n01/02/2900,22')).toMatchObject({
    dates: { example: '01/02/2900' },
    glucose: { example: '22' },
  });
});

it('lets the user place a notebook’s insulin columns', async () => {
  const columns = { 1: 'lunch_insulin', 2: 'bedtime_insulin' };
  expect((await preview('Date,Insulin,Lantus\n2026-03-14,4,14', { columns })).added).toEqual([
    '03-14 lunch 4',
    '03-14 bedtime Long 14',
  ]);
});

it.each([
  ['Type', 'Carbs', 'Insulin', ['03-14 lunch 25'], ['3 carbs']],
  ['Unit', 'g', 'IE', [], ['3 wrongUnit', '4 wrongUnit']],
])(
  'never reads another %s as glucose, whatever its column is called',
  async (heading, carbs, units, added, remarks) => {
    const file = `"My" log\nDate,Glucose,${heading}\n2026-03-14 07:00,45,${carbs}\n2026-03-14 12:00,25,${units}`;
    expect(await preview(file)).toMatchObject({ added, remarks });
  },
);

it.each([
  ['dates written as midnight', 'Date,Bedtime\n2026-03-14 00:00:00,120', ['03-14 bedtime 120'], []],
  [
    'a time for each reading',
    'Date,Time,BG,Time,BG\n2026-03-14,07:00,100,12:00,130',
    ['03-14 before_breakfast 100', '03-14 before_lunch 130'],
    [],
  ],
  [
    'one reading in both units',
    'Date,Time,BG mg/dL,BG mmol/L\n2026-03-14,07:00,105,5.8',
    ['03-14 before_breakfast 105'],
    ['2 repeated'],
  ],
  [
    'a value missing beside its day’s memo',
    'date,slot,type,medication,value,checked,memo\n2026-03-14,lunch,medication,X,,?,hi',
    ['03-14 hi'],
    ['2 noValue'],
  ],
])('reads a sheet with %s', async (_name, file, added, remarks) =>
  expect(await preview(file)).toMatchObject({ added, remarks }),
);

it.each([
  ['below', 'Date,Time,Glucose\n2026-03-14,07:00,100\nDate,Time,Weight\n2026-03-15,07:00,72', '4 otherTable'],
  ['above', 'Date,Pulse\n2026-03-15,72\nDate,Time,Glucose\n2026-03-14,07:00,100', '2 otherTable'],
  [
    'inside',
    'Date,Time,Glucose\nDate,Pulse\n2026-03-15,72\nDATE,TIME,GLUCOSE\n2026-03-14,07:00,100',
    '3 otherTable',
  ],
])('lists the rows of another table %s the one that it reads', async (_where, file, remark) => {
  expect(await preview(file)).toMatchObject({ added: ['03-14 before_breakfast 100'], remarks: [remark] });
});

it('takes a trailing separator for the file’s habit only if every plain row has one', async () => {
  expect((await preview(log('07:00,100,,,', '12:00,110,,,,', '18:00,,2,5,,'))).remarks).toEqual(['4 broken']);
  expect((await preview(log('07:00,100,,,,', '12:00,110,,,,', '18:00,,2,5,,'))).remarks).toEqual([]);
});

it('does not let one slip settle a unit', async () => {
  expect((await preview('Date,Weight\n2026-03-14,62.5\n2026-03-15,625')).weight).toBeDefined();
  expect((await preview('Date,Bedtime\n2026-03-14,5.8\n2026-03-15,58')).glucose).toBeDefined();
});

it('keeps a low when the logbook already holds its retest in that slot', async () => {
  const logbook = createMemoryLogbook({ records: stored([glucose('2026-03-14', 'before_breakfast', 96)]) });
  expect(await preview(log('07:40,61', '07:55,96'), { logbook })).toMatchObject({
    added: ['03-14 07:40 61'],
    outcome: { conflicts: [] },
  });
});

it('asks which of the user’s insulins each is', async () => {
  const logbook = createMemoryLogbook({
    medications: [named(1, 'Tresiba', 'insulin'), named(2, 'Fiasp', 'insulin')],
  });
  const file = log('07:00,,4,10');
  expect((await preview(file, { logbook, insulins: { rapid: 'Fiasp' } })).outcome).toBeUndefined();
  expect((await preview(file, { logbook, insulins: { rapid: 'Fiasp', long: 'Tresiba' } })).added).toEqual([
    '03-14 breakfast Tresiba 10',
    '03-14 breakfast Fiasp 4',
  ]);
});

it.each([
  ['tooLarge', () => new Uint8Array(MAX_CSV_BYTES + 1)],
  ['tooLarge', () => 'a,b\n'.repeat(500_002)],
  ['notUtf8', () => Uint8Array.of(0x93, 0xfa, 0x95, 0x74)],
  ['notUtf8', () => Buffer.from('\uFEFFDate,Glucose', 'utf16le')],
  ['noTable', () => ''],
  ['noTable', () => log()],
])('refuses a file as %s', async (fault, file) => expect(await preview(file())).toEqual({ fault }));

it('accounts for every row of any file, and plans only what can be stored', async () => {
  const cell = fc.constantFrom('', '', '4', '2.5', '60', '104', '0.3', 'HI', '"', 'bedtime', '-');
  const row = fc
    .tuple(fc.constantFrom('03:00', '07:00', '07:30', '22:00', '', 'x'), fc.array(cell, { maxLength: 3 }))
    .map((parts) => parts.flat().join());
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 12 }), async (rows) => {
      const { table, outcome } = await preview(log(...rows));
      expect(new Set([...outcome.added, ...outcome.remarks].map(({ line }) => line))).toEqual(
        new Set(table.rows.map(({ line }) => line)),
      );
      for (const record of stored(outcome.added.map(({ draft }) => draft))) recordSchema.parse(record);
    }),
    { numRuns: 300 },
  );
});
