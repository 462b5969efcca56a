import type { Wording } from '../../i18n/wording';
import type { Units } from '../measures';
import { DOSE_TYPES } from '../medications';
import { DOSE_SLOTS, MEALS } from '../slots';
import { markup, type Html } from './html';
import { signOf, VALUE_COLUMNS, type Entry, type LogbookRow } from './logbookRows';
import { PAGE_WIDTH } from './page';
import { notesOf, shrinkToFit, type TableLayout, type TablePage } from './tableLayout';

/** Rows spread out on a page that has the room, by at most this much above and below. */
const MOST_PADDING = 4;

/** The widths and headings, which every page repeats. */
export function tableHead(layout: TableLayout, units: Units, { t }: Wording): Html {
  const column = (width = 0, startsGroup = true) =>
    markup`<col class="${startsGroup && 'group'}" style="width:${((width / PAGE_WIDTH) * 100).toFixed(2)}%">`;
  const hasMemo = layout.memoWidth > 0;
  return markup`<colgroup>${column(layout.dateWidth)}
${VALUE_COLUMNS.map(({ type }, index) => column(layout.valueWidths[index], type !== VALUE_COLUMNS[index - 1]?.type))}
${hasMemo && column(layout.memoWidth)}</colgroup>
<thead><tr><th rowspan="3">${t('common.date')}</th><th colspan="7">${t('types.glucose')} (${units.glucoseUnit})</th>
<th colspan="4">${t('types.insulin')} (${t('units.insulin', { count: 2 })})</th><th colspan="4">${t('types.medication')}</th>
<th rowspan="3">${t('types.weight')}<br>(${units.weightUnit})</th>${hasMemo && markup`<th rowspan="3">${t('types.memo')}</th>`}</tr>
<tr>${MEALS.map((meal) => markup`<th colspan="2">${t(`slots.${meal}`)}</th>`)}<th rowspan="2">${t('shortSlots.bedtime')}</th>
${DOSE_TYPES.map(() => DOSE_SLOTS.map((slot) => markup`<th rowspan="2" class="whole">${t(`report.doseSlots.${slot}`)}</th>`))}</tr>
<tr>${MEALS.map(() => markup`<th class="whole">${t('shortSlots.before')}</th><th class="whole">${t('shortSlots.after')}</th>`)}</tr></thead>`;
}

function cell(entries: Entry[], width: number, fontSize: number): Html {
  const grade = entries[0]?.grade;
  const sign = signOf(grade);
  const spans = entries.map((entry, index) => {
    const scale = shrinkToFit(entry, width, fontSize);
    const style = scale < 1 && markup` style="font-size:${scale.toFixed(2)}em"`;
    return markup`${index > 0 && ' '}<span class="whole"${style}>${entry.code && markup`<i>${entry.code}</i>`}${entry.figure}${sign && markup`<small>${sign}</small>`}</span>`;
  });
  return markup`<td${sign && markup` class="${grade}"`}>${spans}</td>`;
}

function dayRows(row: LogbookRow, namesMonth: boolean, layout: TableLayout, { day }: Wording): Html {
  const notes = notesOf(row, layout);
  const date = namesMonth ? markup`<b>${day(row.date, 'short')}</b>` : day(row.date, 'inMonth');
  return markup`<tbody data-date="${row.date}" class="${row.isWeekend && 'weekend'}"><tr><th class="whole" rowspan="${notes.length + 1}">${date}</th>
${row.cells.map((entries, index) => cell(entries, layout.valueWidths[index] ?? 0, layout.fontSize))}
${layout.memoWidth > 0 && markup`<td class="text">${row.memo}</td>`}</tr>
${notes.map((note) => markup`<tr><td class="text note" colspan="${row.cells.length + Math.sign(layout.memoWidth)}">${note}</td></tr>`)}</tbody>`;
}

export function logbookTable(
  { rows, spare }: TablePage,
  head: Html,
  layout: TableLayout,
  wording: Wording,
): Html {
  const lineCount = rows.length + rows.flatMap((row) => notesOf(row, layout)).length;
  const padding = 0.85 + Math.max(0, Math.min(MOST_PADDING, (spare * 0.8) / lineCount / 2));
  const days = rows.map((row, index) =>
    dayRows(row, index === 0 || row.date.endsWith('-01'), layout, wording),
  );
  return markup`<table style="--pad:${padding.toFixed(2)}pt">${head}${days}</table>`;
}
