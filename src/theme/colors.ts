const light = {
  page: '#F8F6F6',
  card: '#FFFFFF',
  dialog: '#FFFFFF',
  neutral: '#EFEDED',
  neutralOutline: '#E5E5EA',
  blush: '#FDF1F1',
  blushOutline: '#F2D0D0',
  rule: '#F5DEDE',
  fieldOutline: '#CC7373',
  /** Fills only. Text and icons take `accent`, which keeps its contrast in the dark. */
  crimson: '#C41E26',
  accent: '#C41E26',
  ink: '#111827',
  heading: '#451C1C',
  muted: '#4B5563',
  placeholder: '#676E7B',
  onFill: '#FFFFFF',
  onFillFaint: 'rgba(255, 255, 255, 0.2)',
  veil: 'rgba(0, 0, 0, 0.5)',
  successFill: '#107D69',
  infoFill: '#4B5563',
  // The grades differ in lightness as well as hue, which keeps them apart for colour-blind eyes.
  excellent: '#107D69',
  good: '#0A48F0',
  fair: '#8E6900',
  poor: '#872229',
  low: '#4D1E74',
  /** The milder of the two low bands. For fills only. */
  mildLow: '#9C6BD0',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#100E10',
  card: '#1C1C22',
  dialog: '#1A1215',
  neutral: '#252530',
  neutralOutline: '#3A3A3C',
  blush: '#3D1010',
  blushOutline: '#5A2626',
  rule: '#2A2424',
  fieldOutline: '#8C5A5A',
  accent: '#FF6B6B',
  ink: '#F5EDED',
  heading: '#EDE8E8',
  muted: '#B4BAC4',
  placeholder: '#9CA3AF',
  veil: 'rgba(0, 0, 0, 0.65)',
  excellent: '#28B098',
  good: '#BBD1FF',
  fair: '#FFDB70',
  poor: '#FA5A48',
  low: '#BA68FA',
  mildLow: '#E2C6FB',
};

export const palettes = { light, dark };
