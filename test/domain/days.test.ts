import fc from 'fast-check';
import {
  dayOf,
  daysBetween,
  daysOf,
  instantOf,
  isDay,
  nearestDay,
  periodEnding,
  shiftDay,
} from '../../src/domain/days';
import { clockTimeOf } from '../../src/domain/records';
import { dayOfSlot, doseSlotAt, glucoseSlotAt } from '../../src/domain/slots';

describe.each([
  ['Asia/Tokyo', '2026-12-31T15:00:00Z'],
  ['America/New_York', '2027-01-01T05:00:00Z'],
  ['Europe/Berlin', '2026-12-31T23:00:00Z'],
])('in %s', (zone, midnight) => {
  beforeEach(() => setTimeZone(zone));

  it('turns the day at local midnight', () => {
    expect(dayOf(new Date(Date.parse(midnight) - 1))).toBe('2026-12-31');
    expect(dayOf(new Date(midnight))).toBe('2027-01-01');
  });

  it('gives a reading a clock time only on its own date', () => {
    expect(clockTimeOf({ type: 'glucose', date: '2027-01-01', createdAt: midnight })).toBe('00:00');
    expect(clockTimeOf({ type: 'glucose', date: '2026-12-31', createdAt: midnight })).toBeNull();
  });

  it.each([
    ['2026-03-07', '2026-03-08', '2026-03-09'],
    ['2026-03-28', '2026-03-29', '2026-03-30'],
    ['2026-10-24', '2026-10-25', '2026-10-26'],
    ['2026-10-31', '2026-11-01', '2026-11-02'],
    ['2028-02-28', '2028-02-29', '2028-03-01'],
    ['2027-02-27', '2027-02-28', '2027-03-01'],
  ])('steps from %s through %s to %s', (...days) => {
    expect(daysOf(periodEnding(days[2], 3))).toEqual(days);
    for (const time of ['00:00', '02:30', '23:59']) expect(dayOf(instantOf(days[1], time))).toBe(days[1]);
  });

  it('agrees with arithmetic on a clock that never changes', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 4000 }), (days) => {
        const expected = new Date(Date.UTC(2026, 0, 1 + days)).toISOString().slice(0, 10);
        expect(shiftDay('2026-01-01', days)).toBe(expected);
        expect(daysBetween('2026-01-01', expected)).toBe(days);
      }),
    );
  });
});

it('knows real dates from false ones', () => {
  expect(
    [
      '2028-02-29',
      '2026-12-31',
      '2026-02-29',
      '2026-04-31',
      '2026-13-01',
      '2026-1-1',
      '0026-01-01',
      '',
    ].filter(isDay),
  ).toEqual(['2028-02-29', '2026-12-31']);
});

it('finds the nearest recorded day', () => {
  const days = ['2026-03-01', '2026-03-10'];
  expect(
    ['2026-02-01', '2026-03-05', '2026-03-06', '2026-04-01'].map((day) => nearestDay(days, day)),
  ).toEqual([days[0], days[0], days[1], days[1]]);
});

it.each([
  ['00:00', '03:59', 'none', 'bedtime'],
  ['04:00', '07:59', 'before_breakfast', 'breakfast'],
  ['08:00', '10:59', 'after_breakfast', 'breakfast'],
  ['11:00', '12:59', 'before_lunch', 'lunch'],
  ['13:00', '15:59', 'after_lunch', 'lunch'],
  ['16:00', '18:59', 'before_dinner', 'dinner'],
  ['19:00', '21:29', 'after_dinner', 'dinner'],
  ['21:30', '23:59', 'bedtime', 'bedtime'],
])('from %s to %s the slots are %s and %s', (first, last, ...slots) => {
  for (const time of [first, last]) expect([glucoseSlotAt(time), doseSlotAt(time)]).toEqual(slots);
});

it('takes bedtime in the small hours as last night', () => {
  expect(dayOfSlot('bedtime', '2026-03-01', '03:59')).toBe('2026-02-28');
  expect(dayOfSlot('bedtime', '2026-03-01', '04:00')).toBe('2026-03-01');
  expect(dayOfSlot('breakfast', '2026-03-01', '03:59')).toBe('2026-03-01');
});
