import fc from 'fast-check';
import { isClockTime, isDay } from '../../../src/domain/days';
import { readQuantity } from '../../../src/domain/import/cells';
import { DATE_ORDERS, localMoment, possibleOrders, readDate } from '../../../src/domain/import/dates';
import { readName } from '../../../src/domain/import/roles';
import { readTime } from '../../../src/domain/import/times';

it.each([
  '2026-03-14',
  '2026/3/14',
  '2026.03.14',
  '20260314',
  '14.03.2026',
  '14.3.26',
  '14-03-2026',
  '3/14/26',
  '14 Mar 2026',
  '14-Mar-26',
  'March 14th, 2026',
  'Sat, Mar 14, 2026',
  'Saturday 14 March 2026',
  '14. März 2026',
  '14 de marzo de 2026',
  '2026年3月14日(土)',
  '２０２６／３／１４',
  '令和8年3月14日',
  'R8.3.14',
  '46095',
])('reads the date %s, alone and with a time', (text) => {
  for (const [ending, time] of [
    ['', undefined],
    [' 7:05 PM', '19:05'],
    [', 07:05:33', '07:05'],
  ]) {
    const date = readDate(text + ending);
    const [order, ...others] = possibleOrders([date], '2026-04-01');
    expect([date[order], date.clock?.time, others]).toEqual(['2026-03-14', time, []]);
  }
});

it.each([
  '3/14',
  '14-Mar',
  '3月14日',
  '2026-02-30',
  '13/13/2026',
  '14.03.2026 25:00',
  '1.2.3',
  '104',
  'Total',
])('refuses %s as a date', (text) => {
  expect(readDate(text)).toBeUndefined();
});

it.each([
  [['03/04/2026'], ['dmy', 'mdy']],
  [['03.04.2026', '13.04.2026'], ['dmy']],
  [['03/04/2026', '03/13/2026'], ['mdy']],
  [
    ['13/04/2026', '03/13/2026'],
    ['dmy', 'mdy'],
  ],
  [
    ['26/03/14', '26/03/15'],
    ['dmy', 'ymd'],
  ],
  [['31.12.25', '01.01.26', '02.01.26'], ['dmy']],
])('%j may be %j', (texts, orders) =>
  expect(possibleOrders(texts.map(readDate), '2026-06-01')).toEqual(orders),
);

it('keeps a time that has an offset, and turns UTC into local time', () => {
  const at = (text) => localMoment(readDate(text), 'dmy');
  expect(at('2026-03-14T22:10:00-05:00')).toMatchObject({ day: '2026-03-14', clock: { time: '22:10' } });
  expect(at('2026-03-14T22:10:00.000Z')).toMatchObject({ day: '2026-03-15', clock: { time: '07:10' } });
});

it.each([
  ['12:14:00 AM', '00:14'],
  ['12:30 pm', '12:30'],
  ['7:05\u202Fp.m.', '19:05'],
  ['7 PM', '19:00'],
  ['19.05', '19:05'],
  ['19h05', '19:05'],
  ['0705', '07:05'],
  ['午後7時5分', '19:05'],
  ['7時', '07:00'],
  ['7', undefined],
  ['24:00', undefined],
  ['13:00 AM', undefined],
  ['0.25', undefined],
])('reads the time %s as %s', (text, time) => expect(readTime(text)?.time).toBe(time));

it.each([
  ['5,8', 5.8],
  ['１０４', 104],
  ['105.0', 105],
  ['110 mg/dl', 110],
  ['1.62E+02', 162],
  ['1 0', undefined],
  ['-5', undefined],
  ['5,8,1', undefined],
  ['0x10', undefined],
  ['120/80', undefined],
])('reads the number %s as %s', (text, amount) => expect(readQuantity(text)?.amount).toBe(amount));

it.each([
  ['BG Value [mg/dL]', 'glucose'],
  ['Sensor Glucose (mg/dL)', 'sensor'],
  ['Average glucose', 'ignored'],
  ['Meal[g]', 'carbs'],
  ['Temporary Basal Percentage', 'unknown'],
  ['Blood pressure', 'unknown'],
  ['Lunch', 'unknown'],
  ['Bedtime Lantus', 'long'],
  ['体重（kg）', 'weight'],
])('takes the heading %s for %s', (name, role) => expect(readName(name).role).toBe(role));

it('never throws or hangs, and whatever it reads is real', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'0123456789/.-:, T年月日(',
      '2026',
      '12',
      'mar',
      'pm',
      'Z',
      'insulin ',
      'before',
      'mg/dl',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14 }), fc.constantFrom(1, 1, 1, 9, 5000), (pieces, times) => {
      const text = pieces.join('').repeat(times);
      for (const order of DATE_ORDERS) expect(isDay(readDate(text)?.[order] ?? '2026-01-01')).toBe(true);
      expect(isClockTime(readTime(text)?.time ?? '00:00')).toBe(true);
      expect(readQuantity(text)?.amount ?? 0).toBeGreaterThanOrEqual(0);
      expect(readName(text).role).toEqual(expect.any(String));
    }),
    { numRuns: 3000 },
  );
});
