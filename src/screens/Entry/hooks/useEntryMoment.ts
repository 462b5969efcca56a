import { useState } from 'react';
import { dayOf, shiftDay, timeOf, type ClockTime } from '../../../domain/days';
import { clockTimeOf, SLOTS_OF, type Measurement, type ReadingType } from '../../../domain/records';
import { dayOfSlot, doseSlotAt, followedSlot, glucoseSlotAt, type Slot } from '../../../domain/slots';
import type { EntryParams } from '../entryParams';

function slotAt(type: ReadingType, time: ClockTime): Slot {
  if (type === 'weight') return 'none';
  return type === 'glucose' ? glucoseSlotAt(time) : doseSlotAt(time);
}

/**
 * The date and slot. Glucose with no slot is an extra check, which has a time. The clock is read once,
 * so a form left open past midnight keeps its day.
 */
export function useEntryMoment(type: ReadingType, params: EntryParams, editing: Measurement | undefined) {
  const [opened] = useState(() => new Date());
  const given = editing ?? params;
  const firstTime = (editing && clockTimeOf(editing)) ?? timeOf(opened);
  const [chosenDate, setDate] = useState(given.date);
  const [time, setTime] = useState(firstTime);
  const [slot, setSlot] = useState<Slot>(
    given.type === 'extra_glucose'
      ? 'none'
      : (SLOTS_OF[type].find((one) => one === given.slot) ?? slotAt(type, firstTime)),
  );
  const date = chosenDate ?? dayOfSlot(slot, dayOf(opened), timeOf(opened));

  // Correcting a retest's time by a few minutes must not change its thresholds.
  const isStillRetest = given.type === 'extra_glucose' && glucoseSlotAt(time) === glucoseSlotAt(firstTime);
  const isExtraCheck = type === 'glucose' && slot === 'none';
  const slots = SLOTS_OF[type];
  const nextIndex = (slots.indexOf(slot) + 1) % slots.length;
  const nextDate = nextIndex === 0 ? shiftDay(date, 1) : date;

  return {
    date,
    setDate,
    slot,
    setSlot,
    setTime,
    extraCheck: isExtraCheck
      ? { time, slot: followedSlot(time, isStillRetest ? given.slot : undefined) }
      : undefined,
    hasNext: !editing && !isExtraCheck && nextDate <= dayOf(opened),
    advance() {
      setDate(nextDate);
      setSlot(slots[nextIndex] ?? slot);
    },
  };
}
