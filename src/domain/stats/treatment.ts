import { groupBy, sumOf } from '../collections';
import type { DoseType } from '../medications';
import { isDose, type LogRecord } from '../records';
import { figureFrom, highest, lowest, mean } from './arithmetic';

/** Each drug of a type, with its total on every day that it was logged. Different drugs are never summed. */
function dailyTotals(records: readonly LogRecord[], type: DoseType) {
  const doses = records.filter(isDose).filter((dose) => dose.type === type);
  return [...groupBy(doses, (dose) => dose.medicationId)]
    .sort(([a], [b]) => (a ?? 0) - (b ?? 0))
    .map(([medicationId, ofDrug]) => ({
      type,
      medicationId,
      totals: [...groupBy(ofDrug, ({ date }) => date).values()].map((day) =>
        sumOf(day, ({ value }) => value ?? 0),
      ),
    }));
}

export function treatmentOf(records: readonly LogRecord[]) {
  const weights = records.flatMap((record) => (record.type === 'weight' ? (record.value ?? []) : []));
  const [first, last] = [weights[0], weights.at(-1)];
  return {
    insulins: dailyTotals(records, 'insulin').map(({ totals, ...drug }) => ({
      ...drug,
      days: totals.length,
      perDay: mean(totals),
      range: { from: lowest(totals), to: highest(totals) },
    })),
    medications: dailyTotals(records, 'medication').map(({ totals, ...drug }) => ({
      ...drug,
      days: totals.length,
    })),
    weight:
      first && last
        ? { first, last, count: weights.length, change: figureFrom(weights, 2, () => last - first) }
        : undefined,
  };
}
