// The values in one row, each with what it is. They have no day, slot or settled unit yet.
import { sumOf } from '../collections';
import { unguarded } from '../csv';
import { GLUCOSE_UNITS, WEIGHT_UNITS } from '../measures';
import { spellingProblem, tidyName } from '../medications';
import type { MeasurementDraft } from '../records';
import { isBlank, isOffScale, readQuantity, unitsIn, type FileUnit } from './cells';
import { MEASURED_ROLES, type Column } from './columns';
import type { SkipReason } from './remarks';
import { EXCLUDED_ROLES, INSULIN_ROLES, isAmong, type InsulinRole, type Role } from './roles';
import type { RowContext } from './rowContext';

export interface FileValue {
  type: MeasurementDraft['type'];
  text: string;
  column: Column;
  /** In the file's unit. Null is a check mark. */
  amount: number | null;
  unit?: FileUnit;

  drug?: string;
  /** For an insulin that the file does not name. */
  insulin?: InsulinRole;
}

const TYPES: Partial<Record<Role, FileValue['type']>> = {
  glucose: 'glucose',
  extraCheck: 'extra_glucose',
  weight: 'weight',
  drug: 'medication',
  insulin: 'insulin',
  rapid: 'insulin',
  rapidPart: 'insulin',
  long: 'insulin',
};
export const UNITS_OF = {
  glucose: GLUCOSE_UNITS,
  extra_glucose: GLUCOSE_UNITS,
  weight: WEIGHT_UNITS,
  insulin: ['insulin'],
  medication: [],
} as const;

function roleOfValue(
  column: Column,
  { kind, qualifier, unit: unitText }: RowContext,
  unit: FileUnit | undefined,
  isSole: boolean,
): Role {
  const byUnit = isAmong(WEIGHT_UNITS, unit)
    ? 'weight'
    : unit === 'insulin'
      ? unit
      : unitText && !unit
        ? 'unknown'
        : 'glucose';
  const namedKind = isSole && kind && TYPES[kind] && TYPES[kind] !== TYPES[column.role] ? kind : undefined;
  const role = column.role === 'value' ? (kind ?? byUnit) : (namedKind ?? column.role);
  if (role === 'glucose') return [kind, qualifier].find((one) => isAmong(EXCLUDED_ROLES, one)) ?? role;
  return role === 'insulin' && isAmong(INSULIN_ROLES, qualifier) ? qualifier : role;
}

/** A row's kind and unit describe its `value` column, or its sole column of numbers. */
function readValue(
  text: string,
  column: Column,
  context: RowContext,
  isSole: boolean,
): FileValue | SkipReason {
  const quantity = readQuantity(text);
  const rowUnit = context.unit ? unitsIn(context.unit)[0] : undefined;
  const role = roleOfValue(column, context, quantity?.unit ?? rowUnit ?? column.unit, isSole);
  const type = TYPES[role];
  if (!type) return isAmong(EXCLUDED_ROLES, role) ? role : 'unknownKind';

  const isRowsUnit = isSole || column.role === 'value' || isAmong<string>(UNITS_OF[type], rowUnit);
  const unit = quantity?.unit ?? (isRowsUnit ? rowUnit : undefined) ?? column.unit;
  if (unit ? !isAmong<string>(UNITS_OF[type], unit) : isRowsUnit && context.unit) return 'wrongUnit';
  if (!quantity && !(type === 'medication' && isBlank(text)))
    return isOffScale(text) ? 'offScale' : 'notNumber';

  const value: FileValue = { type, text, column, unit, amount: quantity?.amount ?? null };
  if (type !== 'insulin' && type !== 'medication') return value;
  const drug = column.role === 'value' ? tidyName(unguarded(context.drug ?? '')) : '';
  if (drug !== '' || type === 'medication') return spellingProblem(drug) ? 'badName' : { ...value, drug };

  return { ...value, insulin: isAmong(INSULIN_ROLES, role) ? role : 'rapid' };
}

const isInOtherUnit = (a: FileValue, b: FileValue) =>
  a.type === b.type && !a.column.tag && !b.column.tag && a.unit && b.unit && a.unit !== b.unit;

export function readValues(
  cells: string[],
  columns: Column[],
  context: RowContext,
  skip: (reason: SkipReason, text: string) => void,
): FileValue[] {
  const values: FileValue[] = [];
  const parts: FileValue[] = [];
  const isSole = columns.filter(({ role }) => isAmong(MEASURED_ROLES, role)).length === 1;
  for (const column of columns) {
    const { index, role } = column;
    const text = cells[index] ?? '';
    if (role === 'sensor' || role === 'carbs' || role === 'ketones') {
      if (!isBlank(text)) skip(role, text);
    } else if (isAmong(MEASURED_ROLES, role) && (!isBlank(text) || (role === 'value' && context.isTaken))) {
      const isKindless = role === 'value' && !context.kind && context.hasSlot;
      const value = isKindless ? 'unknownKind' : readValue(text, column, context, isSole);
      if (typeof value === 'string') skip(value, value === 'badName' ? (context.drug ?? '') : text);
      else if (values.some((other) => isInOtherUnit(other, value))) skip('repeated', text);
      else (role === 'rapidPart' ? parts : values).push(value);
    }
  }
  if (context.drug && !context.kind && !context.hasSlot) skip('unknownKind', context.drug);

  // Meal and correction units are the parts of one injection, whose total may have a column too.
  if (parts[0]) {
    const whole = {
      ...parts[0],
      amount: sumOf(parts, ({ amount }) => amount ?? 0),
      text: parts.map(({ text }) => text).join(' + '),
    };
    const total = values.find(({ insulin }) => insulin === 'rapid');
    if (!total) values.push(whole);
    else if (Math.abs((total.amount ?? 0) - whole.amount) > 1e-6) skip('partsDiffer', whole.text);
  }
  return values;
}
