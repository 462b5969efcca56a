import { describeThreshold, dotted } from '../../i18n/describe';
import type { Wording } from '../../i18n/wording';
import { sumOf } from '../collections';

import { DOSE_TYPES } from '../medications';
import type { Profile, Settings } from '../settings';
import { trendsOf, type TrendsInput } from '../stats/trends';
import { markup, type Html } from './html';
import { drugCodes, logbookRows, type DrugCode } from './logbookRows';
import { logbookTable, tableHead } from './logbookTable';
import { FINE_PRINT, usableHeight, type PageSetup } from './page';
import { styleSheet } from './styles';
import { summaryPage } from './summaryPage';
import { layOutTable, paginate } from './tableLayout';
import { heightOf } from './textSize';

const TITLE_HEIGHT = 22;

export interface ReportInput extends TrendsInput {
  profile: Profile;
  wording: Wording;
  setup: PageSetup;
}

const fontSizeOf = (settings: Settings) => (settings.largePrint ? 11 : 9);

function legendLines(codes: DrugCode[], settings: Settings, wording: Wording): string[] {
  const { t } = wording;
  const drugs = DOSE_TYPES.flatMap((type) => {
    const names = codes
      .filter((drug) => drug.type === type && (drug.code !== '' || drug.medicationId !== null))
      .map(({ code, name }) => (code ? `${code} = ${name}` : name));
    return names.length === 0 ? [] : [t(`report.legend.${type}`, { names: names.join('; ') })];
  });
  const signs = t('report.legend.signs', {
    low: describeThreshold('lowLimit', settings, wording),
    fasting: describeThreshold('fastingFairMax', settings, wording),
    post: describeThreshold('postFairMax', settings, wording),
  });
  return [signs, ...drugs];
}

function logbookPages({ records, period, profile, wording }: ReportInput, room: number): Html[] {
  const fontSize = fontSizeOf(profile.settings);
  const codes = drugCodes(records, profile, wording);
  const rows = logbookRows(records, period, codes, profile, wording);
  const layout = layOutTable(rows, fontSize, !profile.settings.largePrint);
  const head = tableHead(layout, profile.settings, wording);
  const legend = legendLines(codes, profile.settings, wording);
  const footer = markup`<footer>${legend.map((line) => markup`<p>${line}</p>`)}</footer>`;

  // What the style sheet gives the three rows of headings and the legend.
  const frame =
    16 + 3 * heightOf('', fontSize * 0.74) + sumOf(legend, (line) => heightOf(line, fontSize * FINE_PRINT));
  return paginate(rows, layout, room - frame).map(
    (page) => markup`${logbookTable(page, head, layout, wording)}${footer}`,
  );
}

/** The printable logbook: a whole document, divided into pages here so that each carries its own heading. */
export function reportHtml(input: ReportInput): string {
  const { settings } = input.profile;
  const { t, number, period } = input.wording;
  const title = t('report.title', { period: period(input.period) });
  const subtitle = dotted(
    settings.personName,
    t('export.units', { glucose: settings.glucoseUnit, weight: settings.weightUnit }),
  );
  const fontSize = fontSizeOf(settings);
  const room = usableHeight(input.setup) - TITLE_HEIGHT - heightOf(subtitle, fontSize);
  const pages = logbookPages(input, room).map((page) => ({ heading: title as string, page }));
  if (settings.summaryPage) {
    pages.push({
      heading: t('report.summaryTitle', { period: period(input.period) }),
      page: summaryPage(trendsOf(input, settings), room, fontSize, input.profile, input.wording),
    });
  }
  const sections = pages.map(({ heading, page }, index) => {
    const pageNumber = t('report.page', { page: number(index + 1), pages: number(pages.length) });
    return markup`<section><header><div><h1>${heading}</h1><span class="whole">${pageNumber}</span></div><p>${subtitle}</p></header>${page}</section>`;
  });
  return markup`<!doctype html><html lang="${input.wording.language}"><head><meta charset="utf-8"><title>${title}</title>
<style>${styleSheet(fontSize, input.setup)}</style></head><body>${sections}</body></html>`.markup;
}
