import AxeBuilder from '@axe-core/playwright';
import { tour } from '../../dev/tools/tour';
import { english, japanese } from '../support/records';
import { layoutFaults } from './audit';
import { expect, test } from './fixtures';

// Like every test on `app`, these also fail on any console output, and on any request beyond the app's own files.
for (const [locale, wording, colorScheme, textSize] of [
  ['en-US', english, 'light', '100%'],
  ['ja-JP', japanese, 'dark', '100%'],
  ['en-US', english, 'dark', '200%'],
  ['ja-JP', japanese, 'light', '200%'],
]) {
  test.describe(`${locale}, ${colorScheme}, ${textSize} on a small phone`, () => {
    test.use({
      locale,
      colorScheme,
      viewport: { width: 360, height: 640 },
      query: '?sample=1m',
      time: '17:00',
    });

    test('a full tour is legible, within reach and offline', async ({ app, page }) => {
      test.slow();
      await app.tap(wording.t('settings.title'));
      await app.choose(textSize);
      await app.tap(wording.t('common.back'));
      const faults = [];
      await tour(app, wording, async (place) => {
        const found = await page.evaluate(layoutFaults);
        if (textSize === '100%') {
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .options({ resultTypes: ['violations'], iframes: false })
            .exclude('[inert]')
            .analyze();
          for (const { id, impact, nodes } of violations)
            if (['serious', 'critical'].includes(impact)) found.push(`${id}: ${nodes[0].html}`);
        }
        faults.push(...found.map((fault) => `${place}: ${fault}`));
      });
      expect([...new Set(faults)]).toEqual([]);
    });
  });
}

test('a sheet holds the focus, closes on back, and gives the focus back', async ({ app, page }) => {
  await app.tap('Input');
  for (let presses = 0; presses < 9; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.matches('body, [role=dialog] *'))).toBe(true);
  }
  await page.keyboard.press('Escape');
  await expect(app.control('Input')).toBeFocused();
});

test('with reduced motion, a sheet never appears part of the way in', async ({ app, page }) => {
  const shifts = page.evaluate(async () => {
    const seen = [];
    while (seen.length < 15) {
      await new Promise(requestAnimationFrame);
      const sheet = document.querySelector('[role=dialog] [style*=translateY]');
      if (sheet) seen.push(sheet.style.transform);
    }
    return [...new Set(seen)];
  });
  await app.tap('Input');
  expect(await shifts).toEqual(['translateY(0px)']);
});

test('the language can be chosen, reaches the PDF, and leaves the CSV as it is', async ({ app, page }) => {
  await app.enter('Glucose', 'Before breakfast', '105');
  await app.tap('Export', 'E-mail CSV', 'Back', 'Settings');
  const { name, bytes } = await app.lastSent('mail');
  await app.choose('日本語');
  await app.tap('戻る');
  await page.reload();
  await expect(app.card).toContainText(/105.*優.*朝食前/);
  await app.tap('出力', 'CSVを共有', 'PDFを作成');
  expect(await app.lastSent('share')).toEqual({ name, bytes });
  expect((await app.lastSent('print')).bytes.toString()).toMatch(
    /lang="ja".*血糖自己測定記録 2026年2月19日〜3月20日.*就寝前/s,
  );
});
