import fc from 'fast-check';
import { sampleLogbook } from '../../dev/sample/logbook';
import { periodEnding } from '../../src/domain/days';
import { linePath } from '../../src/domain/graph/paths';
import { dayTicks, fitAxis } from '../../src/domain/graph/scales';
import { buildSeries, thinned } from '../../src/domain/graph/series';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { glucose, insulin, memo, pill, weight } from '../support/records';

const WEEK = { from: '2026-03-01', to: '2026-03-07' };

it('joins within a day and across adjacent days, and breaks at a day with no value', () => {
  const records = [
    glucose('2026-03-01', 'before_lunch', 100),
    glucose('2026-03-01', 'bedtime', 60),
    glucose('2026-03-02', 'bedtime', 400),
    glucose('2026-03-04', 'before_breakfast', 120),
  ];
  const series = buildSeries(records, WEEK, DEFAULT_SETTINGS);
  expect(linePath(series.glucose, Math.floor, Number)).toBe('M0 100L0 60L1 400M3 120');
  expect(series.glucose.map((point) => point.grade)).toEqual(['excellent', 'low', 'poor', 'good']);
});

it('keeps insulins apart, gives pills and memos no height, and plots in the user’s units', () => {
  const day = '2026-03-02';
  const records = [
    weight(day, 45.359237),
    insulin(day, 'lunch', 4, 1),
    insulin(day, 'lunch', 10, 2),
    pill(day, 'lunch', 3),
    pill(day, 'lunch', 4, 2),
    memo(day, 'x'),
    weight('2026-03-08', 70),
  ];
  const series = buildSeries(records, WEEK, { ...DEFAULT_SETTINGS, weightUnit: 'lb' });
  expect(series).toMatchObject({
    glucose: [],
    weight: [{ x: 1.5, y: expect.closeTo(100) }],
    insulin: [
      { medicationId: 1, points: [{ y: 4 }] },
      { medicationId: 2, points: [{ y: 10 }] },
    ],
    medication: [expect.any(Number)],
    memo: [1.5],
  });
});

it('keeps each day’s lowest and highest when it thins a year', () => {
  const full = buildSeries(
    sampleLogbook('2026-12-31', 365, 3).records,
    periodEnding('2026-12-31', 365),
    DEFAULT_SETTINGS,
  );
  const extremes = (points) =>
    Array.from({ length: 365 }, (_, day) =>
      points.filter(({ x }) => Math.floor(x) === day).map(({ y }) => y),
    ).map((ys) => [Math.min(...ys), Math.max(...ys)]);
  expect(thinned(full).glucose).toHaveLength(730);
  expect(extremes(thinned(full).glucose)).toEqual(extremes(full.glucose));
});

it('fits an axis round every value, with a tick or more inside it', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 20, max: 600 }), { minLength: 1 }), (values) => {
      const {
        domain: [low, high],
        ticks,
      } = fitAxis(values, 3, 4);
      expect([...values, ...ticks].filter((value) => value < low || value > high)).toEqual([]);
      expect([1, 2, 3, 4]).toContain(ticks.length);
    }),
  );
});

it('labels every day of a week, and a few of a year', () => {
  expect(dayTicks(7, 8)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(dayTicks(365, 4)).toEqual([44, 136, 228, 320]);
});
