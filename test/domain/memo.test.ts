import fc from 'fast-check';
import { stripEmoji } from '../../src/domain/emoji';
import { fitMemo, memoPreview } from '../../src/domain/memo';

const KEPT = '0123456789#*©®™→←↑↓♪★☆♡○〒※①㈱℃✓𠮷';

it.each([KEPT, '朝食後に散歩、ｶﾞｽ〜', 'क्\u200Dष', 'می\u200Cخواهم', '葛\u{E0100}', 'cafe\u0301'])(
  'keeps %s',
  (text) => {
    expect(fitMemo(text)).toEqual({ text, hadEmoji: false, wasCut: false });
  },
);

it.each([
  '😀',
  '❤️',
  '❤',
  '☀︎',
  '👍🏽',
  '👨‍👩‍👧‍👦',
  '🇯🇵',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  '1️⃣',
  '#\u20E3',
  '©️',
  '™️',
  '🏳️‍🌈',
  '🙂‍↔️',
  '㊗️',
  '✔️',
  '🫩',
  '\u{1F3FD}',
  '\uFE0F',
])('strips %s, leaving nothing behind', (emoji) => {
  expect(fitMemo(`a${emoji}b`)).toEqual({ text: 'ab', hadEmoji: true, wasCut: false });
});

it('strips every pictograph that this engine knows, but for the kept signs', () => {
  const characters = Array.from({ length: 0x20000 }, (_, code) => String.fromCodePoint(code));
  const pictographs = characters.filter(
    (character) => /\p{Extended_Pictographic}/u.test(character) && !KEPT.includes(character),
  );
  expect(stripEmoji(pictographs.join(''))).toBe('');
});

it('strips emoji first, then caps at 50 code points', () => {
  expect(fitMemo(`😀${'𠮷'.repeat(54)}`)).toEqual({ text: '𠮷'.repeat(50), hadEmoji: true, wasCut: true });
});

it('never parts a letter from its mark', () => {
  expect(fitMemo(`${'a'.repeat(49)}か\u3099`).text).toBe('a'.repeat(49));
  expect(memoPreview(`${'a'.repeat(20)}e\u0301`)).toBe(`${'a'.repeat(20)}…`);
});

it('turns line breaks into spaces', () => {
  expect(fitMemo('a\r\nb\nc\u2028d').text).toBe('a b c d');
});

it('adds the ellipsis only above 21 characters', () => {
  expect(memoPreview('𠮷'.repeat(21))).toBe('𠮷'.repeat(21));
  expect(memoPreview('𠮷'.repeat(22))).toBe(`${'𠮷'.repeat(21)}…`);
});

it('leaves a fitted memo as it is', () => {
  const unit = fc.constantFrom(...'a1#©あ𠮷😀❤\u200D\uFE0F\u20E3\u0301\n\u{1F3FD}');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 90, size: 'max' }), (typed) => {
      const { text } = fitMemo(typed);
      expect([...text].length).toBeLessThanOrEqual(50);
      expect(fitMemo(text)).toEqual({ text, hadEmoji: false, wasCut: false });
    }),
  );
});
