import { activeOfKind, findByName, hasRoomFor, type Medication } from '../medications';
import { compareText } from '../records';
import { folded } from '../text';
import type { ValueItem } from './items';
import { INSULIN_ROLES, type InsulinRole } from './roles';

/** Which of the user's insulins each of the file's is, by name. An empty name is "no name". */
export type InsulinNames = Partial<Record<InsulinRole, string>>;

export interface InsulinChoice {
  role: InsulinRole;
  options: string[];
  value: string | undefined;
}

export interface KnownInsulins {
  medications: Medication[];
  hasUnnamedInsulin: boolean;
  /** What the file's insulins are called where the user has no name for them. */
  newNames: Record<InsulinRole, string>;
}

/** Only the user can say which is which, unless they have no insulin, or have these from an earlier import. */
export function insulinChoices(
  items: ValueItem[],
  answers: InsulinNames = {},
  { medications, hasUnnamedInsulin, newNames }: KnownInsulins,
): InsulinChoice[] {
  const theirs = [
    ...activeOfKind(medications, 'insulin').map(({ name }) => name),
    ...(hasUnnamedInsulin ? [''] : []),
  ];
  const answered = Object.values(answers);
  return INSULIN_ROLES.filter((role) => items.some(({ insulin }) => insulin === role)).map((role) => {
    const namesake = theirs.find((name) => folded(name) === folded(newNames[role]));
    const evident = theirs.length === 0 ? newNames[role] : namesake;
    return {
      role,
      options: namesake === undefined ? [...theirs, newNames[role]] : theirs,
      value: answers[role] ?? (evident !== undefined && answered.includes(evident) ? undefined : evident),
    };
  });
}

/** Gives each drug in the file an id, adding the names that the logbook lacks. */
export function nameDrugs(items: ValueItem[], choices: InsulinChoice[], existing: Medication[]) {
  const nameOf = (item: ValueItem) => item.drug ?? choices.find(({ role }) => role === item.insulin)?.value;
  const keyOf = (item: ValueItem) => `${item.type} ${nameOf(item)}`;
  const lastUses = new Map<string, ValueItem>();
  for (const item of items) {
    if (nameOf(item) && item.date >= (lastUses.get(keyOf(item))?.date ?? '')) lastUses.set(keyOf(item), item);
  }

  const medications = [...existing];
  const ids = new Map<string, number>();
  // The most recently used come first, so that they are the insulins that stay in the user's list.
  for (const [key, item] of [...lastUses].sort(([, a], [, b]) => compareText(b.date, a.date))) {
    const [kind, name] = [item.type === 'insulin' ? item.type : ('medication' as const), nameOf(item) ?? ''];
    const known = findByName(medications, kind, name);
    const id = known?.id ?? (medications.at(-1)?.id ?? 0) + 1;
    if (!known)
      medications.push({
        id,
        kind,
        name,
        active: hasRoomFor(medications, kind),
        lastMode: item.amount === null ? 'check' : 'number',
      });
    ids.set(key, id);
  }
  return { medications, idOf: (item: ValueItem) => ids.get(keyOf(item)) ?? null };
}
