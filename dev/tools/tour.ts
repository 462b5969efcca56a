import type { Wording } from '../../src/i18n/wording';
import type { Driver } from './driver';

const FOREIGN_FILE =
  'Date,Time,Glucose,Bolus,Mood\n03/01/2026,07:10,22,2.5,fine\n03/02/2026,07:15,HI,1,\n03/02/2026,07:45,,1,';

/** Goes through every screen, sheet and dialog of a month's sample at 17:00, and calls `visit` at each. */
export async function tour(
  app: Driver,
  { t }: Wording,
  visit: (place: string) => Promise<void>,
): Promise<void> {
  const { page, tap, choose, field, give } = app;
  const [back, cancel, close, save] = [
    t('common.back'),
    t('common.cancel'),
    t('common.close'),
    t('common.save'),
  ];
  const starting = (text: string) => new RegExp(`^${text}`);
  async function see(place: string, ...taps: (string | RegExp)[]) {
    await tap(...taps);
    await page.waitForFunction(() => !document.querySelector('[role=progressbar]'));
    await visit(place);
  }

  await see('main');
  await see('day-details', starting(t('display.graph')));
  await see('edit', close, starting(t('slots.before_lunch')));
  await see('doses', cancel, t('doses.title'));
  await see('input', close, t('main.input'));
  await see('entry', t('types.glucose'), '1', '1', '8');
  await see('refused', '8');
  await see('date', starting(t('common.date')));
  await see('leave', cancel, back);
  await tap(t('leave.stay'));
  await field(t('entry.value')).fill('52');
  if (await app.control(starting(t('entry.slot'))).isVisible()) await see('slots', starting(t('entry.slot')));
  await choose(t('slots.after_lunch'));
  await tap(save);
  await app.dialog.waitFor();
  await see('replace');
  await tap(t('entry.keepBoth'));
  await app.control(t('main.retest')).waitFor();
  await see('low');
  await see('retest', t('main.retest'));
  await see('medication', cancel, t('main.input'), t('types.medication'));
  await see('name', t('names.add.medication'), save);
  await see('insulin', cancel, cancel, t('main.input'), t('types.insulin'));
  await see('memo', cancel, t('main.input'), t('types.memo'));
  await tap(cancel);
  await app.scrollToRows();
  await app.longPress(app.rows.first());
  await see('row-menu');
  await see('delete', t('common.delete'));
  await tap(cancel, t('find.title'));
  await field(t('find.search')).fill('散歩');
  await app.control('朝食後に散歩').waitFor();
  await see('find');
  await see('past-day', '朝食後に散歩');
  await see('display', t('find.backToToday'), t('display.title'));
  await see('trends', cancel, t('trends.title'));
  await app.control(t('trends.patterns'), 'group').getByRole('button').first().click();
  await see('pattern');
  await see('notebook', close, t('notebook.title'));
  await see('export', back, back, t('export.title'));
  await see('backed-up', t('export.shareCsv'), t('export.pdf'), t('backup.start'));
  await tap(t('common.done'));
  await give(t('restore.start'), await app.lastSent('backup'));
  await app.control(t('restore.confirm')).waitFor();
  await see('restore');
  await tap(cancel);
  await give(t('restore.start'), await app.lastSent('share'));
  await app.control(close).waitFor();
  await see('not-a-backup');
  await tap(close);
  await give(t('import.title'), { name: 'meter.csv', bytes: Buffer.from(FOREIGN_FILE) });
  await app.control(starting(t('import.orders.mdy')), 'radio').click();
  await choose('mg/dL');
  await choose('Rapid');
  await page.getByTestId('tile').first().waitFor();
  await see('import');
  await see('column', /^Mood/);
  await see('settings', close, cancel, back, t('settings.title'));
  await see('thresholds', t('thresholds.title'));
}
