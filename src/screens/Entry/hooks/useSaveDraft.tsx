import Replace from 'lucide-react-native/icons/arrow-right-left';
import { ask } from '../../../components/flows/ask';
import { useProfile } from '../../../context/profile';
import { useStorage } from '../../../context/storage';
import { showToast } from '../../../context/toasts';
import { useWording } from '../../../context/wording';
import type { Reading, ReadingDraft } from '../../../domain/records';
import { describeRecord, spaced } from '../../../i18n/describe';
import { OldAndNew } from '../components/OldAndNew';

/** Writes a draft, asking first if its place is taken. Resolves with whether it was saved. */
export function useSaveDraft(editing: Reading | undefined): (draft: ReadingDraft) => Promise<boolean> {
  const { change } = useStorage();
  const profile = useProfile();
  const wording = useWording();
  const { t } = wording;

  return async (draft) => {
    const write = (replace: boolean) =>
      change((logbook) => logbook.saveReading(draft, { editingId: editing?.id, replace }));
    const outcome = await write(false);
    if (outcome.status === 'occupied') {
      const answer = await ask({
        glyph: Replace,
        title: t('entry.replaceTitle'),
        subject: <OldAndNew existing={outcome.existing} incoming={draft} />,
        answers: [{ value: 'replace', label: t('entry.replace') }],
      });
      if (answer === undefined) return false;
      await write(true);
    }
    const { title, when, amount } = describeRecord(draft, profile, wording);
    showToast(t('entry.saved', { record: wording.list([spaced(title, amount.text), when]) }));
    return true;
  };
}
