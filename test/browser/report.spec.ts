import { expect, test } from '@playwright/test';
import { sampleLogbook } from '../../dev/sample/logbook';
import { daysOf } from '../../src/domain/days';
import { compareRecords } from '../../src/domain/records';
import { CHROMIUM_PAGE } from '../../src/domain/report/page';
import { reportHtml } from '../../src/domain/report/report';
import { DOSE_SLOTS, GLUCOSE_SLOTS } from '../../src/domain/slots';
import {
  english,
  extra,
  glucose,
  insulin,
  japanese,
  memo,
  named,
  pill,
  profileWith,
  stored,
  weight,
} from '../support/records';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const NAMES = [
  named(1, 'Lispro', 'insulin'),
  named(2, 'Glargine', 'insulin'),
  ...['Metformin', 'シタグリプチン', 'Voglibose', '<i>Statin</i>', 'Aspirin'].map((name, index) =>
    named(index + 3, name),
  ),
];
const LONG_MEMO =
  '朝食後に三十分ほど散歩をした。昼は外食でラーメンと餃子、夕方に少しふらつきがありブドウ糖を飲んだ後休む'.slice(
    0,
    50,
  );

const fullDay = (day) => [
  ...GLUCOSE_SLOTS.map((slot, index) => glucose(day, slot, 61 + index * 40)),
  ...DOSE_SLOTS.flatMap((slot) => [
    insulin(day, slot, 12.5, 1),
    insulin(day, slot, 18, 2),
    ...[3, 4, 5, 6, 7].map((id) => pill(day, slot, id, id === 5 ? 1.5 : null)),
  ]),
  weight(day, 102.5),
  memo(day, LONG_MEMO),
];

/** Prints with Chromium and reads the PDF back. Every page must be A4, whole, and numbered as it falls. */
async function print(
  page,
  drafts,
  { period = MARCH, settings = {}, medications = NAMES, wording = english } = {},
) {
  const records = stored(drafts).sort(compareRecords);
  await page.setContent(
    reportHtml({
      records,
      period,
      earlier: [],
      profile: profileWith({ summaryPage: false, ...settings }, medications),
      wording,
      setup: CHROMIUM_PAGE,
    }),
  );
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath('report.pdf') });
  const pdf = await getDocument({ data: new Uint8Array(data) }).promise;

  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const sheet = await pdf.getPage(number);
    const { items } = await sheet.getTextContent();
    const text = items.map((item) => item.str).join('');
    expect(Math.hypot(sheet.view[2] - 595, sheet.view[3] - 842)).toBeLessThan(1.5);
    const numbering =
      wording === english ? `page ${number} of ${pdf.numPages}.*Glucose in` : `${number} / ${pdf.numPages}`;
    expect(text).toMatch(new RegExp(`2026.*${numbering}`));
    pages.push({ text, items });
  }
  await expect(page.locator('[data-date]')).toHaveCount(daysOf(period).length);
  return pages;
}

test('a sparse month is one page, with every value in its column and markup as text', async ({ page }) => {
  const day = '2026-03-14';
  const values = [
    '101',
    '102',
    '103',
    '104',
    '105',
    '106',
    '107',
    '41',
    '42',
    '43',
    '44',
    '51',
    '52',
    '53',
    '54',
    '72.5',
  ];
  const [sheet, ...more] = await print(page, [
    ...GLUCOSE_SLOTS.map((slot, index) => glucose(day, slot, 101 + index)),
    ...DOSE_SLOTS.flatMap((slot, index) => [insulin(day, slot, 41 + index), pill(day, slot, 6, 51 + index)]),
    weight(day, 72.5),
    memo(day, '<script>alert(1)</script>&amp;'),
    glucose('2026-03-20', 'after_lunch', 154),
    glucose('2026-03-21', 'before_lunch', 65),
    glucose('2026-03-21', 'bedtime', 260),
    extra('2026-03-22', '03:00', 52),
  ]);
  expect(more).toEqual([]);
  const at = (text) =>
    sheet.items
      .find((item) => item.str === text)
      .transform.slice(4)
      .map(Math.round);
  const across = values.map((value) => at(value)[0]);
  expect(across).toEqual([...new Set(across)].sort((a, b) => a - b));
  expect(new Set(values.map((value) => at(value)[1])).size).toBe(1);
  expect(at('154')[0]).toBe(at('104')[0]);
  for (const text of ['<script>alert(1)</script>&amp;', '<i>Statin</i>']) expect(sheet.text).toContain(text);
  await expect(page.locator('[data-date="2026-03-21"] td')).toHaveText([
    '',
    '',
    '65▼',
    '',
    '',
    '',
    '260▲',
    ...Array(10).fill(''),
  ]);
  await expect(page.locator('[data-date="2026-03-22"] .note')).toHaveText('Extra checks: 52▼ (3:00 AM)');
});

test('a month with a long memo every fifth day fits one page', async ({ page }) => {
  const days = daysOf(MARCH);
  const drafts = [
    ...days.map((day) => glucose(day, 'bedtime', 120)),
    ...days.filter((_, index) => index % 5 === 4).map((day) => memo(day, LONG_MEMO)),
  ];
  expect(await print(page, drafts)).toHaveLength(1);
});

for (const [name, settings, pageCount] of [
  ['normal', { glucoseUnit: 'mmol/L', personName: '山田 花子' }, 3],
  ['large', { largePrint: true, weightUnit: 'lb' }, 4],
]) {
  test(`a full month with two insulins, five drugs and long memos, in ${name} print`, async ({ page }) => {
    expect(await print(page, daysOf(MARCH).flatMap(fullDay), { settings })).toHaveLength(pageCount);
    await expect(page.getByText(LONG_MEMO)).toHaveCount(31);
  });
}

test('a year is a page to a month', async ({ page }) => {
  const { records, medications } = sampleLogbook('2026-12-31', 365, 5);
  expect(
    await print(page, records, { period: { from: '2026-01-01', to: '2026-12-31' }, medications }),
  ).toHaveLength(12);
});

for (const [name, settings] of [
  ['normal', {}],
  ['large', { largePrint: true, glucoseUnit: 'mmol/L' }],
]) {
  const { records, medications } = sampleLogbook(MARCH.to, 31, 3);
  for (const [logbook, drafts, names] of [
    ['a lifelike month', records, medications],
    ['a month of lows', daysOf(MARCH).flatMap(fullDay), NAMES],
    ['one reading', [glucose(MARCH.to, 'bedtime', 120)], NAMES],
  ]) {
    test(`the summary of ${logbook} is one more page in ${name} print`, async ({ page }) => {
      const without = await print(page, drafts, { settings, medications: names });
      const pages = await print(page, drafts, {
        settings: { ...settings, summaryPage: true },
        medications: names,
      });
      expect(pages).toHaveLength(without.length + 1);
      expect(pages.at(-1).text).toMatch(/^Summary.*Day profile.*own limits.*Lows/);
    });
  }
}

test('a Japanese month and its summary fall on the pages that they are numbered for', async ({ page }) => {
  const { records, medications } = sampleLogbook(MARCH.to, 31, 3);
  expect(
    await print(page, records, { medications, wording: japanese, settings: { summaryPage: true } }),
  ).toHaveLength(2);
});
