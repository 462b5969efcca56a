import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { preview } from '../../support/importing';

const sample = (name) => readFileSync(`test/samples/${name}.csv`);
const on = (day, ...records) => records.map((record) => `${day} ${record}`);

const RESULTS = {
  'own-export-resaved-de': [
    [
      ...on('03-14', 'none 72.5', 'before_breakfast 104', 'breakfast Metformin ✓', '朝食後に散歩'),
      '03-15 03:10 56',
      '03-16 -2 units, long walk',
    ],
    [],
  ],
  'notebook-grid': [
    [
      ...on(
        '03-14',
        'none 79.605',
        'before_breakfast 104',
        'after_breakfast 162',
        'before_dinner 121',
        'after_dinner 188',
        'bedtime 133',
        'pizza, two slices',
      ),
      ...on('03-15', 'before_breakfast 112', 'before_lunch 64', 'after_lunch 149'),
    ],
    [],
  ],
  'notebook-grid-ja': [
    [
      ...on(
        '03-14',
        'before_breakfast 104',
        'after_breakfast 162',
        'before_dinner 121',
        'bedtime 133',
        '外食',
      ),
      ...on('03-15', 'before_breakfast 112', 'after_lunch 149'),
    ],
    [],
  ],
  'mysugr-style': [
    on(
      '03-14',
      'none 79.605',
      'before_breakfast 61',
      '07:55 96',
      'breakfast Rapid 6',
      'bedtime 141',
      'bedtime Long 18',
      'woke up shaky',
    ),
    ['3 secondReading', '4 addedUp'],
  ],
  'accu-chek-style': [on('03-14', 'before_breakfast 110', 'after_lunch 169'), ['6 control', '7 offScale']],
  'contour-style': [on('03-14', 'before_breakfast 108', 'after_dinner 137'), []],
  'onetouch-style': [on('03-14', 'before_breakfast 90', 'bedtime Long 18'), ['3 carbs']],
  'libreview-style': [
    on('03-14', 'before_breakfast 107', 'breakfast Rapid 6'),
    ['3 sensor', '4 sensor', '6 ketones'],
  ],
};

const saved = (rows, { separator = ',', newline = '\r\n', cell = String, pad = '' } = {}) =>
  rows
    .map((row) =>
      row
        .map((text) => cell(text))
        .map((text) => pad + (text.includes(separator) ? `"${text}"` : text) + pad)
        .join(separator),
    )
    .join(newline);

const RESAVINGS = {
  'with semicolons and decimal commas': (rows) =>
    saved(rows, { separator: ';', cell: (text) => text.replace(/^(\d+)\.(\d)$/, '$1,$2') }),
  'with tabs and bare CRs': (rows) => saved(rows, { separator: '\t', newline: '\r' }),
  'with stray spaces': (rows) => saved(rows, { pad: ' ' }),
  'in capitals': (rows) => saved(rows).toUpperCase(),
  'under a title, with empty rows': (rows) =>
    `sep=,\nMy log; 2026\n\n${saved(rows, { newline: '\n,,\n\n' })}`,
  'with its columns reversed': (rows) => saved(rows.map((row) => [...row].reverse())),
};

describe.each(Object.entries(RESULTS))('%s', (name, [added, remarks]) => {
  it('gives its result', async () => {
    expect(await preview(sample(name), { weight: 'kg' })).toMatchObject({ added, remarks });
  });

  it.each(Object.entries(RESAVINGS))('gives the same %s', async (_way, resave) => {
    const rows = parse(sample(name), {
      bom: true,
      relax_column_count: true,
      delimiter: /accu|own/.test(name) ? ';' : ',',
    });
    const result = await preview(resave(rows), { weight: 'kg' });
    expect(result.added.join().toLowerCase()).toBe(added.join().toLowerCase());
    expect(result.remarks).toHaveLength(remarks.length);
  });
});

it('asks what a file leaves open, and plans nothing until it is answered', async () => {
  expect(await preview(sample('own-export-resaved-de'))).toMatchObject({
    outcome: undefined,
    glucose: undefined,
    weight: { example: '72,5' },
  });
  expect(await preview(sample('ambiguous'), { dates: 'dmy' })).toMatchObject({
    outcome: undefined,
    glucose: { example: '22' },
  });
  expect(await preview(sample('ambiguous'), { glucose: 'mg/dL' })).toMatchObject({
    outcome: undefined,
    dates: { options: ['dmy', 'mdy'] },
  });
  expect((await preview(sample('ambiguous'), { dates: 'dmy', glucose: 'mmol/L' })).added).toEqual([
    '04-03 before_breakfast 396',
    '04-05 before_breakfast 450',
  ]);
  expect((await preview(sample('ambiguous'), { dates: 'mdy', name: 'log-mgdL.csv' })).added).toEqual([
    '03-04 before_breakfast 22',
    '05-04 before_breakfast 25',
  ]);
});
