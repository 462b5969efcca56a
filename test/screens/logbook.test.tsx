import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ALL_TIME } from '../../src/domain/days';
import { glucose, insulin, memo, pill } from '../support/records';
import { press, renderApp, settle, startInput, TODAY, type } from '../support/renderApp';

const withReading = (logbook) => logbook.saveReading(glucose(TODAY, 'before_breakfast', 100));

it('logs a reading on the keypad and shows it on the card, the graph and the list', async () => {
  const { logbook } = await renderApp();
  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('graph'), 'layout', { nativeEvent: { layout: { width: 340 } } });
  await startInput('Glucose');
  for (const key of '105') await press(key);
  await press('Save');
  expect(
    await screen.findByLabelText(
      'Latest glucose: 105 milligrams per deciliter, Excellent, Before breakfast, Today, 7:30 AM.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('series-glucose', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getAllByTestId('record-row')).toHaveLength(1);
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([glucose(TODAY, 'before_breakfast', 105)]);
});

it('keeps Entry open with its value when the write fails, and saves once on a double tap', async () => {
  const { sql, logbook } = await renderApp();
  await startInput('Insulin');
  await type('Value', '6');
  jest.spyOn(sql, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('6');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await settle();
  expect(screen.queryByText('Replace existing value?')).toBeNull();
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([insulin(TODAY, 'breakfast', 6)]);
});

it('refuses a value out of range, and asks before replacing', async () => {
  const { logbook } = await renderApp({ prepare: withReading });
  await startInput('Glucose');
  await type('Value', '700');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await type('Value', '120');
  await press('Save');
  await press('Replace');
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([{ value: 120 }]);
});

it('does not write back an untouched value, which would drift through mmol/L', async () => {
  const { logbook, openPicker } = await renderApp({
    prepare: (book) => withReading(book).then(() => book.updateSettings({ glucoseUnit: 'mmol/L' })),
  });
  await press(/^Glucose, 5.6/);
  await press('Bedtime', 'radio');
  openPicker.mockResolvedValue(new Date(2026, 2, 10, 12));
  await press(/^Date/);
  await press('Save');
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([glucose('2026-03-10', 'bedtime', 100)]);
});

it('files a bedtime dose in the small hours under last night', async () => {
  const { logbook } = await renderApp({ time: '00:30' });
  await startInput('Insulin');
  expect(await screen.findByText('Yesterday, Mar 13')).toBeOnTheScreen();
  await type('Value', '14');
  await press('Save');
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([insulin('2026-03-13', 'bedtime', 14)]);
});

it('moves on to the new day at midnight', async () => {
  await renderApp({ time: '23:59' });
  expect(await screen.findByText('Saturday, March 14')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('Sunday, March 15')).toBeOnTheScreen();
});

it('adds a medication from Entry, and asks before an untick deletes it', async () => {
  const { logbook } = await renderApp();
  await startInput('Medication');
  await press('Add medication');
  await type('Name', 'Metformin');
  await press('Save');
  await press('Save');
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([pill(TODAY, 'breakfast', 1)]);
  await press(/^Metformin, Taken/);
  await press('Taken', 'checkbox');
  await press('Save');
  await press('Delete');
  expect(await logbook.readPeriod(ALL_TIME)).toEqual([]);
});

it('leaves the memo field alone while text is composed, and strips an emoji', async () => {
  const { logbook } = await renderApp();
  await startInput('Memo');
  await type('Memo', 'さんぽ');
  expect(screen.getByLabelText('Memo').props.value).toBeUndefined();
  await type('Memo', '散歩🚶');
  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('散歩');
  await press('Save');
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([memo(TODAY, '散歩')]);
});

it('deletes through a row’s screen-reader action', async () => {
  const { logbook } = await renderApp({ prepare: withReading });
  fireEvent(await screen.findByTestId('record-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await press('Delete');
  expect(await logbook.readPeriod(ALL_TIME)).toEqual([]);
});

it('says when the logbook cannot be opened, and tries again', async () => {
  await renderApp({
    connection: (sql) => ({
      ...sql,
      execAsync: jest.fn(sql.execAsync).mockRejectedValueOnce(new Error('locked')),
      closeAsync: async () => {},
    }),
  });
  expect(await screen.findByText('Your logbook could not be opened')).toBeOnTheScreen();
  await press('Try again');
  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});

it('shows a failed read as a failure, never as an empty logbook', async () => {
  const failing = (sql) => ({
    ...sql,
    getAllAsync: (query, params) =>
      query.includes('Reading') ? Promise.reject(new Error('I/O')) : sql.getAllAsync(query, params),
  });
  await renderApp({ connection: failing });
  expect(await screen.findAllByText('Could not read your records')).toHaveLength(2);
  expect(screen.queryByText('No readings yet')).toBeNull();
});

it('closes the top sheet on the system’s back action', async () => {
  await renderApp();
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await press('Input');
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByText('What do you want to log?')).toBeNull();
});

it('logs usual doses only on a tap, and keeps the sheet when the write fails', async () => {
  const earlier = ['2026-03-12', '2026-03-13'].map((day) => insulin(day, 'breakfast', 6));
  const { sql, logbook } = await renderApp({ prepare: (book) => book.addReadings(earlier) });
  await press('Doses');
  jest.spyOn(sql, 'runAsync').mockRejectedValueOnce(new Error('locked'));
  await press('Log breakfast doses');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject(earlier);
  await press('Log breakfast doses');
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([...earlier, insulin(TODAY, 'breakfast', 6)]);
});

it('does not log the next slot’s pill on a double tap of "Save and next"', async () => {
  const { logbook } = await renderApp({ prepare: (book) => book.addMedication('medication', 'Metformin') });
  await startInput('Medication');
  await press('Save and next');
  await press('Save and next');
  expect(await logbook.readPeriod(ALL_TIME)).toMatchObject([pill(TODAY, 'breakfast', 1)]);
});

it('opens Trends, the Notebook and a cell of it', async () => {
  await renderApp({ prepare: withReading });
  await press('Trends');
  expect(await screen.findByText('No lows recorded')).toBeOnTheScreen();
  await press('Notebook');
  await press(/^Before breakfast: 100/);
  expect(await screen.findByLabelText('Value')).toHaveDisplayValue('100');
});

it('does not show yesterday’s doses as today’s in a sheet left open overnight', async () => {
  await renderApp({ prepare: (book) => book.addReadings([insulin(TODAY, 'breakfast', 6)]) });
  await press('Doses');
  expect(await screen.findByTestId('logged-dose')).toBeOnTheScreen();
  jest.setSystemTime(new Date(2026, 2, 15, 7, 30));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await screen.findByText('Not logged yet')).toBeOnTheScreen();
  expect(screen.queryByTestId('logged-dose')).toBeNull();
});
