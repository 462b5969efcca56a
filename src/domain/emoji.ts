// A fixed table, because JavaScript engines disagree on Unicode's emoji properties. It holds the
// pictographs, flags and skin tones, less the symbols of everyday Japanese writing (★ ☆ ♡ ♪ ✓).
const PICTOGRAPHS = [
  '203C 2049 2139 2194-2199 21A9-21AA 231A-231B 2328 2388 23CF 23E9-23F3 23F8-23FA 24C2',
  '25AA-25AB 25B6 25C0 25FB-25FE 2600-2604 2607-2660 2662-2669 266B-2712 2714 2716 271D 2721',
  '2728 2733-2734 2744 2747 274C 274E 2753-2755 2757 2763-2767 2795-2797 27A1 27B0 27BF',
  '2934-2935 2B05-2B07 2B1B-2B1C 2B50 2B55 3030 303D 3297 3299',
  '1F000-1F0FF 1F10D-1F10F 1F12F 1F16C-1F171 1F17E-1F17F 1F18E 1F191-1F19A 1F1AD-1F1FF',
  '1F201-1F20F 1F21A 1F22F 1F232-1F23A 1F23C-1F23F 1F249-1FAFF 1FC00-1FFFD',
]
  .join(' ')
  .replace(/(\w+) ?/g, '\\u{$1}');

/** Presentation selectors, the keycap frame and tag letters: they mean nothing outside an emoji. */
const EMOJI_PARTS = '\\uFE0E\\uFE0F\\u20E3\\u{E0020}-\\u{E007F}';
const JOINER = '\\u200D';
const KEYCAP = '[0-9#*]\\uFE0F?\\u20E3';
const SIGN_AS_EMOJI = '[©®™]\\uFE0F';

// A joiner goes only when it touches an emoji, since Indic and Arabic scripts spell with it.
const EMOJI = new RegExp(
  `${JOINER}?(?:${KEYCAP}|${SIGN_AS_EMOJI}|[${PICTOGRAPHS}${EMOJI_PARTS}])[${EMOJI_PARTS}${JOINER}]*`,
  'gu',
);

export const stripEmoji = (text: string): string => text.replace(EMOJI, '');

export const hasEmoji = (text: string): boolean => stripEmoji(text) !== text;
