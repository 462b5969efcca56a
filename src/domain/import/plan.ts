// The file's records beside the logbook's: what is new, what is here already, and what differs.
import { groupBy } from '../collections';
import type { Period } from '../days';
import type { Medication } from '../medications';
import { fitMemo } from '../memo';
import { compareRecords, compareText, extentOf, placeOf, type LogRecord, type RecordDraft } from '../records';
import { inSlices, type Progress } from '../slices';
import { areSameAt, dayRecords, type Conversion, type Incoming } from './dayRecords';
import type { Item } from './items';
import type { Remark } from './remarks';

export interface Comparison {
  added: Incoming[];
  alreadyHere: Incoming[];
  conflicts: (Incoming & { mine: LogRecord })[];
  period?: Period;
}

export interface Plan extends Comparison {
  /** The logbook's names, followed by those that the file adds. */
  medications: Medication[];
  remarks: Remark[];
}

const DAYS_PER_SLICE = 100;

const spotOf = (record: RecordDraft) =>
  record.type === 'memo'
    ? record.date
    : record.type === 'extra_glucose'
      ? `${record.date} ${record.time}`
      : placeOf(record);

function isSame({ draft, measure }: Incoming, mine: LogRecord): boolean {
  if (draft.type === 'memo') return mine.type === 'memo' && fitMemo(mine.text).text.trim() === draft.text;
  return mine.type !== 'memo' && areSameAt(measure, draft.value, mine.value);
}

export async function compare(
  items: Item[],
  existing: LogRecord[],
  conversion: Conversion,
  onProgress?: Progress,
): Promise<Comparison> {
  const result: Comparison = { added: [], alreadyHere: [], conflicts: [] };
  const myDays = groupBy(existing, ({ date }) => date);
  const matched = new Set<LogRecord>();
  const ends: RecordDraft[] = [];

  function compareDay([date, dayItems]: [string, Item[]]) {
    const incoming = dayRecords(dayItems, myDays.get(date) ?? [], conversion).sort((a, b) =>
      compareRecords(a.draft, b.draft),
    );
    const dates = [...new Set(incoming.map(({ draft }) => draft.date))];
    const spots = groupBy(
      dates.flatMap((day) => myDays.get(day) ?? []),
      spotOf,
    );
    const claim = (spot: string, fits: (mine: LogRecord) => boolean) => {
      const mine = spots.get(spot)?.find((record) => !matched.has(record) && fits(record));
      if (mine) matched.add(mine);
      return mine;
    };
    const differing = incoming.filter((one) => {
      const fits = (mine: LogRecord) => isSame(one, mine);
      // The user may have logged as an extra check what the file would put in a slot.
      const isHere =
        claim(spotOf(one.draft), fits) ??
        (one.draft.type === 'glucose' && claim(`${date} ${one.time}`, fits));
      if (isHere) result.alreadyHere.push(one);
      return !isHere;
    });
    for (const one of differing) {
      const mine = claim(spotOf(one.draft), () => true);
      if (mine) result.conflicts.push({ ...one, mine });
      else result.added.push(one);
    }
    ends.push(...[incoming[0], incoming.at(-1)].flatMap((one) => one?.draft ?? []));
  }

  await inSlices(
    [...groupBy(items, ({ date }) => date)].sort(([a], [b]) => compareText(a, b)),
    DAYS_PER_SLICE,
    compareDay,
    onProgress,
  );
  return { ...result, period: extentOf(ends).period };
}

export interface Decisions {
  /** Whether the file's value wins a conflict. */
  usesFile: boolean;
  /** Whether half units are let in. */
  halfUnits: boolean;
}

const isHalfDose = ({ draft }: Incoming) => draft.type === 'insulin' && !Number.isInteger(draft.value);

/** What a plan comes to, once the user has decided. */
export function outcomeOf(plan: Plan, { usesFile, halfUnits }: Decisions) {
  const isAllowed = (one: Incoming) => halfUnits || !isHalfDose(one);
  const replacing = usesFile ? plan.conflicts : [];
  const halves = plan.added.concat(replacing).filter(isHalfDose);
  const refused = halfUnits
    ? []
    : halves.map(({ line, draft }): Remark => ({
        line,
        reason: 'halfUnit',
        text: 'value' in draft ? String(draft.value) : '',
      }));
  return {
    ...plan,
    added: plan.added.filter(isAllowed),
    replacing: replacing.filter(isAllowed),
    remarks: plan.remarks.concat(refused),
    hasHalves: halves.length > 0,
    turnsOnHalves: halfUnits && halves.length > 0,
  };
}

export type Outcome = ReturnType<typeof outcomeOf>;
