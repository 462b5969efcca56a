import type { TextStyle } from 'react-native';
import { fontFamilies } from './fonts';

interface Variant {
  size: number;
  line: number;
  weight: keyof typeof fontFamilies;
  kind?: 'figure' | 'capitals' | 'latin';
  /** Text that starts large grows less, or it would leave no room for the rest. */
  maxScale?: number;
}

const VARIANTS = {
  hero: { size: 52, line: 58, weight: 800, kind: 'figure', maxScale: 1.3 },
  entry: { size: 44, line: 52, weight: 800, kind: 'figure', maxScale: 1.3 },
  key: { size: 26, line: 32, weight: 700, kind: 'figure', maxScale: 1.5 },
  figure: { size: 20, line: 26, weight: 800, kind: 'figure' },
  cell: { size: 16, line: 20, weight: 800, kind: 'figure' },
  brand: { size: 26, line: 32, weight: 800, kind: 'latin', maxScale: 1.4 },
  title: { size: 21, line: 28, weight: 800, maxScale: 1.6 },
  heading: { size: 18, line: 24, weight: 800 },
  typed: { size: 18, line: 26, weight: 500 },
  strong: { size: 16, line: 22, weight: 700 },
  body: { size: 16, line: 22, weight: 500 },
  label: { size: 14, line: 19, weight: 700 },
  detail: { size: 14, line: 19, weight: 500 },
  capitals: { size: 13, line: 18, weight: 800, kind: 'capitals' },
  tab: { size: 13, line: 17, weight: 700 },
  axis: { size: 12, line: 16, weight: 500 },
} satisfies Record<string, Variant>;

export type TextVariant = keyof typeof VARIANTS;

/** The system's text size and the app's own multiply, up to this. */
export const MAX_TEXT_SCALE = 2;

export type Typography = Record<TextVariant, { style: TextStyle; maxFontSizeMultiplier: number }>;

/**
 * Props for Text and TextInput in each variant, at the app's own text size. The app's font has no
 * Japanese, and a fallback would lose the weight, so Japanese words are set in the system's font.
 */
export function typographyAt(appScale: number, isJapanese: boolean): Typography {
  const entries = Object.entries<Variant>(VARIANTS).map(([name, variant]) => {
    const { size, line, weight, kind, maxScale = MAX_TEXT_SCALE } = variant;
    const scale = Math.min(appScale, maxScale);
    const style: TextStyle = {
      ...(isJapanese && kind !== 'figure' && kind !== 'latin'
        ? { fontWeight: weight === 500 ? '400' : '700' }
        : { fontFamily: fontFamilies[weight] }),
      fontSize: size * scale,
      lineHeight: line * scale,
      ...(kind === 'figure' && { fontVariant: ['tabular-nums'] }),
      ...(kind === 'capitals' && { textTransform: 'uppercase', letterSpacing: 0.6 }),
    };
    return [name, { style, maxFontSizeMultiplier: maxScale / scale }];
  });
  return Object.fromEntries(entries) as Typography;
}
