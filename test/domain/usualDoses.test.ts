import fc from 'fast-check';
import { shiftDay } from '../../src/domain/days';
import { asRetest, compareRecords } from '../../src/domain/records';
import { dosesOn } from '../../src/domain/usualDoses';
import { extra, glucose, insulin, named, pill, stored } from '../support/records';

const DAY = '2026-03-14';
const NAMES = [named(1, 'Long', 'insulin'), named(2, 'Metformin')];
const _ = undefined;

/** What bedtime offers after these doses on the days before, on each of which a pill was logged too. */
function offeredAfter(amounts, { medications = NAMES, more = [] } = {}) {
  const drafts = amounts.flatMap((amount, index) => {
    const day = shiftDay(DAY, index - amounts.length);
    return [pill(day, 'breakfast', 2), ...(amount === _ ? [] : [insulin(day, 'bedtime', amount, 1)])];
  });
  const slots = dosesOn(DAY, stored([...drafts, ...more]).sort(compareRecords), medications);
  return slots[3].offered.map((dose) => dose.amount);
}

it.each([
  ['a steady dose', [14, 14, 14, 14, 14, 14, 14], [14]],
  ['a steady dose with days missed', [14, _, 14, 14, _, 14, _], [14]],
  ['zero, which is an amount', [0, 0], [0]],
  ['one exception, some days ago', [14, 14, 10, 14, 14, 14, 14], [14]],
  ['a change that has lasted three days', [14, 14, 14, 14, 16, 16, 16], [16]],
  ['a dose begun two days ago', [_, _, _, _, _, 8, 8], [8]],
  ['a change that is still new', [14, 14, 14, 14, 14, 16, 16], ['ask']],
  ['a varying dose', [4, 6, 5, 4, 6, 5, 4], ['ask']],
  ['a varying dose that repeated by chance', [4, 6, 4, 6, 5, 5, 5], ['ask']],
  ['a single day', [14], ['ask']],
  ['a one-off', [_, _, _, _, _, _, 3], []],
  ['a dose stopped three days ago', [14, 14, 14, 14, _, _, _], []],
  ['an empty logbook', [], []],
])('after %s', (_name, amounts, offered) => expect(offeredAfter(amounts)).toEqual(offered));

it('offers nothing that is logged already, or whose name was deleted', () => {
  expect(offeredAfter([14, 14], { more: [insulin(DAY, 'bedtime', 12, 1)] })).toEqual([]);
  expect(offeredAfter([14, 14], { medications: [named(1, 'Long', 'insulin', false)] })).toEqual([]);
});

it('never fills in an amount other than that of the last two doses', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(_, 4, 4, 4, 5), { maxLength: 12 }), (amounts) => {
      const [offered = 'ask'] = offeredAfter(amounts);
      fc.pre(offered !== 'ask');
      expect(amounts.filter(Boolean).slice(-2)).toEqual([offered, offered]);
    }),
  );
});

it.each([
  [glucose(DAY, 'before_breakfast', 0), '08:10', extra(DAY, '08:10', 90, 'before_breakfast')],
  [glucose('2026-03-13', 'bedtime', 0), '23:50', extra('2026-03-13', '23:50', 90, 'bedtime')],
  [glucose('2026-03-13', 'bedtime', 0), '00:20', extra(DAY, '00:20', 90)],
  [glucose(DAY, 'bedtime', 0), '00:20', extra(DAY, '00:20', 90, 'bedtime')],
])(
  'a retest sorts after the reading that it retests, and is never in the future',
  (reading, time, retest) => {
    expect(asRetest(reading, 90, time, DAY)).toEqual(retest);
    expect(compareRecords(reading, retest)).toBeLessThan(0);
  },
);
