import fc from 'fast-check';
import { sampleLogbook } from '../../dev/sample/logbook';
import { daysOf, periodEnding } from '../../src/domain/days';
import { compareRecords } from '../../src/domain/records';
import { percentages } from '../../src/domain/stats/arithmetic';
import { periodBefore, trendsOf } from '../../src/domain/stats/trends';
import { describeTrends } from '../../src/i18n/describeTrends';
import { openFilled } from '../support/contents';
import {
  english,
  extra,
  glucose,
  insulin,
  memo,
  named,
  pill,
  profileWith,
  stored,
  weight,
} from '../support/records';

const PERIOD = { from: '2026-03-01', to: '2026-03-14' };
const DAYS = daysOf(PERIOD);
const NAMES = [named(1, 'Rapid', 'insulin'), named(2, 'Long', 'insulin'), named(3, 'Metformin')];

function analyse(drafts, settings = {}) {
  const profile = profileWith(settings, NAMES);
  const trends = trendsOf(
    { period: PERIOD, records: stored(drafts).sort(compareRecords), earlier: [] },
    profile.settings,
  );
  return { trends, words: describeTrends(trends, profile, english) };
}
const said = (findings) => findings.map(({ figure, note }) => (figure === '–' ? note : figure));

it.each([
  ['mg/dL', 1, 0],
  ['mmol/L', 18, 1],
])('a dense logbook gives the figures that SQL works out, in %s', async (glucoseUnit, factor, decimals) => {
  const contents = { ...profileWith({ glucoseUnit }), ...sampleLogbook('2026-03-14', 91, 11) };
  const { sql } = await openFilled(contents);
  const column = async (query) => (await sql.getAllAsync(query, [])).flatMap(Object.values);
  const shown = (mgdl) => `printf('%.${decimals}f', (${mgdl}) / ${factor})`;
  const glucoseRows = "FROM Reading WHERE type = 'glucose'";
  const sd = 'sqrt((sum(value * value) - sum(value) * avg(value)) / (count(*) - 1))';
  const trends = trendsOf(
    { period: periodEnding('2026-03-14', 91), records: contents.records, earlier: [] },
    contents.settings,
  );
  const words = describeTrends(trends, contents, english);

  expect(said(words.summary)).toEqual([
    '637',
    '91/91',
    ...(await column(`SELECT ${shown('avg(value)')} ${glucoseRows}`)),
    ...(await column(`SELECT ${shown('value')} ${glucoseRows} ORDER BY value LIMIT 1 OFFSET 318`)),
    ...(await column(
      `SELECT ${shown('min(value)')}, ${shown('max(value)')} FROM (SELECT value ${glucoseRows} UNION SELECT value FROM ExtraCheck)`,
    )),
    ...(await column(`SELECT ${shown(sd)}, printf('%.0f%%', 100 * ${sd} / avg(value)) ${glucoseRows}`)),
  ]);
  expect(words.bands.map(({ count }) => count)).toEqual(
    await column(
      `SELECT sum(value < 54), sum(value BETWEEN 54 AND 69), sum(value BETWEEN 70 AND 180), sum(value BETWEEN 181 AND 250), sum(value > 250) ${glucoseRows}`,
    ),
  );
  for (const [index, { slot }] of trends.dayProfile.entries()) {
    expect([words.dayProfile[index].figure]).toEqual(
      await column(
        `SELECT ${shown('value')} ${glucoseRows} AND slot = '${slot}' ORDER BY value LIMIT 1 OFFSET 45`,
      ),
    );
  }
  for (const [index, { meal }] of trends.mealRises.entries()) {
    const [rise] = await column(
      `SELECT ${shown('avg(a.value - b.value)')} FROM Reading a JOIN Reading b USING (date) WHERE a.slot = 'after_${meal}' AND b.slot = 'before_${meal}'`,
    );
    expect(words.mealRises[index].figure).toBe(`+${rise} ${glucoseUnit}`);
  }
});

it.each([
  ['mg/dL', ['131', '130', '100', '170']],
  ['mmol/L', ['7.3', '7.2', '5.6', '9.4']],
])('a reading every other day says what more it needs, in %s', (glucoseUnit, figures) => {
  const values = [100, 110, 120, 130, 140, 150, 170];
  const { trends, words } = analyse(
    values.map((value, index) => glucose(DAYS[index * 2], 'before_breakfast', value)),
    { glucoseUnit },
  );
  expect(said(words.summary)).toEqual([
    '7',
    '7/14',
    ...figures,
    'Needs 23 more readings',
    'Needs 23 more readings',
  ]);
  expect(words.bandsNeed).toBe('Needs 7 more readings');
  expect(said(words.mealRises)).toEqual(Array(3).fill('Needs 3 more pairs'));
  expect(trends.dayProfile[0].middleHalf).toEqual({ from: 115, to: 145 });
});

it.each([
  ['mg/dL', '99'],
  ['mmol/L', '5.5'],
])('one reading has extremes and no mean, and none has nothing, in %s', (glucoseUnit, value) => {
  const needs = (count) => Array(2).fill(`Needs ${count} more reading${count > 1 ? 's' : ''}`);
  expect(said(analyse([glucose(DAYS[0], 'bedtime', 99)], { glucoseUnit }).words.summary)).toEqual([
    '1',
    '1/14',
    ...needs(2),
    value,
    value,
    ...needs(29),
  ]);
  const { words } = analyse([], { glucoseUnit });
  expect(said(words.summary)).toEqual(['0', '0/14', ...needs(3), ...needs(1), ...needs(30)]);
  expect(words.lowCount).toBe('No lows recorded');
});

it('puts each boundary in its band, with labels in either unit', () => {
  const drafts = [53, 54, 69, 70, 180, 181, 250, 251].map((value, index) =>
    glucose(DAYS[index], 'bedtime', value),
  );
  expect(
    analyse(drafts, { glucoseUnit: 'mmol/L' }).words.bands.map(({ label, count }) => `${label}: ${count}`),
  ).toEqual(['Below 3.0: 1', '3.0–3.8: 2', '3.9–10.0: 2', '10.1–13.9: 2', 'Above 13.9: 1']);
});

it('gives percentages that sum to 100, each within a point of the truth', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300), { minLength: 5, maxLength: 5 }), (counts) => {
      const total = counts.reduce((a, b) => a + b);
      fc.pre(total > 0);
      const shares = percentages(counts);
      expect(shares.reduce((a, b) => a + b)).toBe(100);
      shares.forEach((share, index) =>
        expect(Math.abs(share - (100 * counts[index]) / total)).toBeLessThan(1),
      );
    }),
  );
});

it('takes meal rises from same-day pairs only', () => {
  const pairs = [
    [100, 90],
    [200, 185],
    [150, 145],
  ].flatMap(([before, after], index) => [
    glucose(DAYS[index], 'before_lunch', before),
    glucose(DAYS[index], 'after_lunch', after),
  ]);
  const strays = [
    glucose(DAYS[5], 'after_lunch', 400),
    glucose(DAYS[6], 'before_lunch', 80),
    extra(DAYS[6], '14:00', 300, 'after_lunch'),
  ];
  expect(analyse([...pairs, ...strays]).words.mealRises[1]).toEqual({
    label: 'Lunch',
    figure: '−10 mg/dL',
    note: '3 pairs',
  });
});

it('lists every low with its day, whatever the user’s own limit', () => {
  const drafts = [
    extra(DAYS[0], '03:00', 53),
    insulin(DAYS[0], 'bedtime', 14, 2),
    memo(DAYS[0], 'shaky'),
    glucose(DAYS[1], 'bedtime', 69),
    glucose(DAYS[2], 'bedtime', 70),
  ];
  expect(analyse(drafts, { lowLimit: 60 }).trends.lows).toMatchObject([
    { reading: { value: 69 }, isVeryLow: false, doses: [], memo: '' },
    { reading: { value: 53 }, isVeryLow: true, doses: [{ value: 14 }], memo: 'shaky' },
  ]);
  expect(analyse(drafts, { lowLimit: 80 }).words.lowCount).toBe(
    '3 readings below 80 mg/dL; 1 of them below 54 mg/dL',
  );
});

it.each([
  ['two lows six days apart', 69, [0, 6], ['low 2']],
  ['two lows seven days apart', 69, [0, 7], []],
  ['three at the Good limit', 129, [0, 1, 2], []],
  ['two above it', 130, [0, 1], []],
  ['three above it, and a later one alone', 130, [0, 3, 6, 13], ['high 3']],
])('patterns: %s', (_name, value, days, found) => {
  const { patterns } = analyse([
    ...days.map((day) => glucose(DAYS[day], 'bedtime', value)),
    glucose(DAYS[1], 'before_lunch', value),
    extra(DAYS[1], '23:00', value, 'bedtime'),
  ]).trends;
  expect(patterns.map(({ kind, readings }) => `${kind} ${readings.length}`)).toEqual(found);
});

it('totals each insulin by itself, counts medication days, and gives the change in weight', () => {
  const { words } = analyse([
    insulin(DAYS[0], 'lunch', 4, 1),
    insulin(DAYS[0], 'dinner', 6, 1),
    insulin(DAYS[1], 'lunch', 5, 1),
    insulin(DAYS[0], 'dinner', 14, 2),
    pill(DAYS[0], 'lunch', 3),
    pill(DAYS[0], 'dinner', 3),
    weight(DAYS[0], 72.5),
    weight(DAYS[9], 71.3),
  ]);
  expect(said(words.treatment)).toEqual(['7.5 units a day', '14 units a day', '1 of 14 days', '−1.2 kg']);
  expect(periodBefore(PERIOD)).toEqual({ from: '2026-02-15', to: '2026-02-28' });
});
