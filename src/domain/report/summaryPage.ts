// The one-page summary. Each block carries its estimated height, and the lows get whatever is left.
import { describeThreshold, spaced } from '../../i18n/describe';
import { describeTrends, type Finding, type TrendWords } from '../../i18n/describeTrends';
import type { Wording } from '../../i18n/wording';
import { sumOf } from '../collections';
import { CAPPED_GRADES, MAXIMUM_KEYS, THRESHOLD_SETS } from '../grades';
import type { Profile, Settings } from '../settings';
import { periodBefore, type Trends } from '../stats/trends';
import { markup, type Content, type Html } from './html';
import { FINE_PRINT, PAGE_WIDTH } from './page';
import { bandBar, bandSwatch, BAR_HEIGHT, printedProfile } from './summaryCharts';
import { printedLows } from './summaryLows';
import { heightOf } from './textSize';

interface Block {
  html: Content;
  height: number;
}

interface Cell {
  text: string;
  note?: string;
  span?: number;
  mark?: Html;
}

const MOST_TREATMENTS = 14;
const plain = (text: string): Cell => ({ text });
const figureCell = ({ figure, note }: Finding): Cell => ({ text: figure, note });

function blocksAt(size: number) {
  const cellHeight = ({ text, note, span = 1 }: Cell, width: number) =>
    heightOf(text, size, width * span - 4) +
    (note ? heightOf(note, size * FINE_PRINT, width * span - 4) : 0) +
    3;
  return {
    heading: (text: string): Block => ({
      html: markup`<h2>${text}</h2>`,
      height: heightOf(text, size * 1.1) + 8,
    }),
    line: (text: string): Block => ({ html: markup`<p>${text}</p>`, height: heightOf(text, size) }),
    fine: (text: string): Block => ({
      html: markup`<p class="fine">${text}</p>`,
      height: heightOf(text, size * FINE_PRINT) + 2,
    }),
    /** Its columns are equal, and its first row is their headings. */
    table(rows: Cell[][]): Block {
      const cell = ({ text, note, span = 1, mark }: Cell) =>
        markup`<td colspan="${span}">${mark}${text}${note && markup`<div class="fine">${note}</div>`}</td>`;
      const width = PAGE_WIDTH / (rows[0]?.length ?? 1);
      return {
        html: markup`<table class="figures">${rows.map((row) => markup`<tr>${row.map(cell)}</tr>`)}</table>`,
        height: 2 + sumOf(rows, (row) => Math.max(...row.map((one) => cellHeight(one, width)))),
      };
    },
  };
}

function limitsLine(settings: Settings, wording: Wording): string {
  const { t } = wording;
  const sets = THRESHOLD_SETS.map((set) =>
    t('common.labelled', {
      label: t(`thresholds.sets.${set}`),
      value: wording.list(
        CAPPED_GRADES.map(
          (grade) =>
            `${t(`grades.${grade}`)} ≤${describeThreshold(MAXIMUM_KEYS[set][grade], settings, wording)}`,
        ),
      ),
    }),
  );
  return [`${t('grades.low')} <${describeThreshold('lowLimit', settings, wording)}`, ...sets].join('; ');
}

function treatmentLine({ treatment }: TrendWords, { t }: Wording): string {
  const listed = treatment
    .slice(0, MOST_TREATMENTS)
    .map(({ label, figure, note }) =>
      t('common.labelled', { label, value: spaced(figure, note && `(${note})`) }),
    );
  return (
    [...listed, ...(treatment.length > listed.length ? [t('report.moreTreatment')] : [])].join('; ') ||
    t('doses.nothing')
  );
}

export function summaryPage(
  trends: Trends,
  room: number,
  fontSize: number,
  profile: Profile,
  wording: Wording,
): Html {
  const { t } = wording;
  const { settings } = profile;
  const words = describeTrends(trends, profile, wording);
  const { summary, bands, dayProfile } = words;
  const { heading, line, fine, table } = blocksAt(fontSize);
  const labels = (findings: Finding[]) => ['', ...findings.map(({ label }) => label)].map(plain);

  const above = [
    heading(t('trends.treatment')),
    line(treatmentLine(words, wording)),
    heading(`${t('types.glucose')} (${settings.glucoseUnit})`),
    table([
      labels(summary),
      [plain(t('report.thisPeriod')), ...summary.map(figureCell)],
      [t('report.periodBefore'), ...summary.map(({ before }) => before)].map(plain),
    ]),
    fine(
      spaced(t('trends.comparedWith', { period: wording.period(periodBefore(trends.period)) }), words.scope),
    ),
    heading(spaced(t('trends.bands'), words.bandsNeed && `(${words.bandsNeed})`)),
    { html: bandBar(trends), height: BAR_HEIGHT },
    table([
      bands.map(({ label }, index) => ({ text: label, mark: bandSwatch(index) })),
      bands.map(({ figure, note }) => plain(`${figure} (${note})`)),
    ]),
    heading(t('trends.dayProfile')),
  ];
  const below = [
    table([
      labels(dayProfile),
      [plain(t('trends.figures.median')), ...dayProfile.map(figureCell)],
      [plain(t('trends.range')), ...dayProfile.map(({ range, count }) => ({ text: range, note: count }))],
      [
        plain(t('trends.mealRise')),
        ...words.mealRises.map((rise) => ({ ...figureCell(rise), span: 2 })),
        plain(''),
      ],
    ]),
    fine(spaced(t('trends.profileKey'), t('report.limits', { limits: limitsLine(settings, wording) }))),
    heading(t('trends.lows')),
    line(spaced(words.lowCount, trends.lows.some((low) => low.isVeryLow) ? '(▼▼)' : '')),
  ];

  const left = room - sumOf([...above, ...below], ({ height }) => height);
  const chartHeight = Math.round(Math.max(50, Math.min(170, left * 0.45)));
  return markup`${above.map(({ html }) => html)}${printedProfile(trends, settings, chartHeight, wording)}${below.map(({ html }) => html)}
${printedLows(trends.lows, left - chartHeight, fontSize * FINE_PRINT, profile, wording)}`;
}
