import { ALL_TIME, dayOf } from '../../src/domain/days';
import { DATA_TYPES } from '../../src/domain/records';
import { insertMedications, insertRecords } from '../../src/services/database/bulk';
import type { SqlConnection } from '../../src/services/database/connection';
import { openLogbook } from '../../src/services/logbook/open';
import { SAMPLE_DAYS, sampleLogbook } from './logbook';

/** Fills an empty logbook with the named sample, up to this minute. Any other is left alone. */
export async function fillIfEmpty(sql: SqlConnection, size: string | null, seed: number): Promise<void> {
  const days = SAMPLE_DAYS[size ?? ''];
  if (days === undefined) return;
  const { database, logbook, profile } = await openLogbook(sql);
  const recorded = await logbook.recordedDays({
    period: ALL_TIME,
    types: DATA_TYPES,
    order: 'newest',
    limit: 1,
  });
  if (recorded.length > 0 || profile.medications.length > 0) return;

  const now = new Date();
  const { medications, records } = sampleLogbook(dayOf(now), days, seed);
  const past = records.filter((record) => record.date < dayOf(now) || new Date(record.updatedAt) <= now);
  await database.write(async () => {
    await insertMedications(sql, medications);
    await insertRecords(sql, past);
  });
}
