const diagonal = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const BRIGHT = ['#C41E26', '#7B0C12'] as const;

/** Props for LinearGradient, alike in both themes. */
export const gradients = {
  deep: { colors: ['#A01818', '#8B0000'], ...diagonal },
  /** Too low and too high call for opposite actions, so a Low takes the hero out of red altogether. */
  low: { colors: ['#5F2A8C', '#3E1660'], ...diagonal },
  bright: { colors: BRIGHT, ...diagonal },
  band: { colors: BRIGHT, start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
} as const;
