// The trends in words. The screen and the printed summary both show these, so they cannot disagree.
import { groupBy } from '../domain/collections';
import { lengthOf } from '../domain/days';
import { measureOf, roundTo, toShown, type MeasuredType } from '../domain/measures';
import type { Profile } from '../domain/settings';
import type { Figure } from '../domain/stats/arithmetic';
import { BANDS, type Band } from '../domain/stats/glucose';
import { listedBelow, type LowReading } from '../domain/stats/lows';
import type { Trends } from '../domain/stats/trends';
import {
  describeAmount,
  describeDose,
  describeFigure,
  describeRecord,
  dotted,
  slotName,
  spaced,
  titleOf,
} from './describe';
import type { Wording } from './wording';

const NO_FIGURE = '–';
const SUMMARY_KEYS = ['readings', 'days', 'mean', 'median', 'lowest', 'highest', 'sd', 'cv'] as const;

export interface Finding {
  label: string;
  figure: string;
  /** What it rests on, or what it still needs. */
  note?: string;
}

const shown = (figure: Figure, format: (value: number) => string) =>
  typeof figure === 'number' ? format(figure) : NO_FIGURE;

const needed = (figure: Figure | undefined, what: 'readings' | 'pairs' | 'weights', { t }: Wording) =>
  typeof figure === 'object' ? t(`trends.needs.${what}`, { count: figure.needs }) : undefined;

function signed(type: MeasuredType, change: number, { settings }: Profile, wording: Wording): string {
  const sign = ['−', '±', '+'][Math.sign(toShown(change, measureOf(type, settings))) + 1];
  return sign + describeAmount(type, Math.abs(change), settings, wording).text;
}

function describeTreatment({ treatment, period }: Trends, profile: Profile, wording: Wording): Finding[] {
  const { t, number } = wording;
  const { settings, medications } = profile;
  const daysOf = (days: number) => t('trends.daysOf', { days: number(days), count: lengthOf(period) });
  const weightOf = (kg: number) => describeAmount('weight', kg, settings, wording).text;
  const { weight } = treatment;
  return [
    ...treatment.insulins.map((insulin) => ({
      label: titleOf(insulin, medications, wording),
      figure: t('trends.perDay', {
        amount: describeAmount('insulin', insulin.perDay, settings, wording).text,
      }),
      note: dotted(
        insulin.range.from < insulin.range.to &&
          t('trends.meanOf', { from: number(insulin.range.from), to: number(insulin.range.to) }),
        daysOf(insulin.days),
      ),
    })),
    ...treatment.medications.map((drug) => ({
      label: titleOf(drug, medications, wording),
      figure: daysOf(drug.days),
    })),
    ...(weight ? [weight] : []).map(({ first, last, count, change }) => ({
      label: t('trends.weightChange'),
      figure: shown(change, (kg) => signed('weight', kg, profile, wording)),
      note:
        count > 1
          ? dotted(
              t('trends.fromTo', { from: weightOf(first), to: weightOf(last) }),
              t('trends.n', { n: number(count) }),
            )
          : dotted(weightOf(last), needed(change, 'weights', wording)),
    })),
  ];
}

export function describeTrends(trends: Trends, profile: Profile, wording: Wording) {
  const { t, number } = wording;
  const { settings } = profile;
  const glucose = (mgdl: number) => describeFigure('glucose', mgdl, settings, wording);
  const span = (range?: { from: number; to: number }) => {
    if (!range) return NO_FIGURE;
    return range.from === range.to
      ? glucose(range.to)
      : t('common.range', { from: glucose(range.from), to: glucose(range.to) });
  };
  const bandName = (band: Band) => {
    if (band.from === 0) return t('trends.below', { limit: glucose(band.to + 1) });
    return band.to === Infinity ? t('trends.above', { limit: glucose(band.from - 1) }) : span(band);
  };
  const formats: Partial<Record<(typeof SUMMARY_KEYS)[number], (value: number) => string>> = {
    readings: number,
    days: (days) => `${days}/${lengthOf(trends.period)}`,
    cv: (percent) => `${roundTo(percent, 0)}%`,
  };
  const withUnit = (mgdl: number) => spaced(glucose(mgdl), settings.glucoseUnit);

  return {
    summary: SUMMARY_KEYS.map((key) => ({
      label: t(`trends.figures.${key}`),
      figure: shown(trends.summary[key], formats[key] ?? glucose),
      unit: key in formats || typeof trends.summary[key] !== 'number' ? undefined : settings.glucoseUnit,
      before: shown(trends.summaryBefore[key], formats[key] ?? glucose),
      note: needed(trends.summary[key], 'readings', wording),
    })),
    scope: spaced(
      t('trends.scope'),
      trends.summary.extraChecks > 0 ? t('trends.extraChecks', { count: trends.summary.extraChecks }) : '',
    ),
    bands: trends.bands.map(({ band, count, percent }) => ({
      name: band.name,
      count,
      label: bandName(band),
      figure: shown(percent, (value) => `${value}%`),
      note: t('trends.readings', { count }),
    })),
    bandsNeed: needed(trends.bands[0]?.percent, 'readings', wording),
    dayProfile: trends.dayProfile.map(({ slot, count, median, range }) => ({
      label: t(`slots.${slot}`),
      figure: shown(median, glucose),
      range: span(range),
      count: t('trends.n', { n: number(count) }),
      note: needed(median, 'readings', wording),
    })),
    mealRises: trends.mealRises.map(({ meal, pairs, rise }): Finding => ({
      label: t(`slots.${meal}`),
      figure: shown(rise, (mgdl) => signed('glucose', mgdl, profile, wording)),
      note: needed(rise, 'pairs', wording) ?? t('trends.pairs', { count: pairs }),
    })),
    lowCount:
      trends.lows.length === 0
        ? t('trends.noLows')
        : t('trends.lowCount', {
            count: trends.lows.length,
            limit: withUnit(listedBelow(settings)),
            veryLow: number(trends.lows.filter((low) => low.isVeryLow).length),
            veryLowLimit: withUnit(BANDS[1].from),
          }),
    veryLow: bandName(BANDS[0]),
    treatment: describeTreatment(trends, profile, wording),
  };
}

export type TrendWords = ReturnType<typeof describeTrends>;

export function describeLow({ reading, doses }: LowReading, profile: Profile, wording: Wording) {
  const { when, amount } = describeRecord(reading, profile, wording);
  return {
    amount,
    when: dotted(wording.day(reading.date, 'shortWithYear'), when),
    doses: [...groupBy(doses, ({ slot }) => slot)].map(([slot, inSlot]) => {
      const names = inSlot.map((dose) => describeDose(dose, profile, wording));
      return wording.t('common.labelled', { label: slotName(slot, wording), value: wording.list(names) });
    }),
  };
}
