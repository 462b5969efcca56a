import * as z from 'zod/mini';
import { READING_TYPES } from '../../domain/records';

/** The route's parameters. They can arrive in a link, so whatever is malformed is left out. */
export const entryParams = z.object({
  type: z.catch(z.enum(READING_TYPES), 'glucose'),
  id: z.catch(z.optional(z.coerce.number()), undefined),
});

export type EntryParams = z.infer<typeof entryParams>;
