import * as z from 'zod/mini';
import { dayOf, isDay } from '../../domain/days';
import { READING_TYPES, SLOTS_OF } from '../../domain/records';

const orAbsent = <Schema extends z.ZodMiniType>(schema: Schema) => z.catch(z.optional(schema), undefined);

/** The route's parameters. They can arrive in a link, so whatever is malformed is left out. */
export const entryParams = z.object({
  type: z.catch(z.enum([...READING_TYPES, 'extra_glucose']), 'glucose'),
  id: orAbsent(z.coerce.number()),
  date: orAbsent(z.string().check(z.refine((text) => isDay(text) && text <= dayOf(new Date())))),
  /** For an extra check, the slot that it retests. */
  slot: orAbsent(z.enum(Object.values(SLOTS_OF).flat())),
});

export type EntryParams = z.infer<typeof entryParams>;
