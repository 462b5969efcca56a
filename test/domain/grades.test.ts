import { DEFAULT_THRESHOLDS, gradeOf, thresholdsOutOfOrder, thresholdText } from '../../src/domain/grades';
import { MEASURES } from '../../src/domain/measures';
import { readTypedNumber } from '../../src/domain/typedNumber';

const FASTING = ['before_breakfast', 'before_lunch', 'before_dinner', 'bedtime', 'none'];
const AFTER = ['after_breakfast', 'after_lunch', 'after_dinner'];
const EXPECTED = ['low', 'excellent', 'good', 'fair', 'poor'].flatMap((grade) => [grade, grade]);

it.each([
  ['mg/dL', FASTING, '20 69 70 109 110 129 130 159 160 600'],
  ['mg/dL', AFTER, '20 69 70 139 140 179 180 219 220 600'],
  ['mmol/L', FASTING, '1.1 3.8 3.9 6.0 6.1 7.1 7.2 8.8 8.9 33.3'],
  ['mmol/L', AFTER, '1.1 3.8 3.9 7.7 7.8 9.9 10.0 12.1 12.2 33.3'],
])('grades both sides of every boundary in %s for %j', (unit, slots, edges) => {
  const values = edges.split(' ').map((text) => readTypedNumber(text, MEASURES[unit]).stored);
  for (const slot of slots)
    expect(values.map((mgdl) => gradeOf(mgdl, slot, DEFAULT_THRESHOLDS))).toEqual(EXPECTED);
});

it('shows the default thresholds in mmol/L', () => {
  const shown = Object.entries(DEFAULT_THRESHOLDS).map(([key, mgdl]) => thresholdText(key, mgdl, 'mmol/L'));
  expect(shown).toEqual(['3.9', '6.0', '7.1', '8.8', '7.7', '9.9', '12.1']);
});

it('shows any threshold as the last mmol/L step that still earns its grade', () => {
  const storedAt = (text, offset) => Math.round((Number(text) + offset) * 18);
  for (let mgdl = 20; mgdl <= 600; mgdl++) {
    const maximum = thresholdText('postGoodMax', mgdl, 'mmol/L');
    const low = thresholdText('lowLimit', mgdl, 'mmol/L');
    expect([
      storedAt(maximum, 0) <= mgdl,
      storedAt(maximum, 0.1) > mgdl,
      storedAt(low, 0) >= mgdl,
      storedAt(low, -0.1) < mgdl,
    ]).not.toContain(false);
  }
});

it('names the thresholds that do not increase strictly', () => {
  expect(thresholdsOutOfOrder(DEFAULT_THRESHOLDS)).toEqual([]);
  expect(thresholdsOutOfOrder({ ...DEFAULT_THRESHOLDS, lowLimit: 109, postFairMax: 179 })).toEqual([
    'fastingExcellentMax',
    'postFairMax',
  ]);
});
