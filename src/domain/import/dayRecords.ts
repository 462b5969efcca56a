// One day's items as the records that the logbook can hold.
import { groupBy, sumOf } from '../collections';
import type { ClockTime } from '../days';
import { MEASURES, toShown, type Measure } from '../measures';
import { fitMemo } from '../memo';
import { compareText, glucoseAt, type LogRecord, type ReadingDraft, type RecordDraft } from '../records';
import { followedSlot } from '../slots';
import type { Item, NoteItem, ValueItem } from './items';
import type { Report } from './remarks';
import { storedAmount } from './units';

export interface Incoming {
  line: number;
  draft: RecordDraft;
  /** The file's unit, at whose precision it is compared with the logbook. */
  measure?: Measure;
  /** When it was taken, if that is known and on its own date. */
  time?: ClockTime;
}

export interface Conversion {
  measureOf(item: ValueItem): Measure;
  idOf(item: ValueItem): number | null;
  report: Report;
}

interface Checked {
  item: ValueItem;
  draft: ReadingDraft;
  measure: Measure;
}

export const areSameAt = (measure: Measure | undefined, a: number | null, b: number | null): boolean =>
  a === b ||
  (a !== null && b !== null && measure !== undefined && toShown(a, measure) === toShown(b, measure));

const asReading = ({ item, draft, measure }: Checked): Incoming => ({
  line: item.line,
  draft,
  measure,
  time: item.moment.startsWith(draft.date) ? item.time : undefined,
});

/** One reading takes the slot: the one that is there already, or else the first. The rest become extra checks. */
function glucoseRecords(group: Checked[], mine: LogRecord[], report: Report): Incoming[] {
  const slotted = group.filter(({ item }) => item.type === 'glucose' && item.slot !== 'none');
  const holder =
    slotted.find(({ draft, measure }) =>
      areSameAt(measure, draft.value, glucoseAt(mine, draft.date, draft.slot)?.value ?? null),
    ) ?? slotted[0];
  return group.flatMap((one) => {
    const { item, draft, measure } = one;
    if (one === holder) return asReading(one);
    if (item.type === 'glucose' && item.slot !== 'none')
      report(item, item.time ? 'secondReading' : 'slotTaken');
    if (!item.time || !draft.value) return [];
    const date = item.moment.slice(0, draft.date.length);
    const slot = followedSlot(item.time, date === draft.date ? draft.slot : undefined);
    return {
      line: item.line,
      measure,
      draft: { type: 'extra_glucose', date, time: item.time, slot, value: draft.value },
    };
  });
}

function insulinRecords(group: [Checked, ...Checked[]], report: Report): Incoming[] {
  const value = sumOf(group, ({ draft }) => draft.value ?? 0);
  const sum = group.map(({ item }) => item.text).join(' + ');
  const isTooHigh = value > MEASURES.halfUnits.max;
  if (sum.includes(' + ')) {
    const text = `${sum} = ${value}`;
    for (const { item } of group) report({ line: item.line, text }, isTooHigh ? 'sumTooHigh' : 'addedUp');
  }
  return isTooHigh ? [] : [asReading({ ...group[0], draft: { ...group[0].draft, value } })];
}

function memoRecords(notes: NoteItem[], report: Report): Incoming[] {
  let text = '';
  for (const [note] of groupBy(notes, (one) => one.text).values()) {
    const own = fitMemo(note.text);
    const whole = fitMemo([text, own.text.trim()].filter(Boolean).join('; '));
    if (own.hadEmoji) report(note, 'emoji');
    if (own.wasCut || whole.wasCut) report(note, 'memoCut');
    text = whole.text.trim();
  }
  return notes[0] && text
    ? [{ line: notes[0].line, draft: { type: 'memo', date: notes[0].date, text } }]
    : [];
}

export function dayRecords(
  items: Item[],
  mine: LogRecord[],
  { measureOf, idOf, report }: Conversion,
): Incoming[] {
  const inTimeOrder = [...items].sort((a, b) => compareText(a.moment, b.moment));
  const seen = new Set<string>();
  const checked = inTimeOrder.flatMap((item): Checked[] => {
    if (item.type === 'memo') return [];
    const measure = measureOf(item);
    const value = item.amount === null ? null : storedAmount(item.amount, measure);
    const medicationId = idOf(item);
    const identity = `${item.moment} ${item.type} ${item.slot} ${medicationId} ${value}`;
    // A logbook can hold two like extra checks, so its export is allowed them.
    if (typeof value === 'string' || (seen.has(identity) && item.type !== 'extra_glucose')) {
      report(item, typeof value === 'string' ? value : 'repeated');
      return [];
    }
    seen.add(identity);
    const type = item.type === 'extra_glucose' ? 'glucose' : item.type;
    return [
      {
        item,
        measure,
        draft: { type, date: item.date, slot: item.slot, medicationId, value, checked: value === null },
      },
    ];
  });

  const records = [
    ...groupBy(checked, ({ draft }) => `${draft.type} ${draft.slot} ${draft.medicationId}`).values(),
  ].flatMap((group) => {
    const [first, ...later] = group;
    if (first.draft.type === 'glucose') return glucoseRecords(group, mine, report);
    if (first.draft.type === 'insulin') return insulinRecords(group, report);
    for (const { item } of later) report(item, 'slotTaken');
    return asReading(first);
  });
  return [
    ...records,
    ...memoRecords(
      inTimeOrder.filter((item) => item.type === 'memo'),
      report,
    ),
  ];
}
