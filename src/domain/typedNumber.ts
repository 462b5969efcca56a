import { decimalsOf, fitsMeasure, MEASURES, toStored, type Measure } from './measures';

export type TypedNumber =
  | { status: 'valid'; stored: number }
  /** `unfinished` is not valid yet, but more digits could make it so. */
  | { status: 'blank' | 'unfinished' | 'invalid' };

/** Full-width forms as ASCII. Unlike NFKC, this leaves ① and ² as the non-digits that they are. */
export const narrowed = (text: string): string =>
  text.replace(/[\uFF01-\uFF5E]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0));

const plainNumber = (text: string) => narrowed(text).trim().replace(',', '.');

function isValid(text: string, measure: Measure): boolean {
  const pattern = decimalsOf(measure) === 0 ? /^\d+$/ : /^(\d+|\d*\.\d)$/;
  return pattern.test(text) && fitsMeasure(Number(text), measure);
}

/** Reads what a person typed, with a comma or a point. Nothing is rounded or repaired. */
export function readTypedNumber(typed: string, measure: Measure): TypedNumber {
  const text = plainNumber(typed);
  if (text === '') return { status: 'blank' };
  if (isValid(text, measure)) return { status: 'valid', stored: toStored(Number(text), measure) };
  const canGoOn = ['0', '5', '00', '.9'].some((more) => isValid(text + more, measure));
  return { status: canGoOn ? 'unfinished' : 'invalid' };
}

/** Whether a number typed as mg/dL could have been read off a mmol/L meter. */
export function looksLikeMmol(typed: string): boolean {
  const text = plainNumber(typed);
  if (/^\d+\.\d*$/.test(text)) return true;
  return /^\d+$/.test(text) && +text >= MEASURES['mg/dL'].min && +text <= MEASURES['mmol/L'].max;
}
