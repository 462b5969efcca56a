import { readdirSync } from 'node:fs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useOverlays } from '../../src/context/overlays';
import { hideToast } from '../../src/context/toasts';
import { createApp } from '../../src/createApp';
import { shell } from '../../src/services/device/shell';
import { memoryDevice } from '../fakes/memoryDevice';
import { openSqlite } from './sqlite';

export const TODAY = '2026-03-14';

const modules = Object.fromEntries(
  readdirSync('src/app').map((file) => [`./${file}`, require(`../../src/app/${file}`)]),
);
const routes = Object.assign((key) => modules[key], { keys: () => Object.keys(modules) });

/** Lets the reads and writes that are under way finish and reach the screen. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(50));

/** The whole app on real SQLite, with the clock set to `time` today. */
export async function renderApp({
  time = '07:30',
  prepare = async (_logbook) => {},
  connection = (sql) => sql,
} = {}) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T${time}:00`), doNotFake: ['nextTick', 'setImmediate'] });
  useOverlays.setState({ stack: [] });
  hideToast();
  const { sql, logbook } = await openSqlite();
  await prepare(logbook);
  const openPicker = jest.fn();
  const { databases, files } = memoryDevice(connection(sql));
  const App = createApp(
    { databases, files, dateTimePicker: { kind: 'dialog', open: openPicker }, shell },
    routes,
  );
  render(<App />);
  await settle();
  await settle();
  return { sql, logbook, files, openPicker };
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export async function startInput(item) {
  await press('Input');
  await press(item);
}
