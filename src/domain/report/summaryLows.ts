import { dotted } from '../../i18n/describe';
import { describeLow } from '../../i18n/describeTrends';
import type { Wording } from '../../i18n/wording';
import { chunksOf, sumOf } from '../collections';
import type { Profile } from '../settings';
import type { LowReading } from '../stats/lows';
import { markup, type Content, type Html } from './html';
import { PAGE_WIDTH } from './page';
import { heightOf } from './textSize';

const FULL_ROW = [0.09, 0.27, 0.64];
const PAIRED_ROW = [0.09, 0.41, 0.09, 0.41];

const table = (shares: number[], rows: Content[]) =>
  rows.length > 0 &&
  markup`<table class="fine">${shares.map((share) => markup`<col style="width:${share * 100}%">`)}${rows.map((row) => markup`<tr>${row}</tr>`)}</table>`;

/** The lows with their doses and memos, if `room` holds that. Else two to a row, and if need be only the lowest. */
export function printedLows(
  lows: LowReading[],
  room: number,
  fontSize: number,
  profile: Profile,
  wording: Wording,
): Html {
  const rowHeight = (context = '') => heightOf(context, fontSize, PAGE_WIDTH * 0.63) + 3;
  const most = Math.max(0, Math.floor(room / rowHeight()) - 2) * 2;
  const lowest = new Set([...lows].sort((a, b) => a.reading.value - b.reading.value).slice(0, most));
  const listed = lows
    .filter((low) => lowest.has(low))
    .map((low) => {
      const { when, amount, doses } = describeLow(low, profile, wording);
      return {
        cells: markup`<td><b>${amount.figure}${low.isVeryLow ? '▼▼' : '▼'}</b></td><td class="text">${when}</td>`,
        context: dotted(low.memo, ...doses),
      };
    });

  const leftOut = lows.length - listed.length;
  if (leftOut === 0 && sumOf(listed, ({ context }) => rowHeight(context)) <= room) {
    return markup`${table(
      FULL_ROW,
      listed.map(({ cells, context }) => markup`${cells}<td class="text">${context}</td>`),
    )}`;
  }
  return markup`${table(
    PAIRED_ROW,
    chunksOf(
      listed.map(({ cells }) => cells),
      2,
    ),
  )}
${leftOut > 0 && markup`<p class="fine">${wording.t('report.moreLows', { count: leftOut })}</p>`}`;
}
