import { useState } from 'react';
import { dayOf, timeOf, type ClockTime } from '../../../domain/days';
import type { Reading, ReadingType } from '../../../domain/records';
import { dayOfSlot, doseSlotAt, glucoseSlotAt, isNight, type Slot } from '../../../domain/slots';

function slotAt(type: ReadingType, time: ClockTime): Slot {
  if (type === 'weight') return 'none';
  return type === 'glucose' && !isNight(time) ? glucoseSlotAt(time) : doseSlotAt(time);
}

/** The date and slot. The clock is read once, so a form left open past midnight keeps its day. */
export function useEntryMoment(type: ReadingType, editing: Reading | undefined) {
  const [opened] = useState(() => new Date());
  const [chosenDate, setDate] = useState(editing?.date);
  const [slot, setSlot] = useState(editing?.slot ?? slotAt(type, timeOf(opened)));
  const date = chosenDate ?? dayOfSlot(slot, dayOf(opened), timeOf(opened));
  return { date, setDate, slot, setSlot };
}
