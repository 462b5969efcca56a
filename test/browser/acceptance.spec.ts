import { expect, test } from './fixtures';

test('1. a fresh install is empty', async ({ app, page }) => {
  await expect(app.card).toHaveText('No readings yet');
  await expect(page.getByTestId('graph')).toHaveText('Add a record to see the graph');
  await expect(page.getByText('Your logbook starts here')).toBeVisible();
  await expect(app.rows).toHaveCount(0);
});

test('2. a reading reaches the card and the list, and survives a reload', async ({ app, page }) => {
  await app.tap('Input', 'Glucose');
  await app.choose('Before breakfast');
  await app.tap('1', '0', '5', 'Save');
  await expect(app.card).toContainText(/105.*Excellent.*Before breakfast/);
  await expect(app.rows).toHaveCount(1);
  await page.reload();
  await expect(app.rows).toHaveText([/105/]);
});

test('3. a reading after a meal has its own thresholds', async ({ app }) => {
  await app.enter('Glucose', 'After lunch', '170');
  await expect(app.card).toContainText(/170.*Good/);
});

test('4. an occupied slot asks, and ends with one record', async ({ app }) => {
  await app.enter('Glucose', 'Before dinner', '110');
  await app.enter('Glucose', 'Before dinner', '125');
  await expect(app.dialog).toContainText(/Replace existing value\?.*110 mg\/dL.*125 mg\/dL/);
  await app.tap('Replace');
  await expect(app.rows).toHaveText([/125/]);
});

test('5. a value out of range disables Save and shows the range', async ({ app, page }) => {
  await app.tap('Input', 'Glucose', '7', '0', '0');
  await expect(app.control('Save')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('20–600');
});

test('6. a medication in check mode shows a check and no number', async ({ app }) => {
  await app.tap('Input', 'Medication', 'Add medication');
  await app.field('Name').fill('Metformin');
  await app.tap('Save');
  await app.choose('Breakfast');
  await app.tap('Save');
  await expect(app.rows).toHaveText(['MetforminBreakfast · Mar 20✓']);
});

test('7. a memo loses its emoji, stops at 50 and is cut at 21 in the list', async ({ app, page }) => {
  const letters = 'abcdefghij'.repeat(6);
  await app.tap('Input', 'Memo');
  await app.field('Memo').pressSequentially(`${letters.slice(0, 10)}😀${letters.slice(10, 54)}`);
  await expect(app.field('Memo')).toHaveValue(letters.slice(0, 50));
  await expect(page.getByText('50/50')).toBeVisible();
  await expect(page.getByText("Emoji can't be used in memos")).toBeVisible();
  await app.tap('Save');
  await expect(app.rows).toHaveText([`${letters.slice(0, 21)}…Memo · Mar 20`]);
});

test('8. an edit from the list updates the list and the graph', async ({ app, page }) => {
  await app.enter('Glucose', 'Before lunch', '100');
  const points = page.getByTestId('series-glucose').locator('path').last();
  const before = await points.getAttribute('d');
  await app.longPress(app.rows.first());
  await app.tap('Edit', '2', '4', '0', 'Save');
  await expect(app.rows).toHaveText([/240/]);
  await expect(points).not.toHaveAttribute('d', before);
});

test('9. a deletion asks, then removes the row', async ({ app }) => {
  await app.enter('Weight', null, '72.5');
  await app.longPress(app.rows.first());
  await app.tap('Delete');
  await expect(app.dialog).toContainText('This cannot be undone.');
  await app.tap('Delete');
  await expect(app.rows).toHaveCount(0);
});

test('10. Display hides a series from the graph alone, and remembers it', async ({ app, page }) => {
  await app.enter('Glucose', 'Before lunch', '100');
  await app.enter('Insulin', 'Lunch', '4');
  await expect(page.getByTestId('series-insulin')).toBeVisible();
  await app.tap('Display');
  await app.control('Graph', 'group').getByRole('checkbox', { name: 'Insulin' }).uncheck();
  await app.choose('3 months');
  await app.tap('Apply');
  await expect(page.getByTestId('series-insulin')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('series-glucose')).toBeVisible();
  await expect(page.getByTestId('series-insulin')).toHaveCount(0);
  await expect(app.control('3 months', 'radio')).toBeChecked();
  await expect(app.rows.first()).toContainText('4units');
});
