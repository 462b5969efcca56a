import { GRADES } from '../../src/domain/grades';
import { palettes } from '../../src/theme/colors';
import { gradients } from '../../src/theme/gradients';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

// A browser audit cannot measure text on a gradient or in an SVG, so the pairs are checked here.
it.each(Object.entries(palettes))('keeps text at 4.5:1 in %s', (_scheme, colors) => {
  const pairs = [
    ...['ink', 'heading', 'muted', 'placeholder', 'accent', ...GRADES].flatMap((text) =>
      ['page', 'card', 'dialog', 'blush'].map((ground) => [colors[text], colors[ground]]),
    ),
    ...[
      colors.crimson,
      colors.successFill,
      colors.infoFill,
      ...Object.values(gradients).flatMap((gradient) => gradient.colors),
    ].map((ground) => [colors.onFill, ground]),
    [colors.ink, colors.neutral],
  ];
  expect(pairs.filter(([text, ground]) => contrast(text, ground) < 4.5)).toEqual([]);
});
