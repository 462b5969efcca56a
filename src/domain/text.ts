/** Combining marks, and the half-width voicing marks that behave like them. */
const MARK = /[\p{M}\uFF9E\uFF9F]/u;

/** A character is a code point, as it is for SQLite's `length`. */
export const countCharacters = (text: string): number => Array.from(text).length;

/** At most `limit` characters, without parting a letter from its combining marks. */
export function cutCharacters(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const characters = Array.from(text.slice(0, 2 * limit + 2));
  let end = limit;
  while (end > 0 && MARK.test(characters[end] ?? '')) end -= 1;
  return characters.slice(0, end).join('');
}

/** As `cutCharacters`, with an ellipsis if anything was cut. */
export function shortened(text: string, limit: number): string {
  const start = cutCharacters(text, limit);
  return start === text ? text : `${start}…`;
}

/** Line breaks and other control characters become spaces. */
export const singleLine = (text: string): string => text.replace(/\r\n|[\p{Cc}\u2028\u2029]/gu, ' ');

/** A form for comparing and searching, blind to case, width and spacing. It is never stored. */
export const folded = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/** As `folded`, and blind to the difference between katakana and hiragana too. */
export const searchable = (text: string): string =>
  folded(text).replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));
