import { screen } from '@testing-library/react-native';
import { ALL_TIME } from '../../src/domain/days';
import { backupOf, sampleContents } from '../support/contents';
import { press, renderApp, TODAY } from '../support/renderApp';
import { connect } from '../support/sqlite';

async function openExport() {
  const app = await renderApp({ prepare: (logbook) => logbook.saveMemo(TODAY, '散歩') });
  await press('Export');
  await screen.findByText('1 record');
  return app;
}

it.each([
  ['there is no account', async () => 'unavailable'],
  ['the composer fails', () => Promise.reject(new Error('No activity'))],
])('offers the share sheet when %s', async (_name, mail) => {
  const { files } = await openExport();
  files.mail.mockImplementation(mail);
  await press('E-mail CSV');
  await press('Share');
  expect(files.share).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'sevenpoint-20260213-20260314-mgdL-kg.csv' }),
  );
});

it('says of a print only what the system reports', async () => {
  const { files } = await openExport();
  files.print
    .mockResolvedValueOnce('unreported')
    .mockResolvedValueOnce('cancelled')
    .mockRejectedValueOnce(new Error('jammed'));
  await press('Create PDF');
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Create PDF');
  expect(screen.getByRole('alert')).toHaveTextContent(/Printing cancelled/);
  await press('Create PDF');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not create the PDF/);
});

it('refuses an oversized file, and stops a restore whose safety copy cannot be written', async () => {
  const { files, logbook } = await openExport();
  files.pick
    .mockResolvedValueOnce('tooLarge')
    .mockResolvedValue({ name: 'b.sqlite', bytes: await backupOf(sampleContents(1)) });
  await press('Restore database');
  expect(await screen.findByText(/larger than 200 MB/)).toBeOnTheScreen();
  await press('Close');
  jest.spyOn(files.privateFolder, 'write').mockRejectedValue(new Error('I/O'));
  await press('Restore database');
  await press('Restore');
  expect(await screen.findByText('Could not restore. Your records are unchanged.')).toBeOnTheScreen();
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([{ text: '散歩' }]);
});

it.each([
  ['will not open', 0, []],
  ['opens but cannot be read', -40_960, ['Export']],
])('restores over a logbook that %s', async (_name, firstZero, way) => {
  const damaged = await connect((await backupOf(sampleContents(70))).fill(0, firstZero));
  const { files } = await renderApp({ connection: () => damaged });
  files.pick.mockResolvedValue({ name: 'b.sqlite', bytes: await backupOf(sampleContents(1)) });
  for (const name of [...way, 'Restore database', 'Restore']) await press(name);
  expect(await screen.findByText('Restored 17 records')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Latest glucose/, { includeHiddenElements: true })).toBeTruthy();
});

it('imports a CSV', async () => {
  const { files, logbook } = await openExport();
  files.pick.mockResolvedValue({
    name: 'log.csv',
    bytes: new TextEncoder().encode('\uFEFF日付,就寝前\n2026/3/13,１０４'),
  });
  await press('Import CSV');
  await screen.findByText(/^Line 2/);
  await press('Import');
  expect(await screen.findByText('Imported 1 record')).toBeOnTheScreen();
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([
    { slot: 'bedtime', value: 104 },
    { text: '散歩' },
  ]);
});
