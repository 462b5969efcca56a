import { entryMeasureOf, type MeasuredType } from '../domain/measures';
import type { Settings } from '../domain/settings';
import { readTypedNumber, type TypedNumber } from '../domain/typedNumber';
import { describeAllowed, describeFigure, unitOf } from './describe';
import type { Wording } from './wording';

/** What a number field shows and holds. Until it is touched, that is the stored value itself, not its rounded text. */
export function amountField(
  type: MeasuredType,
  typed: string | null,
  stored: number | null,
  settings: Settings,
  wording: Wording,
) {
  const measure = entryMeasureOf(type, settings);
  const unit = unitOf(type, settings, wording).short;
  const isUntouched = typed === null && stored !== null;
  const text = isUntouched ? describeFigure(type, stored, settings, wording) : (typed ?? '');
  const number: TypedNumber = isUntouched ? { status: 'valid', stored } : readTypedNumber(text, measure);
  const error = number.status === 'invalid' ? describeAllowed(measure, unit, wording) : undefined;
  return { measure, unit, text, number, error };
}
