import { useState } from 'react';
import { useToday } from '../../../context/clock';
import { useRead } from '../../../context/storage';
import { ALL_TIME, monthOf, periodEnding, type Day, type Period } from '../../../domain/days';

const PERIODS = {
  days30: (today: Day) => periodEnding(today, 30),
  days90: (today: Day) => periodEnding(today, 90),
  thisMonth: (today: Day) => ({ ...monthOf(today), to: today }),
  lastMonth: (today: Day) => monthOf(today, -1),
  everything: () => ALL_TIME,
};

export type Preset = keyof typeof PERIODS;
export const PRESETS = Object.keys(PERIODS) as Preset[];

/** The period to export, from a preset or two dates, with a live count of its records. */
export function useExportPeriod() {
  const today = useToday();
  const [chosen, choose] = useState<Preset | Period>('days30');
  const asked = typeof chosen === 'string' ? PERIODS[chosen](today) : chosen;
  const extent = useRead(['extent', asked], (logbook) => logbook.extent(asked), { keepLast: true });
  const period = chosen === 'everything' ? (extent.data?.period ?? PERIODS.days30(today)) : asked;

  return {
    period,
    extent,
    hasRecords: !extent.isPlaceholderData && (extent.data?.count ?? 0) > 0,
    preset: typeof chosen === 'string' ? chosen : undefined,
    choose,
    // One end pushes the other along, so the period is never backwards.
    setFrom: (from: Day) => choose({ from, to: from > period.to ? from : period.to }),
    setTo: (to: Day) => choose({ from: to < period.from ? to : period.from, to }),
  };
}

export type PeriodChoice = ReturnType<typeof useExportPeriod>;
