import fc from 'fast-check';
import { entryMeasureOf, MEASURES, storedText } from '../../src/domain/measures';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { looksLikeMmol, readTypedNumber } from '../../src/domain/typedNumber';

it.each([
  ['mmol/L', 11, 333, 20, 600],
  ['lb', 441, 6613, 20, 300],
  ['kg', 200, 3000, 20, 300],
])('gives back every typeable %s value as typed', (unit, first, last, min, max) => {
  const typed = Array.from({ length: last - first + 1 }, (_, index) => ((first + index) / 10).toFixed(1));
  const values = typed.map((text) => readTypedNumber(text, MEASURES[unit]).stored);
  expect(values.map((value) => storedText(value, MEASURES[unit]))).toEqual(typed);
  expect(values.filter((value) => !(value >= min && value <= max))).toEqual([]);
});

it.each([
  ['105', 'mg/dL', 105],
  [' １０５ ', 'mg/dL', 105],
  ['20', 'mg/dL', 20],
  ['600', 'mg/dL', 600],
  ['11,8', 'mmol/L', 212],
  ['５．８', 'mmol/L', 104],
  ['0', 'wholeUnits', 0],
  ['2.5', 'halfUnits', 2.5],
  ['.5', 'medication', 0.5],
  ['175.5', 'lb', 79.605],
])('reads %j as %s', (text, measure, stored) => {
  expect(readTypedNumber(text, MEASURES[measure])).toEqual({ status: 'valid', stored });
});

it.each([
  ...['601', '700', '11,8', '105.0', '105.', '1e2', '-80', '0x50', '1 05', '①⑤⓪', '10²'].map((text) => [
    text,
    'mg/dL',
  ]),
  ...['1.0', '33.4', '5.85', '5..8', '5,8,'].map((text) => [text, 'mmol/L']),
  ['2.5', 'wholeUnits'],
  ['2.3', 'halfUnits'],
  ['99.5', 'medication'],
  ['44.0', 'lb'],
  ['661.4', 'lb'],
])('refuses %j as %s', (text, measure) => {
  expect(readTypedNumber(text, MEASURES[measure])).toEqual({ status: 'invalid' });
});

it('tells blank from zero', () => {
  expect(readTypedNumber(' ', MEASURES.wholeUnits)).toEqual({ status: 'blank' });
});

it('never calls a number wrong on the way to a right one', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(MEASURES)), fc.nat(), (measure, pick) => {
      const steps = pick % Math.round((measure.max - measure.min) / measure.step + 1);
      const text = (measure.min + steps * measure.step).toFixed(measure.step === 1 ? 0 : 1);
      for (let end = 1; end <= text.length; end++)
        expect(readTypedNumber(text.slice(0, end), measure).status).not.toBe('invalid');
    }),
    { numRuns: 500 },
  );
});

it('takes half units only with the half-unit pen', () => {
  expect(entryMeasureOf('insulin', DEFAULT_SETTINGS).step).toBe(1);
  expect(entryMeasureOf('insulin', { ...DEFAULT_SETTINGS, halfUnitPen: true }).step).toBe(0.5);
});

it('suspects mmol/L for a decimal, or for 20 to 33', () => {
  expect(['5.8', '11,8', '19', '20', '33', '34', '105', ''].filter(looksLikeMmol)).toEqual([
    '5.8',
    '11,8',
    '20',
    '33',
  ]);
});
