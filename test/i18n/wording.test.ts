import { en } from '../../src/i18n/en';
import { ja } from '../../src/i18n/ja';
import { createWording } from '../../src/i18n/wording';
import { english, japanese } from '../support/records';

const messagesOf = (catalogue, prefix = '') =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : messagesOf(value, `${prefix}${key}.`),
  );
const blanksIn = (message) => (message.match(/{{\w+}}/g) ?? []).sort();

it('fills the same blanks in both languages', () => {
  const originals = new Map(messagesOf(en));
  for (const [key, message] of messagesOf(ja))
    expect([key, blanksIn(message)]).toEqual([key, blanksIn(originals.get(key))]);
});

it.each([
  [english, ['Sat, Mar 14, 2026', 'Mar 1 – Mar 14, 2026', '7:05 PM', '5.8', '1 record']],
  [
    createWording({ language: 'en', region: 'DE', decimalMark: ',', uses24Hours: true }),
    ['Sat 14 Mar 2026', '1 Mar – 14 Mar 2026', '19:05', '5,8', '1 record'],
  ],
  [japanese, ['2026年3月14日(土)', '2026年3月1日〜3月14日', '19:05', '5.8', '1件']],
  [
    createWording({ ...japanese, uses24Hours: false }),
    ['2026年3月14日(土)', '2026年3月1日〜3月14日', '午後7:05', '5.8', '1件'],
  ],
])('writes dates, times and numbers as reader %# expects', ({ day, period, time, number, t }, expected) => {
  expect([
    day('2026-03-14', 'full'),
    period({ from: '2026-03-01', to: '2026-03-14' }),
    time('19:05'),
    number(5.8),
    t('export.count', { count: 1 }),
  ]).toEqual(expected);
});
