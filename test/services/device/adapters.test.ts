import { getDocumentAsync } from 'expo-document-picker';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { backUp } from '../../../src/services/backup/backUp';
import { databases } from '../../../src/services/device/databases';
import { files } from '../../../src/services/device/files';
import { cached, codedError, Directory, disk, File, resetDisk } from '../../fakes/expoFileSystem';
import { openSqlite } from '../../support/sqlite';

jest.mock('expo-file-system', () => require('../../fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  deserializeDatabaseAsync: require('../../support/sqlite').connect,
}));

const isIos = Platform.OS === 'ios';
const BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x61);
const CSV = { name: 'log.csv', bytes: BYTES, mimeType: 'text/csv' };
const DRAFT = { subject: 'Logbook', body: 'mg/dL', attachment: CSV };
const fileNames = () => [...disk.files.keys()].map((uri) => uri.split('/').at(-1)).sort();

beforeEach(() => {
  resetDisk();
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date(2026, 2, 14, 12), advanceTimers: true });
  printToFileAsync.mockImplementation(async () => ({ uri: cached('Print', 'uuid.pdf', BYTES) }));
});
afterEach(() => jest.restoreAllMocks());

describe('mail and share', () => {
  it.each(['sent', 'saved', 'cancelled'])(
    'reports "%s" only where the system tells the truth',
    async (status) => {
      isAvailableAsync.mockResolvedValue(true);
      composeAsync.mockResolvedValue({ status: isIos ? status : 'sent' });
      expect(await files.mail(DRAFT)).toBe(isIos ? status : 'unreported');
      const [uri] = composeAsync.mock.calls[0][0].attachments;
      expect(uri).toMatch(/^file:.*cache.*\/log\.csv$/i);
      expect(disk.files.get(uri)).toEqual(BYTES);
    },
  );

  it('does not open the composer without an account', async () => {
    isAvailableAsync.mockResolvedValue(false);
    expect(await files.mail(DRAFT)).toBe('unavailable');
    expect(composeAsync).not.toHaveBeenCalled();
  });

  it('leaves each shared file for a late reader, until the next launch', async () => {
    await files.share(CSV);
    await files.share({ ...CSV, bytes: Uint8Array.of(1) });
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/log\.csv$/), {
      mimeType: 'text/csv',
    });
    expect(disk.files.get(shareAsync.mock.calls[0][0])).toEqual(BYTES);
    files.sweep();
    expect(fileNames()).toEqual([]);
  });
});

describe('print', () => {
  it('renders A4, and keeps the file only where the dialog reads it late', async () => {
    expect(await files.print('log.pdf', '<p>')).toBe(isIos ? 'printed' : 'unreported');
    const own = isIos ? { margins: { top: 28, right: 28, bottom: 28, left: 28 } } : { textZoom: 100 };
    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842, ...own });
    expect(files.pageSetup.cssMargins).toBe(!isIos);
    expect(disk.files.has(printAsync.mock.calls[0][0].uri)).toBe(!isIos);
    files.sweep();
    expect(fileNames()).toEqual([]);
  });

  it('keeps no file after a cancel or a failure', async () => {
    printAsync
      .mockRejectedValueOnce(codedError('ERR_PRINT_INCOMPLETE'))
      .mockRejectedValueOnce(new Error('jammed'));
    expect(await files.print('log.pdf', '<p>')).toBe('cancelled');
    await expect(files.print('log.pdf', '<p>')).rejects.toThrow('jammed');
    expect(fileNames()).toEqual([]);
  });
});

describe('the file picker', () => {
  const offer = () =>
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'mine.csv', uri: cached('DocumentPicker', 'uuid', BYTES) }],
    });

  it('gives the file under its own name, and deletes the copy', async () => {
    offer();
    expect(await files.pick(4)).toEqual({ name: 'mine.csv', bytes: BYTES });
    expect(fileNames()).toEqual([]);
  });

  it('does not read a file over the limit', async () => {
    offer();
    const read = jest.spyOn(File.prototype, 'bytes');
    expect(await files.pick(3)).toBe('tooLarge');
    expect(read).not.toHaveBeenCalled();
    expect(fileNames()).toEqual([]);
  });

  it('takes a cancel quietly', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick(4)).toBeNull();
  });
});

describe('backups', () => {
  const folder = isIos ? 'file:///app/Documents' : 'content://tree/Backups';
  const makeBackup = async () => backUp((await openSqlite()).database, { files, databases });
  const backups = () => new Directory(folder).list().map((file) => file.name);
  beforeEach(() => {
    Directory.pickDirectoryAsync.mockImplementation(
      async () => disk.folders.add(folder) && new Directory(folder),
    );
  });

  it('go where the user can reach them, and a second never destroys the first', async () => {
    await makeBackup();
    await makeBackup();
    expect(backups()).toEqual(['glucose-backup-20260314.sqlite', 'glucose-backup-20260314-2.sqlite']);
    expect(Directory.pickDirectoryAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });

  it('leave no half-written file on a full disk', async () => {
    await makeBackup();
    disk.isFull = true;
    await expect(makeBackup()).rejects.toThrow('No space left');
    expect(backups()).toEqual(['glucose-backup-20260314.sqlite']);
  });

  if (!isIos) {
    it('ask again when the remembered folder is gone, and take a cancel quietly', async () => {
      await makeBackup();
      new Directory(folder).delete();
      Directory.pickDirectoryAsync.mockRejectedValue(codedError('ERR_PICKER_CANCELLED'));
      expect(await makeBackup()).toBeNull();
    });
  }
});

describe('the live database', () => {
  it('is kept out of the folder that Files shows', async () => {
    await databases.open();
    const folder = isIos ? 'file:///app/Library/Sevenpoint' : 'file:///app/files/Sevenpoint';
    expect(openDatabaseAsync).toHaveBeenCalledWith('sevenpoint.sqlite', { useNewConnection: true }, folder);
  });

  it.each([1, 2, 3, 4, 5])(
    'is either set aside with its journal or left in place, when move %i fails',
    async (failing) => {
      await files.privateFolder.write('sevenpoint.sqlite', BYTES);
      await files.privateFolder.write('sevenpoint.sqlite-journal', BYTES);
      const { move } = File.prototype;
      let moves = 0;
      jest.spyOn(File.prototype, 'move').mockImplementation(function (...args) {
        return ++moves === failing ? Promise.reject(new Error('I/O')) : move.apply(this, args);
      });
      const isReplaced = await databases.replaceDamaged(Uint8Array.of(1)).then(
        () => true,
        () => false,
      );
      expect(isReplaced).toBe(failing === 5);
      expect(await files.privateFolder.read('sevenpoint.sqlite')).toEqual(
        isReplaced ? Uint8Array.of(1) : BYTES,
      );
      expect(fileNames()).toContain(`${isReplaced ? 'damaged-20260314' : 'sevenpoint'}.sqlite-journal`);
    },
  );
});
