// The A4 sheet, in points.
export const A4 = { width: 595, height: 842 };
export const MARGIN = 28;
export const PAGE_WIDTH = A4.width - 2 * MARGIN;
export const LINE_HEIGHT = 1.17;
/** The size of legends and notes, against the body text. */
export const FINE_PRINT = 0.85;
/** The size of a drug's letter or a grade's sign, against the number beside it. */
export const MARK_SIZE = 0.82;

/** How a system's print engine treats a page. */
export interface PageSetup {
  /** Whether the margins come from the style sheet, rather than from the system. */
  cssMargins: boolean;
  /** The share of the height left empty, in case the engine draws larger than estimated. */
  spareHeight: number;
}

export const CHROMIUM_PAGE: PageSetup = { cssMargins: true, spareHeight: 0.03 };

export const usableHeight = (setup: PageSetup): number => (A4.height - 2 * MARGIN) * (1 - setup.spareHeight);
