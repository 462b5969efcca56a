import { openDatabaseAsync } from 'expo-sqlite';
import { compactDay, dayOf } from '../../domain/days';
import { freeName } from '../files';
import type { DatabaseFiles } from '../services';
import { privateDirectory, privateFolder } from './folders';
import { openInMemory, OWN_CONNECTION } from './memoryDatabase';

const LIVE = 'sevenpoint.sqlite';
const INCOMING = 'incoming.sqlite';

async function replaceDamaged(bytes: Uint8Array): Promise<void> {
  await privateFolder.write(INCOMING, bytes);
  const entries = await privateFolder.list();
  const aside = freeName(entries, `damaged-${compactDay(dayOf(new Date()))}`, 'sqlite');
  // A journal goes with its database: left behind, it would be played into the fresh one.
  const moves = entries
    .filter(({ name }) => name.startsWith(LIVE))
    .map(({ name }) => [name, name.replace(LIVE, aside)] as const);
  const done: typeof moves = [];
  try {
    for (const move of [...moves, [INCOMING, LIVE] as const]) {
      await privateFolder.rename(move[0], move[1]);
      done.unshift(move);
    }
  } catch (error) {
    for (const [from, to] of done) await privateFolder.rename(to, from);
    throw error;
  }
}

export const databases: DatabaseFiles = {
  open: () => openDatabaseAsync(LIVE, OWN_CONNECTION, privateDirectory().uri),
  openInMemory,
  replaceDamaged,
};
