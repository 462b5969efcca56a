// The summary's two drawings, in black, white and grey. SVG fills print even where backgrounds do not.
import type { Wording } from '../../i18n/wording';
import { sumOf } from '../collections';
import { profileChart } from '../graph/profileChart';
import type { Settings } from '../settings';
import type { Trends } from '../stats/trends';
import { markup, type Html } from './html';
import { PAGE_WIDTH } from './page';

const BAND_GREYS = ['#000', '#666', '#fff', '#ccc', '#888'];
export const BAR_HEIGHT = 12;

export const bandSwatch = (index: number): Html =>
  markup`<svg class="swatch" viewBox="0 0 10 10"><path d="M1 1h8v8h-8z" fill="${BAND_GREYS[index]}" stroke="#000"/></svg>`;

export function bandBar({ bands, summary }: Trends): Html {
  const scale = (PAGE_WIDTH - 2) / Math.max(1, summary.readings);
  const parts = bands.map(({ count }, index) => {
    const start = 1 + sumOf(bands.slice(0, index), (band) => band.count) * scale;
    return markup`<rect x="${start}" y="1" width="${count * scale}" height="${BAR_HEIGHT - 3}" fill="${BAND_GREYS[index]}"/>`;
  });
  return markup`<svg viewBox="0 0 ${PAGE_WIDTH} ${BAR_HEIGHT}" stroke="#000" stroke-width="0.6">${parts}</svg>`;
}

/** Its seven columns stand over those of a table with eight. */
export function printedProfile(
  trends: Trends,
  settings: Settings,
  height: number,
  { number }: Wording,
): Html {
  const left = PAGE_WIDTH / 8;
  const chart = profileChart(trends.dayProfile, settings, [left, PAGE_WIDTH - 1], [5, height - 5]);
  const ticks = chart.axis.ticks.map(
    (
      tick,
    ) => markup`<path d="M${left} ${chart.y(tick)}H${PAGE_WIDTH}" stroke="#999" stroke-width="0.4" stroke-dasharray="2 2"/>
<text x="${left - 4}" y="${chart.y(tick) + 3}" text-anchor="end" font-size="9">${number(tick)}</text>`,
  );
  return markup`<svg viewBox="0 0 ${PAGE_WIDTH} ${height}"><path d="${chart.limits}" fill="#e4e4e4"/>${ticks}
<path d="${chart.ranges}"/><path d="${chart.middleHalves}" fill="#fff" stroke="#000" stroke-width="0.8"/>
<path d="${chart.medianLine}" fill="none" stroke="#000"/><path d="${chart.medians}"/></svg>`;
}
