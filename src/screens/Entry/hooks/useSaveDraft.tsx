import Replace from 'lucide-react-native/icons/arrow-right-left';
import { ask } from '../../../components/flows/ask';
import { usePickers } from '../../../components/flows/usePickers';
import { useSavedNotice } from '../../../components/flows/useSavedNotice';
import { useStorage } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import { dayOf, timeOf, type ClockTime } from '../../../domain/days';
import {
  asRetest,
  clockTimeOf,
  type Measurement,
  type MeasurementDraft,
  type Reading,
  type ReadingDraft,
} from '../../../domain/records';
import { dayOfSlot, startOf } from '../../../domain/slots';
import { OldAndNew } from '../components/OldAndNew';

/** Writes a draft, asking first if its place is taken. Resolves with whether it was saved. */
export function useSaveDraft(
  editing: Measurement | undefined,
): (draft: MeasurementDraft) => Promise<boolean> {
  const { change } = useStorage();
  const { pickTime } = usePickers();
  const announce = useSavedNotice();
  const { t } = useWording();

  /** The clock tells the time of a reading that is logged as it is taken. For any other, the user is asked. */
  async function timeTaken({ date, slot }: ReadingDraft, now: Date): Promise<ClockTime | undefined> {
    const isNow = date >= dayOfSlot(slot, dayOf(now), timeOf(now));
    const known = editing ? clockTimeOf(editing) : isNow && timeOf(now);
    return known || pickTime(t('entry.timeTaken'), startOf(slot));
  }

  async function settle(draft: ReadingDraft, existing: Reading): Promise<boolean> {
    const mgdl = draft.type === 'glucose' ? draft.value : null;
    const answer = await ask({
      glyph: Replace,
      title: t('entry.replaceTitle'),
      subject: <OldAndNew existing={existing} incoming={draft} />,
      message: mgdl === null ? undefined : t('entry.keepBothHint'),
      answers: [
        ...(mgdl === null ? [] : [{ value: 'both', label: t('entry.keepBoth') }]),
        { value: 'replace', label: t('entry.replace') },
      ],
    });
    if (answer === 'replace') return save(draft, true);
    if (answer === undefined || mgdl === null) return false;
    const now = new Date();
    const time = await timeTaken(draft, now);
    return time !== undefined && save(asRetest(draft, mgdl, time, dayOf(now)));
  }

  async function save(draft: MeasurementDraft, replace = false): Promise<boolean> {
    if (draft.type === 'extra_glucose') await change((logbook) => logbook.saveExtraCheck(draft, editing));
    else {
      const outcome = await change((logbook) => logbook.saveReading(draft, { editing, replace }));
      if (outcome.status === 'occupied') return settle(draft, outcome.existing);
    }
    announce([draft]);
    return true;
  }

  return save;
}
