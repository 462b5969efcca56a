// Draws the icon, the adaptive icon and the splash mark: a drop that holds a day's seven readings.
import { chromium } from '@playwright/test';
import { gradients } from '../../src/theme/gradients';
import { launchOptions } from './chromium';

const SIZE = 1024;
const DROP = 'M512 132C600 262 790 430 790 622a278 278 0 0 1-556 0C234 430 424 262 512 132z';
const POINTS = [
  [322, 668],
  [385, 560],
  [449, 690],
  [512, 530],
  [575, 690],
  [639, 560],
  [702, 668],
];

const DEFINITIONS = `<defs>
  <linearGradient id="red" x2="1" y2="1">
    ${gradients.bright.colors.map((color, index) => `<stop offset="${index}" stop-color="${color}"/>`).join('')}
  </linearGradient>
  <mask id="readings">
    <rect width="100%" height="100%" fill="white"/>
    <polyline points="${POINTS.join(' ')}" fill="none" stroke="black" stroke-width="16"/>
    ${POINTS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="33"/>`).join('')}
  </mask>
</defs>`;

const mark = (fill: string, scale: number) =>
  `<path d="${DROP}" fill="${fill}" mask="url(#readings)" transform="scale(${scale})" transform-origin="center"/>`;

const PICTURES = {
  icon: `<rect width="100%" height="100%" fill="url(#red)"/>${mark('white', 0.92)}`,
  // Android may crop all but the middle 61%.
  'adaptive-icon': mark('white', 0.62),
  splash: mark('url(#red)', 0.85),
  'splash-dark': mark('#FF6B6B', 0.85),
};

async function draw() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  const show = (picture: string) =>
    page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 ${SIZE} ${SIZE}">${DEFINITIONS}${picture}</svg>`,
    );
  for (const [name, picture] of Object.entries(PICTURES)) {
    await show(picture);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await page.setViewportSize({ width: 64, height: 64 });
  await show(PICTURES.icon);
  await page.screenshot({ path: 'dev/public/favicon.ico', type: 'png' });
  await browser.close();
}

void draw();
