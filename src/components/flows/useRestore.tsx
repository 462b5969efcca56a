import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { useAction } from '../../context/action';
import { useServices } from '../../context/services';
import { showToast } from '../../context/toasts';
import { useWording } from '../../context/wording';
import { ALL_TIME } from '../../domain/days';
import { extentOf, type Extent } from '../../domain/records';
import {
  inspectBackup,
  InvalidBackupError,
  MAX_BACKUP_BYTES,
  type LogbookContents,
} from '../../services/backup/inspect';
import { isDamaged, restore, restoreOverDamaged } from '../../services/backup/restore';
import type { Progress } from '../../domain/slices';
import type { Files } from '../../services/files';
import type { OpenLogbook } from '../../services/logbook/open';
import { Tiles } from '../ui/Tiles';
import { ask } from './ask';
import { withProgress } from './withProgress';

interface RestoreTarget {
  /** Absent when the logbook could not be opened. */
  current?: OpenLogbook & { onReplaced(): Promise<void> };
  /** Opens the logbook afresh, after its file was closed. */
  relaunch(): void;
}

/** The whole restore: read, check, show both sides, ask, and replace. */
export function useRestore({ current, relaunch }: RestoreTarget) {
  const { files, databases } = useServices();
  const wording = useWording();
  const { t } = wording;
  const { run } = useAction();

  const tileOf = (label: string, extent: Extent | undefined) => ({
    label,
    figure: extent ? t('export.count', { count: extent.count }) : t('restore.unreadable'),
    note: extent?.period && wording.period(extent.period),
  });

  async function confirm(contents: LogbookContents) {
    const now = await current?.logbook.extent(ALL_TIME).catch(() => undefined);
    return ask({
      glyph: ArchiveRestore,
      title: t('restore.title'),
      subject: (
        <Tiles
          tiles={[
            tileOf(t('restore.onPhone'), now),
            { ...tileOf(t('restore.inBackup'), extentOf(contents.records)), isHighlighted: true },
          ]}
        />
      ),
      message: t(now ? 'restore.message' : 'restore.damagedMessage'),
      answers: [{ value: true, label: t('restore.confirm') }],
    });
  }

  async function replace(contents: LogbookContents, onProgress: Progress) {
    if (current) {
      try {
        return await restore(current.database, files.privateFolder, contents, onProgress).then(
          current.onReplaced,
        );
      } catch (error) {
        if (!(await isDamaged(current.database))) throw error;
      }
    }
    await restoreOverDamaged(current?.database, databases, contents, onProgress).finally(relaunch);
  }

  const restoreFrom = (getFile: () => ReturnType<Files['pick']>) =>
    run(async () => {
      try {
        const file = await getFile();
        if (file === null) return;
        if (file === 'tooLarge') throw new InvalidBackupError(file);
        const contents = await withProgress(t('restore.checking'), (onProgress) =>
          inspectBackup(databases, file.bytes, onProgress),
        );
        if (!(await confirm(contents))) return;
        await withProgress(t('restore.restoring'), (onProgress) => replace(contents, onProgress));
        showToast(t('restore.done', { count: contents.records.length }));
      } catch (error) {
        if (!(error instanceof InvalidBackupError)) throw error;
        await ask({
          glyph: FileX,
          title: t('restore.invalid'),
          message: t(`restore.faults.${error.fault}`),
          answers: [],
        });
      }
    }, t('restore.failed'));

  return {
    restorePicked: () => restoreFrom(() => files.pick(MAX_BACKUP_BYTES)),
    restoreSafetyCopy: (name: string) =>
      restoreFrom(async () => ({ name, bytes: await files.privateFolder.read(name) })),
  };
}
