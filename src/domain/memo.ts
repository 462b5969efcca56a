import { stripEmoji } from './emoji';
import { cutCharacters, shortened, singleLine } from './text';

export const MEMO_LIMIT = 50;
const PREVIEW_LIMIT = 21;

export interface FittedMemo {
  text: string;
  hadEmoji: boolean;
  wasCut: boolean;
}

/** Text as a memo may hold it, with what had to go. Emoji go first, so they use none of the room. */
export function fitMemo(typed: string): FittedMemo {
  const line = singleLine(typed);
  const plain = stripEmoji(line);
  const text = cutCharacters(plain, MEMO_LIMIT);
  return { text, hadEmoji: plain !== line, wasCut: text !== plain };
}

export const memoPreview = (text: string): string => shortened(text, PREVIEW_LIMIT);
