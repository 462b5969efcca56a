import { expect, test } from './fixtures';

test('a decimal typed as mg/dL is refused with a hint, never read as 118', async ({ app, page }) => {
  await app.tap('Input', 'Glucose', '1', '1', '.', '8');
  await expect(app.field('Value')).toHaveValue('11.8');
  await expect(app.control('Save')).toBeDisabled();
  await expect(page.getByText('Did you mean mmol/L?')).toBeVisible();
});

test('going back asks before typed work is lost, and Cancel discards', async ({ app }) => {
  await app.tap('Input', 'Glucose', '9', '9', 'Back', 'Keep editing');
  await expect(app.field('Value')).toHaveValue('99');
  await app.tap('Back', 'Discard', 'Input', 'Glucose', '9', '9', 'Cancel');
  await expect(app.control('Input')).toBeVisible();
  await expect(app.rows).toHaveCount(0);
});

test('a memo is reached from Edit, follows its date, and is deleted by saving it empty', async ({ app }) => {
  await app.enter('Glucose', null, '100');
  await app.rows.first().click();
  await app.tap('Memo');
  await app.field('Memo').fill('散歩');
  await app.tap('Save');
  await expect(app.control('Memo')).toContainText('散歩');
  await app.tap('Cancel', 'Input', 'Memo');
  await app.pick(/^Date/, '2026-03-01');
  await expect(app.field('Memo')).toHaveValue('');
  await app.pick(/^Date/, '2026-03-20');
  await expect(app.field('Memo')).toHaveValue('散歩');
  await app.field('Memo').fill('');
  await app.tap('Save', 'Delete');
  await expect(app.rows).toHaveText([/Glucose/]);
});

test('a future date is refused', async ({ app, page }) => {
  await app.tap('Input', 'Weight', /^Date/);
  await page.locator('input[type=date]').fill('2026-03-21');
  await expect(app.control('Done')).toBeDisabled();
  await expect(app.dialog).toContainText('Choose today or an earlier date.');
});

test('thresholds must increase, regrade the card, and reset', async ({ app, page }) => {
  await app.enter('Glucose', 'Before lunch', '105');
  await app.tap('Settings', 'Grade thresholds');
  const excellent = app.field('Excellent up to').first();
  await excellent.fill('129');
  await expect(page.getByText('Must be higher than the limit before it.')).toBeVisible();
  await expect(app.control('Save')).toBeDisabled();
  await excellent.fill('100');
  await app.tap('Save');
  await expect(app.card).toContainText('Good');
  await app.tap('Grade thresholds', 'Reset to defaults', 'Save');
  await expect(app.card).toContainText('Excellent');
});

test('naming the first insulin asks about earlier doses, and stored halves outlive the setting', async ({
  app,
}) => {
  const halves = app.control('Half-unit pen', 'switch');
  await app.tap('Settings');
  await halves.click();
  await app.tap('Back');
  await app.enter('Insulin', 'Lunch', '2.5');
  await app.tap('Settings', 'Add insulin name');
  await app.field('Name').fill('Rapid');
  await app.tap('Save', 'Yes, name them', 'Rename Rapid');
  await expect(app.dialog).toContainText('1 record will show the new name.');
  await app.field('Name').fill('Lispro');
  await app.tap('Save');
  await halves.click();
  await app.tap('Back', /^Lispro, 2.5 units/);
  await app.choose('Dinner');
  await app.tap('Save');
  await expect(app.rows).toHaveText(['LisproDinner · Mar 202.5units']);
});

test('a second tab waits for the first to close', async ({ app, page, context }) => {
  await app.enter('Glucose', null, '100');
  await expect(app.rows).toHaveCount(1);
  const second = await context.newPage();
  await second.goto(new URL('/', page.url()).href);
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('top-card')).toContainText('100');
});

test.describe('in Sweden', () => {
  test.use({ locale: 'sv-SE' });

  test('mmol/L is one tap away, and the keypad has a comma', async ({ app }) => {
    await app.tap('Use mmol/L', 'Input', 'Glucose', '5', ',', '8', 'Save');
    await expect(app.card).toContainText(/5,8mmol\/L.*20:00/);
  });
});

test.describe('with a year of records', () => {
  test.use({ query: '?sample=1y' });

  test('pressing the graph shows that day', async ({ app, page }) => {
    await app.choose('1 week');
    await app.control(/^Graph, Mar 14/).click({ position: { x: 90, y: 50 } });
    const details = page.getByTestId('day-details');
    await expect(details).toContainText(/Sun, Mar 15.*Bedtime · Long14 units/);
    await app.tap('Later day');
    await expect(details).toContainText('Mon, Mar 16');
  });

  test('the list scrolls to the first day and back with few rows mounted', async ({ app, page }) => {
    const scrollUntil = (text, by) =>
      expect(async () => {
        await page.mouse.wheel(0, by);
        expect(await app.rows.count()).toBeLessThan(100);
        await expect(page.getByText(text).first()).toBeAttached({ timeout: 30 });
      }).toPass({ intervals: [0], timeout: 60_000 });
    await app.rows.first().hover();
    await scrollUntil(/Mar 2[12], 2025/, 30_000);
    await scrollUntil('Fri, Mar 20, 2026', -30_000);
  });
});
