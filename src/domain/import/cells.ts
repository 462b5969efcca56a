// Readers for one cell of a foreign file. None of them throws, and none guesses.
import type { GlucoseUnit, WeightUnit } from '../measures';
import { narrowed } from '../typedNumber';

const LONGEST_WORD_CELL = 120;

/** Lower case with single spaces. A cell too long to be a name, date or number is cut, and then matches none. */
export const simplified = (cell: string): string =>
  narrowed(cell.length > LONGEST_WORD_CELL ? `${cell.slice(0, LONGEST_WORD_CELL)}…` : cell)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

export type FileUnit = GlucoseUnit | WeightUnit | 'insulin';

const UNIT_SPELLINGS: Record<FileUnit, string> = {
  'mg/dL': 'mg[ /_]{0,3}d[ _]?l|mg%',
  'mmol/L': 'mmol(?:[ /_]{0,3}l)?',
  kg: 'kgs?|㎏',
  lb: 'lbs?|pounds?',
  insulin: 'i?u|ie|units?|単位',
};
const asWord = (spellings: string) => `(?:^|[^a-z])(?:${spellings})(?![a-z])`;
const UNIT_PATTERNS = Object.entries(UNIT_SPELLINGS).map(([unit, spellings]) => ({
  unit: unit as FileUnit,
  pattern: new RegExp(asWord(spellings)),
}));
const ANY_UNIT = Object.values(UNIT_SPELLINGS).join('|');
const UNIT_WORDS = new RegExp(asWord(ANY_UNIT), 'g');
const QUANTITY = new RegExp(`^\\+?(\\d+(?:[.,]\\d+)?(?:e[+-]\\d\\d)?|[.,]\\d+) ?(${ANY_UNIT})?$`);

export function unitsIn(text: string): FileUnit[] {
  const words = simplified(text);
  return UNIT_PATTERNS.filter(({ pattern }) => pattern.test(words)).map(({ unit }) => unit);
}

export const withoutUnits = (words: string): string =>
  words.replace(UNIT_WORDS, (found) => (/^[^a-z㎏単]/.test(found) ? found.charAt(0) : ''));

/** A number with a comma or a point, and perhaps its unit. */
export function readQuantity(cell: string): { amount: number; unit?: FileUnit } | undefined {
  const [, digits, unit] = QUANTITY.exec(simplified(cell)) ?? [];
  return digits === undefined
    ? undefined
    : { amount: Number(digits.replace(',', '.')), unit: unit ? unitsIn(unit)[0] : undefined };
}

/** Empty, or what people write for "nothing here". */
export const isBlank = (cell: string): boolean =>
  cell === '' || /^([-–—ー−/.]*|n\/?a|null)$/.test(simplified(cell));

/** What a meter shows beyond its scale. */
export const isOffScale = (cell: string): boolean =>
  /^(hi|high|lo|low|[<>] ?[\d.,]+)$/.test(simplified(cell));

const YES = new Set(
  'true wahr vrai verdadero vero verdadeiro waar sant sann sand tosi prawda pravda igaz doğru истина yes y ja oui si sí はい 1 x ✓ ✔ ○ 〇'.split(
    ' ',
  ),
);

/** A tick, or "true" as a spreadsheet of any region writes it. */
export const isYes = (cell: string): boolean => YES.has(simplified(cell));

const NO = new Set('false falsch faux falso onwaar no n nein non いいえ 0'.split(' '));

export const isNo = (cell: string): boolean => isBlank(cell) || NO.has(simplified(cell));
