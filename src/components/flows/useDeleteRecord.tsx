import Trash from 'lucide-react-native/icons/trash';
import { dismissOverlays } from '../../context/overlays';
import { useStorage } from '../../context/storage';
import { showToast } from '../../context/toasts';
import { useWording } from '../../context/wording';
import type { ListedRecord } from '../../domain/records';
import { RecordSummary } from '../records/RecordSummary';
import { ask } from './ask';

/** Deletes a record after asking. Resolves with whether it was deleted. */
export function useDeleteRecord(): (record: ListedRecord) => Promise<boolean> {
  const { change } = useStorage();
  const { t } = useWording();
  return async (record) => {
    const isConfirmed = await ask({
      glyph: Trash,
      title: t(record.type === 'memo' ? 'remove.memoTitle' : 'remove.title'),
      subject: <RecordSummary record={record} />,
      message: t('remove.message'),
      answers: [{ value: true, label: t('common.delete') }],
    });
    if (!isConfirmed) return false;
    // A sheet that lists the record would go on showing it.
    dismissOverlays();
    await change((logbook) => logbook.remove(record));
    showToast(t('remove.done'), 'info');
    return true;
  };
}
