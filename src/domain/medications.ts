import { hasEmoji } from './emoji';
import { countCharacters, folded, singleLine } from './text';

export const NAME_LIMIT = 30;
export const ACTIVE_INSULIN_LIMIT = 2;

export const DOSE_TYPES = ['insulin', 'medication'] as const;
export type DoseType = (typeof DOSE_TYPES)[number];

export const DOSE_MODES = ['check', 'number'] as const;
export type DoseMode = (typeof DOSE_MODES)[number];

/** A named drug or insulin. A deleted one is only inactive, so that its history keeps the name. */
export interface Medication {
  id: number;
  name: string;
  kind: DoseType;
  active: boolean;
  lastMode: DoseMode;
}

export type NameProblem = 'blank' | 'tooLong' | 'emoji' | 'duplicate' | 'usedBefore' | 'tooManyInsulins';

export const tidyName = (typed: string): string => singleLine(typed).trim();

export const activeOfKind = (medications: readonly Medication[], kind: DoseType): Medication[] =>
  medications.filter((medication) => medication.kind === kind && medication.active);

export const hasRoomFor = (medications: readonly Medication[], kind: DoseType): boolean =>
  kind !== 'insulin' || activeOfKind(medications, kind).length < ACTIVE_INSULIN_LIMIT;

export const nameOf = (medications: readonly Medication[], id: number | null): string | undefined =>
  medications.find((medication) => medication.id === id)?.name;

export function findByName(
  medications: readonly Medication[],
  kind: DoseType,
  name: string,
): Medication | undefined {
  const wanted = folded(name);
  return medications.find((medication) => medication.kind === kind && folded(medication.name) === wanted);
}

/** What is wrong with the spelling of any name, if anything. */
export function spellingProblem(name: string): NameProblem | null {
  if (name === '') return 'blank';
  if (hasEmoji(name)) return 'emoji';
  return countCharacters(name) > NAME_LIMIT ? 'tooLong' : null;
}

/** Why a name cannot be added. The name of a deleted medication can be: that revives it. */
export function additionProblem(
  medications: readonly Medication[],
  kind: DoseType,
  name: string,
): NameProblem | null {
  if (findByName(medications, kind, name)?.active) return 'duplicate';
  return hasRoomFor(medications, kind) ? spellingProblem(name) : 'tooManyInsulins';
}

export function renameProblem(
  medications: readonly Medication[],
  target: Medication,
  name: string,
): NameProblem | null {
  const others = medications.filter((medication) => medication.id !== target.id);
  const holder = findByName(others, target.kind, name);
  if (holder) return holder.active ? 'duplicate' : 'usedBefore';
  return spellingProblem(name);
}
