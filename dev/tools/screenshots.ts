// Takes the README's pictures. With a folder as its argument, it puts every screen there instead.
import { chromium, type Browser } from '@playwright/test';
import { createWording } from '../../src/i18n/wording';
import { launchOptions } from './chromium';
import { drive } from './driver';
import { serveBuild } from './serve';
import { tour } from './tour';

const [everythingFolder] = process.argv.slice(2);
const folder = everythingFolder ?? 'docs/screenshots';
const HIDE_TOASTS = '[role=alert][style*=translateY] { visibility: hidden }';
const READERS = [
  { language: 'en', region: 'US', colorScheme: 'light', places: /^(main|entry|doses|trends)$/ },
  { language: 'ja', region: 'JP', colorScheme: 'dark', places: /^(low|notebook)$/ },
] as const;

async function photograph(
  browser: Browser,
  url: string,
  { language, region, colorScheme, places }: (typeof READERS)[number],
) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: `${language}-${region}`,
    timezoneId: 'UTC',
    colorScheme,
    reducedMotion: 'reduce',
  });
  await page.clock.setFixedTime(new Date('2026-03-20T17:00Z'));
  await page.goto(`${url}/?sample=1m`);
  await page.getByTestId('series-glucose').waitFor();
  const app = drive(page);
  await tour(app, createWording({ language, region, decimalMark: '.', uses24Hours: true }), async (place) => {
    if (!everythingFolder && !places.test(place)) return;
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${folder}/${place}-${language}.png`, style: HIDE_TOASTS });
  });
  if (language !== 'en') return;

  const paper = await browser.newPage({ viewport: { width: 1588, height: 1123 } });
  await paper.setContent((await app.lastSent('print')).bytes.toString());
  await paper.screenshot({
    path: `${folder}/pdf.png`,
    style: 'body { display: flex } section { flex: 1; padding: 28pt }',
  });
}

async function run() {
  const [server, browser] = await Promise.all([serveBuild('dev/dist'), chromium.launch(launchOptions())]);
  try {
    for (const reader of READERS) await photograph(browser, server.url, reader);
  } finally {
    await browser.close();
    server.close();
  }
}

void run();
