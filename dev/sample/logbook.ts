// A made-up person who logs every slot: seven readings, two insulins, five pills and a weight a day.
import { daysOf, instantOf, periodEnding, type Day } from '../../src/domain/days';
import { roundTo } from '../../src/domain/measures';
import type { Medication } from '../../src/domain/medications';
import { compareRecords, type LogRecord, type ReadingType } from '../../src/domain/records';
import type { Slot } from '../../src/domain/slots';
import { createRandom } from './random';

export const SAMPLE_DAYS: Record<string, number> = { '1m': 30, '1y': 365, '10y': 3650 };

const named = (id: number, name: string, kind: Medication['kind'], lastMode: Medication['lastMode']) => ({
  id,
  name,
  kind,
  lastMode,
  active: true,
});

const MEDICATIONS: Medication[] = [
  named(1, 'Rapid', 'insulin', 'number'),
  named(2, 'Long', 'insulin', 'number'),
  named(3, 'Metformin', 'medication', 'check'),
  named(4, 'Sitagliptin', 'medication', 'check'),
  named(5, 'Voglibose', 'medication', 'number'),
];

const GLUCOSE: [slot: Slot, time: string, mean: number, spread: number][] = [
  ['before_breakfast', '06:50', 108, 15],
  ['after_breakfast', '09:10', 162, 26],
  ['before_lunch', '11:55', 106, 19],
  ['after_lunch', '14:10', 152, 24],
  ['before_dinner', '18:20', 116, 18],
  ['after_dinner', '20:30', 172, 30],
  ['bedtime', '22:40', 124, 17],
];

const MEMOS = [
  'Walked 40 minutes after lunch',
  '朝食後に散歩',
  'Pizza, two slices',
  '外食(ラーメンと餃子)',
  'Slept badly',
  'Clinic visit',
];

export function sampleLogbook(
  lastDay: Day,
  days: number,
  seed: number,
): { medications: Medication[]; records: LogRecord[] } {
  const random = createRandom(seed);
  const records: LogRecord[] = [];

  daysOf(periodEnding(lastDay, days)).forEach((date, dayNumber) => {
    const saved = (time: string) => {
      const at = instantOf(date, time).toISOString();
      return { id: records.length + 1, date, createdAt: at, updatedAt: at };
    };
    const log = (
      type: ReadingType,
      slot: Slot,
      time: string,
      value: number | null,
      medicationId: number | null = null,
    ) => records.push({ ...saved(time), type, slot, value, checked: value === null, medicationId });
    const season = Math.sin(dayNumber / 58);

    log('weight', 'none', '06:40', roundTo(random.around(72 + season * 1.5, 0.15), 1));
    for (const [slot, time, mean, spread] of GLUCOSE) {
      log('glucose', slot, time, Math.max(45, Math.round(random.around(mean + season * 8, spread))));
    }
    log('insulin', 'breakfast', '07:00', 6, 1);
    log('insulin', 'lunch', '12:05', 4 + random.below(3), 1);
    log('insulin', 'dinner', '18:30', 6 + random.below(4), 1);
    log('insulin', 'bedtime', '22:45', 14, 2);
    log('medication', 'breakfast', '07:20', null, 4);
    for (const [slot, time] of [
      ['breakfast', '07:20'],
      ['dinner', '18:50'],
    ] as const) {
      log('medication', slot, time, null, 3);
      log('medication', slot, time, 1, 5);
    }
    if (random.chance(0.03)) {
      records.push({
        ...saved('03:10'),
        type: 'extra_glucose',
        time: '03:10',
        slot: 'none',
        value: 50 + random.below(30),
      });
    }
    if (dayNumber % 5 === 2) {
      const text = MEMOS[(dayNumber + seed) % MEMOS.length] ?? '';
      records.push({ type: 'memo', date, text, updatedAt: saved('21:00').updatedAt });
    }
  });
  return { medications: MEDICATIONS, records: records.sort(compareRecords) };
}
