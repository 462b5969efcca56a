import { GLUCOSE_UNITS } from '../measures';
import { DOSE_SLOTS, GLUCOSE_SLOTS } from '../slots';
import { isYes, readQuantity, simplified, unitsIn, withoutUnits, type FileUnit } from './cells';
import { readDate } from './dates';
import { INSULIN_ROLES, isAmong, readName, type Role } from './roles';
import { glucoseSlotOf, readTag, type MealTag } from './tags';

export interface Column {
  index: number;
  heading: string;
  /** Its first few different values. */
  samples: string[];
  role: Role;
  tag?: MealTag;
  unit?: FileUnit;
}

const SLOT_INSULINS = DOSE_SLOTS.map((slot) => `${slot}_insulin` as const);

/** What the user can say that a column holds. */
export const COLUMN_CHOICES = [
  'date',
  'time',
  'glucose',
  ...GLUCOSE_SLOTS,
  ...INSULIN_ROLES,
  ...SLOT_INSULINS,
  'weight',
  'tag',
  'unit',
  'note',
  'control',
  'ignored',
] as const;
export type ColumnChoice = (typeof COLUMN_CHOICES)[number];

export const MEASURED_ROLES = [
  'glucose',
  'extraCheck',
  'value',
  'weight',
  'rapidPart',
  ...INSULIN_ROLES,
] as const;

/** A name can mean different things, depending on the columns beside it and what it holds. */
function roleAmong(column: Column, all: Column[]): Role {
  const { role, tag, unit, samples, heading } = column;
  const has = (...roles: Role[]) => all.some((other) => !other.tag && roles.includes(other.role));
  const hasNumbers = samples.some((sample) => (readQuantity(sample)?.amount ?? 0) > 1);
  const hasDates = (one: Column) => one.role === 'date' && one.samples.some(readDate);

  if (role === 'date') return (all.find(hasDates) ?? column) === column ? role : 'ignored';
  if (role === 'unit' && hasNumbers) return 'unknown';
  if (role === 'glucose' && tag && !hasNumbers && has('glucose', 'value')) return 'mark';
  if (role === 'unknown' && readTag(heading) && samples.length > 0 && samples.every(isYes)) return 'mark';
  if (
    role === 'unknown' &&
    isAmong(GLUCOSE_UNITS, unit) &&
    /^[ ()[\]]*$/.test(withoutUnits(simplified(heading)))
  )
    return 'glucose';
  if (role === 'value' && !has('kind', 'unit') && !unit)
    return /result|reading/i.test(heading) && !has('glucose') ? 'glucose' : 'unknown';
  return role;
}

export function nameColumns(found: Pick<Column, 'heading' | 'samples'>[]): Column[] {
  return found
    .map((column, index): Column => ({
      ...column,
      index,
      ...readName(column.heading),
      unit: unitsIn(column.heading)[0],
    }))
    .map((column, _, all) => ({
      ...column,
      role: roleAmong(column, all),
      tag: column.tag ?? readTag(column.heading),
    }));
}

export function withChoices(columns: Column[], choices: Record<number, ColumnChoice> = {}): Column[] {
  const isDateChosen = Object.values(choices).includes('date');
  return columns.map((column) => {
    const choice = choices[column.index] ?? (isDateChosen && column.role === 'date' ? 'ignored' : undefined);
    if (isAmong(GLUCOSE_SLOTS, choice)) return { ...column, ...readName(choice) };
    if (isAmong(SLOT_INSULINS, choice)) {
      return {
        ...column,
        tag: readName(choice).tag,
        role: isAmong(INSULIN_ROLES, column.role) ? column.role : 'insulin',
      };
    }
    return choice ? { ...column, role: choice } : column;
  });
}

/** The column's role, with its slot if it has one. */
export function meaningOf({ role, tag }: Column) {
  if (tag?.meal && isAmong(INSULIN_ROLES, role)) return `${tag.meal}_insulin` as const;
  const slot = role === 'glucose' && tag ? glucoseSlotOf(tag, undefined) : undefined;
  return isAmong(GLUCOSE_SLOTS, slot) ? slot : role;
}

export const areEnough = (columns: Column[]): boolean =>
  columns.some(({ role }) => role === 'date') &&
  (columns.some(({ role }) => isAmong(MEASURED_ROLES, role)) ||
    !columns.some(({ role, samples }) => role === 'unknown' && samples.length > 0));
