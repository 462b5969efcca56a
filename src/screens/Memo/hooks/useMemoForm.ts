import { useDeleteRecord } from '../../../components/flows/useDeleteRecord';
import { useLeave } from '../../../components/flows/useLeave';
import { useAction } from '../../../context/action';
import { reveal } from '../../../context/browsing';
import { useStorage } from '../../../context/storage';
import { showToast } from '../../../context/toasts';
import { useWording } from '../../../context/wording';
import type { Day } from '../../../domain/days';
import type { DayMemo } from '../../../domain/records';
import { useMemoText } from './useMemoText';

export interface MemoFormProps {
  date: Day;
  saved: DayMemo | null;
  onDateChange(date: Day): void;
}

/** One date's memo: its text, and saving, deleting or leaving it. */
export function useMemoForm({ date, saved, onDateChange }: MemoFormProps) {
  const { t } = useWording();
  const { change } = useStorage();
  const { run } = useAction();
  const deleteRecord = useDeleteRecord();
  const field = useMemoText(saved?.text ?? '');
  const text = field.text.trim();
  const isChanged = text !== (saved?.text ?? '');
  const { leave, mayDiscard } = useLeave(isChanged);

  const save = () =>
    run(async () => {
      if (text !== '') {
        await change((logbook) => logbook.saveMemo(date, text));
        reveal(date);
        showToast(t('memo.saved'));
        leave();
      } else if (saved && (await deleteRecord(saved))) leave();
    });

  async function changeDate(next: Day) {
    if (next === date) return;
    if (await mayDiscard(t('memo.changeDateTitle'), t('memo.changeDateMessage'))) onDateChange(next);
  }

  return { field, canSave: text !== '' || saved !== null, save, cancel: leave, changeDate };
}
