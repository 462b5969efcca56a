import { Html } from './html';
import { FINE_PRINT, LINE_HEIGHT, MARGIN, MARK_SIZE, type PageSetup } from './page';

/** System fonts only, since iOS loads no local asset. Nothing depends on colour or on a background. */
export const styleSheet = (fontSize: number, setup: PageSetup) =>
  new Html(`
@page { size: A4 portrait; ${setup.cssMargins ? `margin: ${MARGIN}pt;` : ''} }
* { box-sizing: border-box; margin: 0; }
html { print-color-adjust: exact; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: ${fontSize}pt/${LINE_HEIGHT} Helvetica, Arial, Roboto, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
  color: #000; overflow-wrap: anywhere; }
section + section { page-break-before: always; }
header { margin-bottom: 4pt; }
header div { display: flex; justify-content: space-between; align-items: baseline; gap: 1em; }
h1 { font-size: 13pt; line-height: 18pt; color: #7b0c12; }
table { width: 99.8%; border-collapse: collapse; table-layout: fixed; border: 1.5pt solid #555; }
tbody, tr { break-inside: avoid; }
td, th { border: 0.5pt solid #999; padding: var(--pad, 0.85pt) 0; text-align: center; }
thead th { background: #f3e6e6; font-size: 0.74em; padding: 1.5pt 0; }
thead { border-bottom: 1.5pt solid #555; }
tbody th { font-weight: normal; }
tbody.weekend { background: #f3f3f3; }
.group { border-left: 1.5pt solid #555; }
.text { text-align: left; padding-left: 2pt; padding-right: 2pt; }
.note { border-top-style: dotted; }
.whole { white-space: nowrap; }
.low, .poor { font-weight: bold; }
.low { outline: 1pt solid #000; outline-offset: -1.5pt; }
small, i { font-size: ${MARK_SIZE}em; line-height: 1; }
footer { margin-top: 4pt; }
footer, .fine { font-size: ${FINE_PRINT}em; font-weight: normal; }
p.fine, table.fine { margin-top: 2pt; }
h2 { font-size: 1.1em; margin: 6pt 0 2pt; }
svg { display: block; width: 100%; }
.swatch { display: inline; width: 0.8em; margin-right: 0.3em; }
.figures, table.fine { border-width: 0.5pt; }
.figures tr:first-child { background: #f3e6e6; }
.figures tr:nth-child(2) { font-weight: bold; }
`);
