// Pages are counted before any font is known, so these estimates err on the wide side.

import { LINE_HEIGHT, PAGE_WIDTH } from './page';

function emsOf(character: string): number {
  if (character > '\u2000') return 1;
  if (/[ .,:;!'|ijlI]/.test(character)) return 0.3;
  if (/[mwMW@%]/.test(character)) return 0.96;
  return /[\da-z()-]/.test(character) ? 0.57 : 0.74;
}

/** The width of a line of text, in ems. */
export const widthOf = (text: string): number =>
  Array.from(text).reduce((sum, character) => sum + emsOf(character), 0);

/** How many lines the text takes in a column `ems` wide. Words move whole unless they are too long. */
export function linesOf(text: string, ems: number): number {
  let [lines, used] = [1, 0];
  const place = (width: number) => {
    if (used > 0 && used + width > ems) [lines, used] = [lines + 1, 0];
  };
  // Japanese breaks anywhere but before its punctuation and small kana.
  for (const word of text.match(/[^ \u2E80-\u{10FFFF}]+|.[、。，．）」ーゃゅょっャュョッ]*/gu) ?? []) {
    if (word !== ' ') place(widthOf(word));
    for (const character of word) {
      if (word !== ' ') place(emsOf(character));
      used += emsOf(character);
    }
  }
  return lines;
}

/** In points. */
export const heightOf = (text: string, fontSize: number, width = PAGE_WIDTH): number =>
  linesOf(text, width / fontSize) * fontSize * LINE_HEIGHT;
