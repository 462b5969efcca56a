import { daysOf } from '../../src/domain/days';
import { restoreLogbook } from '../support/contents';
import { insulin, named, pill, profileWith, stored } from '../support/records';
import { expect, test } from './fixtures';

/** Counts the real taps on the page from now on, digits aside. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    const isDigit = (target) => /^[\d.,]$/.test(target.closest('[aria-label]')?.ariaLabel);
    window.addEventListener('pointerdown', ({ target }) => isDigit(target) || window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

const ROUTINE = {
  ...profileWith({}, [
    named(1, 'Glargine', 'insulin'),
    named(2, 'Metformin'),
    named(3, 'Sitagliptin'),
    named(4, 'Voglibose'),
  ]),
  records: stored(
    daysOf({ from: '2026-03-16', to: '2026-03-18' }).flatMap((day) => [
      ...[2, 3, 4].map((id) => pill(day, 'breakfast', id)),
      ...[2, 4].map((id) => pill(day, 'dinner', id)),
      insulin(day, 'bedtime', 14, 1),
    ]),
  ),
};

test('a reading in any of today’s slots takes 2 taps, and a filled cell opens Edit', async ({
  app,
  page,
}) => {
  const taps = await countTaps(page);
  const cells = page.getByTestId('today-strip').getByRole('button');
  await expect(app.control('After dinner: add a reading, due now')).toBeVisible();
  for (let index = 0; index < 7; index++) {
    await cells.nth(index).click();
    await app.tap('1', '0', String(index), 'Save');
    await expect(cells.nth(index)).toContainText(`10${index}`);
    expect(await taps()).toBe(2 * (index + 1));
  }
  await app.tap(/^Before lunch: 102/);
  await expect(app.field('Value')).toHaveValue('102');
});

test('a slot’s usual doses take 2 taps, and an ordinary day 8', async ({ app, page }) => {
  await restoreLogbook(app, ROUTINE);
  const taps = await countTaps(page);
  await app.tap('Doses', 'Log breakfast doses');
  expect(await taps()).toBe(2);
  await app.tap(/^Before breakfast/, '1', '0', '5', 'Save', 'Doses', 'Log dinner doses', 'Doses');
  await expect(app.field('Amount of Glargine')).toHaveValue('14');
  await app.tap('Log bedtime doses');
  await expect(app.rows.first()).toHaveText('GlargineBedtime · Mar 2014units');
  expect(await taps()).toBe(8);
  await app.tap('Doses');
  await expect(page.getByTestId('logged-dose')).toHaveText(Array(6).fill(/Logged 8:00 PM/));
  await expect(page.getByText('Not logged yet')).toHaveCount(0);
});

test('yesterday’s doses can be unticked and changed first', async ({ app, page }) => {
  await restoreLogbook(app, ROUTINE);
  await app.tap('Doses');
  await app.choose('Yesterday');
  await app.control('Sitagliptin', 'checkbox').click();
  await app.tap('Log breakfast doses');
  await app.field('Amount of Glargine').fill('140');
  await expect(app.control('Log bedtime doses')).toBeDisabled();
  await expect(app.dialog).toContainText('0–100 units');
  await app.field('Amount of Glargine').fill('12');
  await app.tap('Log bedtime doses');
  await expect(page.getByTestId('logged-dose')).toHaveText([/Metformin/, /Voglibose/, /Glargine 12 units/]);
  await expect(app.rows.first()).toContainText('Mar 19');
});

test('a dose logged in another slot than usual is not offered as if it were still to take', async ({
  app,
}) => {
  await restoreLogbook(app, ROUTINE);
  await app.enter('Insulin', 'Dinner', '14');
  await app.tap('Doses');
  await expect(app.control('Bedtime', 'group')).toContainText('Already logged under Dinner: 14 units');
  await expect(app.control('Log bedtime doses')).toBeDisabled();
  await app.control('Glargine', 'checkbox').click();
  await expect(app.control('Log bedtime doses')).toBeEnabled();
});

test.describe('at night', () => {
  test.use({ time: '03:00' });

  test('a low, its retest and the morning reading are all kept, everywhere', async ({ app, page }) => {
    const at = (time) => page.clock.setFixedTime(new Date(`2026-03-20T${time}:00+09:00`));
    await app.tap('Settings');
    await app.choose('mmol/L');
    await app.tap('Back', 'Input', 'Glucose');
    await expect(app.control('Other time', 'radio')).toBeChecked();
    await app.tap('2', '.', '9', 'Save');
    await expect(app.card).toContainText(/2\.9.*Low.*Follow your care plan/);
    await at('03:15');
    await app.tap('Log a retest', '4', '.', '6', 'Save');
    await expect(app.card).toContainText(/4\.6.*3:15 AM$/);
    await at('07:00');
    await app.tap(/^Before breakfast/, '9', '.', '8', 'Save');

    const rows = [/Before breakfast.*9\.8/, /3:15 AM.*4\.6/, /3:00 AM.*2\.9/];
    await expect(app.rows).toHaveText(rows);
    await expect(page.getByTestId('series-glucose').locator('path').first()).toHaveAttribute(
      'd',
      /^M[^L]+(L[^L]+){2}$/,
    );
    await app.tap('Export', 'Share CSV', 'Create PDF', 'Back up database', 'Done', 'Back');
    expect((await app.lastSent('share')).bytes.toString()).toMatch(
      /"03:00","extra_glucose","","2.9".*"03:15","extra_glucose","","4.6".*"before_breakfast","glucose","","9.8"/s,
    );
    expect((await app.lastSent('print')).bytes.toString()).toMatch(
      />9\.8<.*2\.9▼ \(3:00 AM\); 4\.6 \(3:15 AM\)/s,
    );

    await app.longPress(app.rows.nth(1));
    await app.tap('Delete', 'Delete', 'Export');
    await expect(app.rows).toHaveCount(2);
    await app.give('Restore database', await app.lastSent('backup'));
    await app.tap('Restore');
    await expect(app.rows).toHaveText(rows);
  });

  test('bedtime means last night in the strip and in Doses', async ({ app }) => {
    await restoreLogbook(app, ROUTINE);
    await app.tap(/^Bedtime: add/, '1', '2', '0', 'Save', 'Doses', 'Log bedtime doses');
    await expect(app.rows.filter({ hasText: 'Bedtime · Mar 19' })).toHaveCount(2);
    await expect(app.control(/^Bedtime: 120/)).toBeVisible();
  });
});

test('"Keep both" makes an extra check, which can be edited and moved into a slot', async ({ app }) => {
  await app.enter('Glucose', 'Before dinner', '62');
  await app.enter('Glucose', 'Before dinner', '125');
  await app.tap('Keep both');
  await expect(app.rows).toHaveText([/Extra check8:00 PM.*125/, /Before dinner.*62/]);
  await app.rows.first().click();
  await app.pick(/^Time:/, '19:45');
  await app.tap('Save');
  // It is graded as the slot that it retests, though its time falls after dinner.
  await expect(app.card).toContainText(/125.*Good.*7:45 PM/);
  await app.rows.first().click();
  await app.choose('Bedtime');
  await app.tap('Save');
  await expect(app.rows).toHaveText([/Bedtime.*125/, /62/]);
});

test('"Save and next" walks through a day, and Entry shows the slot’s previous value', async ({
  app,
  page,
}) => {
  await app.tap(/^After dinner/);
  await app.pick(/^Date/, '2026-03-19');
  await app.tap('1', '7', '0', 'Save and next');
  await expect(app.control('Bedtime', 'radio')).toBeChecked();
  await app.tap('1', '1', '4', 'Save and next');
  await expect(app.control('Date: Today, Mar 20')).toBeVisible();
  await expect(app.control('Before breakfast', 'radio')).toBeChecked();
  await app.choose('Bedtime');
  await expect(page.getByText('20–600 mg/dL · Yesterday: 114')).toBeVisible();

  await app.pick(/^Date/, '2026-03-19');
  await app.tap('9', '9', 'Save');
  await app.pick('Keep both', '23:10');
  await expect(app.rows).toHaveText([/11:10 PM · Mar 1999/, /114/, /170/]);
});

test.describe('with a year of records', () => {
  test.use({ query: '?sample=1y' });

  test('the card, the graph and two rows show together, clear of a phone’s bars', async ({
    app,
    page,
    context,
  }) => {
    await (
      await context.newCDPSession(page)
    ).send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    await page.reload();
    await expect(page.getByTestId('series-glucose')).toBeVisible();
    const row = await app.rows.nth(1).boundingBox();
    expect(row.y + row.height).toBeLessThanOrEqual((await app.control('Input').boundingBox()).y);
  });

  test('a dose that varies is asked for', async ({ app }) => {
    await app.longPress(app.control(/^Rapid, .*Dinner, Mar 20/));
    await app.tap('Delete', 'Delete', 'Doses');
    await expect(app.field('Amount of Rapid')).toHaveValue('');
    await expect(app.control('Log dinner doses')).toBeDisabled();
  });

  test('Find jumps to a date, and searches memos and names', async ({ app, page }) => {
    await app.tap('Find');
    await app.pick('Go to a date', '2025-07-04');
    await expect(app.rows.first()).toContainText('Jul 4');
    await app.tap('Back to today', 'Find');
    await app.field('Search').fill('SITA');
    await expect(app.control('Sitagliptin ✓')).toHaveCount(20);
    await app.field('Search').fill('%');
    await expect(page.getByText('Nothing found')).toBeVisible();
    await app.field('Search').fill('らーめん');
    await app.control(/^外食/).last().click();
    await expect(app.rows.first()).toHaveText(/^外食.*Memo · Mar 23/);
    await app.enter('Glucose', 'Bedtime', '333');
    await expect(app.card).toContainText('333');
  });

  test('the graph steps back as far as there are records', async ({ app }) => {
    await app.choose('6 months');
    await expect(app.control(/^Graph, Sep 22, 2025 – Mar 20, 2026/)).toBeVisible();
    await app.tap('Earlier period');
    await expect(app.control(/^Graph, Mar 26 – Sep 21, 2025/)).toBeVisible();
    await app.tap('Earlier period');
    await expect(app.control('Earlier period')).toBeDisabled();
    await app.tap('Today');
    await expect(app.control('Later period')).toBeDisabled();
  });
});
