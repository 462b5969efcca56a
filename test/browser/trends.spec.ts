import { expect, test } from './fixtures';

test('Trends says what it needs while there is too little', async ({ app, page }) => {
  await app.tap('Trends');
  await expect(page.getByText('No data in this period')).toBeVisible();
  await app.tap('Back');
  await app.enter('Glucose', 'Bedtime', '120');
  await app.tap('Trends');
  await expect(app.control('Summary', 'group')).toContainText(
    /Mean–Needs 2 more readings.*Lowest120 mg\/dL.*SD–Needs 29 more/,
  );
  await expect(page.getByText('No lows recorded')).toBeVisible();
});

test('a cell of the notebook opens Entry on its day and slot, to fill or to empty', async ({ app }) => {
  await app.tap(
    'Trends',
    'Notebook',
    'Earlier month',
    'After lunch: add a reading, Tue, Feb 3, 2026',
    '1',
    '5',
    '0',
    'Save',
  );
  await app.tap(/^After lunch: 150 .*Good, Tue, Feb 3/);
  await expect(app.field('Value')).toHaveValue('150');
  await app.tap('Delete', 'Delete');
  await expect(app.control('After lunch: add a reading, Tue, Feb 3, 2026')).toBeVisible();
});

test.describe('with a year of records', () => {
  test.use({ query: '?sample=1y' });

  for (const unit of ['mg/dL', 'mmol/L']) {
    test(`the screen and the PDF agree in ${unit}`, async ({ app, page, context }) => {
      await app.enter('Glucose', 'Bedtime', '50');
      await app.tap('Settings');
      await app.choose(unit);
      await app.tap('Back', 'Export', 'Create PDF');
      const paper = await context.newPage();
      await paper.setContent((await app.lastSent('print')).bytes.toString());
      const printed = (table, row) =>
        paper.locator('.figures').nth(table).locator('tr').nth(row).locator('td').allTextContents();
      await app.tap('Back', 'Trends');

      const [labels, now, before] = await Promise.all([0, 1, 2].map((row) => printed(0, row)));
      await expect(page.getByTestId('tile')).toHaveText(
        labels
          .map((label, index) => new RegExp(`^${label}${now[index]}( ${unit})?Previous: ${before[index]}$`))
          .slice(1),
      );
      await expect(page.getByTestId('band')).toContainText(
        (await printed(1, 1)).map((text) => text.replace(/(.*) \((.*)\)/, '$2$1')),
      );
      const findings = (title) => app.control(title, 'group').getByTestId('finding');
      const [slots, medians] = [await printed(2, 0), await printed(2, 1)];
      await expect(findings('Day profile')).toContainText(
        slots.map((slot, index) => slot + medians[index]).slice(1),
      );
      await expect(findings('Meal rise')).toContainText((await printed(2, 3)).slice(1, 4));
      await expect(paper.getByText(await page.getByText(/readings? below/).textContent())).toBeVisible();
    });
  }

  test('each chart is spoken, a pattern opens its readings, and the summary page can be left out', async ({
    app,
  }) => {
    await app.tap('Trends');
    await app.choose('90 days');
    await expect(
      app.control(/^Day profile, medians in milligrams per deciliter. Before breakfast: \d+/, 'img'),
    ).toBeVisible();
    await expect(app.control(/^Share of readings.*70–180: \d+ readings/, 'img')).toBeVisible();
    const pattern = app.control(/^After dinner: \d readings above/);
    const count = Number((await pattern.textContent()).match(/\d/)[0]);
    await pattern.click();
    await expect(app.dialog.getByTestId('record-row')).toHaveText(Array(count).fill(/After dinner/));
    await app.tap('Close', 'Back', 'Export');
    await app.control('Summary page', 'switch').click();
    await expect(app.control('Summary page', 'switch')).not.toBeChecked();
    await app.tap('Create PDF');
    expect((await app.lastSent('print')).bytes.toString()).not.toContain('Day profile');
  });
});
