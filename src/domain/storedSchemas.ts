// What storage accepts. Entry's own rules (emoji, future dates, half units) are not among these.
import * as z from 'zod/mini';
import { isClockTime, isDay } from './days';
import { fitsMeasure, MEASURES } from './measures';
import { DOSE_MODES, DOSE_TYPES, NAME_LIMIT } from './medications';
import { MEMO_LIMIT } from './memo';
import { READING_TYPES, SLOTS_OF, type ReadingDraft } from './records';
import { GLUCOSE_SLOTS } from './slots';
import { countCharacters } from './text';

const day = z.string().check(z.refine(isDay));
const textUpTo = (limit: number) =>
  z.string().check(z.refine((text) => text !== '' && !text.includes('\0') && countCharacters(text) <= limit));
const saved = { id: z.int(), createdAt: z.string(), updatedAt: z.string() };

function isStorable({ type, slot, value, checked, medicationId }: ReadingDraft): boolean {
  if (!SLOTS_OF[type].includes(slot) || checked !== (value === null)) return false;
  if (type === 'medication')
    return medicationId !== null && (value === null || fitsMeasure(value, MEASURES.medication));
  if (value === null) return false;
  if (type === 'insulin') return fitsMeasure(value, MEASURES.halfUnits);
  if (medicationId !== null) return false;
  return type === 'glucose'
    ? fitsMeasure(value, MEASURES['mg/dL'])
    : value >= MEASURES.kg.min && value <= MEASURES.kg.max;
}

export const recordSchema = z.discriminatedUnion('type', [
  z
    .object({
      ...saved,
      type: z.enum(READING_TYPES),
      date: day,
      slot: z.enum(Object.values(SLOTS_OF).flat()),
      value: z.nullable(z.number()),
      checked: z.boolean(),
      medicationId: z.nullable(z.int()),
    })
    .check(z.refine(isStorable)),
  z.object({
    ...saved,
    type: z.literal('extra_glucose'),
    date: day,
    time: z.string().check(z.refine(isClockTime)),
    slot: z.enum([...GLUCOSE_SLOTS, 'none']),
    value: z.number().check(z.refine((mgdl) => fitsMeasure(mgdl, MEASURES['mg/dL']))),
  }),
  z.object({ type: z.literal('memo'), date: day, text: textUpTo(MEMO_LIMIT), updatedAt: z.string() }),
]);

export const medicationSchema = z.object({
  id: z.int().check(z.positive()),
  name: textUpTo(NAME_LIMIT),
  kind: z.enum(DOSE_TYPES),
  active: z.boolean(),
  lastMode: z.enum(DOSE_MODES),
});
