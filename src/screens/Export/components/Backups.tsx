import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { goHome } from '../../../components/flows/navigation';
import { useRestore } from '../../../components/flows/useRestore';

import { ActionRow } from '../../../components/ui/IconRow';
import { Section, SectionNote } from '../../../components/ui/Section';
import { useBackupStatus } from '../../../context/backupStatus';
import { useServices } from '../../../context/services';
import { useRead, useStorage } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import { dayOf, timeOf } from '../../../domain/days';
import { listSafetyCopies } from '../../../services/backup/safetyCopies';
import { useBackUp } from '../hooks/useBackUp';

/** Backup, restore, and the safety copies to go back to. None of them depends on the period. */
export function Backups() {
  const { t, day, time, list } = useWording();
  const { files } = useServices();
  const { database, logbook, refresh, relaunch } = useStorage();
  const status = useBackupStatus();
  const copies = useRead(['safetyCopies'], () => listSafetyCopies(files.privateFolder)).data ?? [];
  const { backUp, backUpElsewhere } = useBackUp();
  const { restorePicked, restoreSafetyCopy } = useRestore({
    current: { database, logbook, onReplaced: () => refresh().then(goHome) },
    relaunch,
  });

  const when = (instant: Date) => list([day(dayOf(instant), 'shortWithYear'), time(timeOf(instant))]);
  const last =
    status && (status.lastBackup ? t('backup.last', { when: when(status.lastBackup) }) : t('backup.never'));

  return (
    <>
      <Section glyph={ShieldCheck} title={t('backup.title')}>
        <ActionRow glyph={Archive} label={t('backup.start')} hint={last} onPress={backUp} />
        {backUpElsewhere && status?.lastBackup && (
          <ActionRow glyph={FolderOpen} label={t('backup.elsewhere')} onPress={backUpElsewhere} />
        )}
        <ActionRow
          glyph={ArchiveRestore}
          label={t('restore.start')}
          hint={t('restore.hint')}
          onPress={restorePicked}
        />
      </Section>
      {copies.length > 0 && (
        <Section glyph={Undo} title={t('restore.copies')}>
          <SectionNote text={t('restore.copiesHint')} />
          {copies.map(({ name, modifiedAt }) => (
            <ActionRow
              key={name}
              glyph={Undo}
              label={t('restore.goBack', { when: when(modifiedAt) })}
              hint={name}
              onPress={() => restoreSafetyCopy(name)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
