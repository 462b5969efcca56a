import { reveal } from '../../context/browsing';
import { useProfile } from '../../context/profile';
import { showToast } from '../../context/toasts';
import { useWording } from '../../context/wording';
import type { RecordDraft } from '../../domain/records';
import { describeRecord, spaced } from '../../i18n/describe';

/** Reads back what was saved for one moment of a day, so that a slip is noticed at once. */
export function useSavedNotice(): (drafts: readonly RecordDraft[]) => void {
  const wording = useWording();
  return (drafts) => {
    const words = drafts.map((draft) => describeRecord(draft, useProfile.getState(), wording));
    const record = wording.list([
      ...words.map(({ title, amount }) => spaced(title, amount.text)),
      words[0]?.when,
    ]);
    for (const { date } of drafts) reveal(date);
    showToast(wording.t('entry.saved', { record }));
  };
}
