import { useToday } from '../../../context/clock';
import { useSettings } from '../../../context/profile';
import { useRead } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import type { ReadingKey } from '../../../domain/records';
import { describeAmount } from '../../../i18n/describe';

/** What the same slot held the last time, with its day: "Yesterday: 114". */
export function usePreviousValue(place: ReadingKey | undefined): string | undefined {
  const wording = useWording();
  const settings = useSettings();
  const today = useToday();
  const { data: previous } = useRead(['previous', place], async (logbook) =>
    place ? logbook.previous(place) : null,
  );
  if (!previous) return undefined;
  return wording.t('common.labelled', {
    label: wording.nearDay(previous.date, today) ?? wording.day(previous.date, 'short'),
    value: describeAmount(previous.type, previous.value, settings, wording).figure,
  });
}
