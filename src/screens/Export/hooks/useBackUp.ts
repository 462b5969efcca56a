import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ask } from '../../../components/flows/ask';
import { withProgress } from '../../../components/flows/withProgress';
import { useAction } from '../../../context/action';
import { useServices } from '../../../context/services';
import { useStorage } from '../../../context/storage';
import { showToast } from '../../../context/toasts';
import { useWording } from '../../../context/wording';
import { backUp } from '../../../services/backup/backUp';

/** Makes a backup, then offers to send it off the phone. */
export function useBackUp() {
  const services = useServices();
  const { database, refresh } = useStorage();
  const { t } = useWording();
  const { run } = useAction();
  const { share, chooseBackupFolder } = services.files;

  async function backUpAndOffer() {
    const file = await withProgress(t('backup.working'), (onProgress) =>
      backUp(database, services, onProgress),
    );
    if (!file) return;
    void refresh();
    const wantsToShare = await ask({
      glyph: ShieldCheck,
      title: t('backup.done'),
      message: t(chooseBackupFolder ? 'backup.inChosenFolder' : 'backup.inDocuments', { name: file.name }),
      cancelLabel: t('common.done'),
      answers: [{ value: true, label: t('export.share') }],
    });
    if (wantsToShare) await share(file).catch(() => showToast(t('backup.shareFailed'), 'error'));
  }

  return {
    backUp: () => run(backUpAndOffer, t('backup.failed')),
    backUpElsewhere:
      chooseBackupFolder &&
      (() => run(async () => (await chooseBackupFolder()) && backUpAndOffer(), t('backup.failed'))),
  };
}
