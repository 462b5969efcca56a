// The two ends of an import that touch the logbook: what it holds beforehand, and the write.
import { dayOf, instantOf } from '../domain/days';
import type { Outcome } from '../domain/import/plan';
import type { Target } from '../domain/import/preview';
import { inSlices, stageOf, type Progress } from '../domain/slices';
import { writeAfterSafetyCopy } from './backup/safetyCopies';
import { deleteRecords, insertMedications, insertRecords, type NewRecord } from './database/bulk';
import type { Database } from './database/connection';
import { selectMedications } from './database/rows';
import type { PrivateFolder } from './files';
import type { Logbook } from './logbook/logbook';
import { writeSettings } from './logbook/profileSql';
import { readInSteps } from './logbook/queries';
import { timestamp } from './logbook/writeSql';

export async function targetOf(logbook: Logbook, newNames: Target['newNames']): Promise<Target> {
  return {
    newNames,
    today: dayOf(new Date()),
    medications: (await logbook.readProfile()).medications,
    hasUnnamedInsulin: (await logbook.countDoses('insulin', null)) > 0,
    recordsIn: (period, onProgress) => readInSteps(logbook, period, onProgress),
  };
}

/** Writes all of an import or none of it, after the same safety copy as a restore. */
export async function commitImport(
  database: Database,
  folder: PrivateFolder,
  outcome: Outcome,
  onProgress?: Progress,
): Promise<void> {
  const updatedAt = timestamp();
  const records: NewRecord[] = [];
  const usedIds = new Set<number | null>();
  await inSlices(
    outcome.added.concat(outcome.replacing),
    5000,
    ({ draft, time }) => {
      records.push({
        ...draft,
        updatedAt,
        createdAt: time ? instantOf(draft.date, time).toISOString() : updatedAt,
      });
      if ('medicationId' in draft) usedIds.add(draft.medicationId);
    },
    stageOf(onProgress, 0, 2),
  );

  await writeAfterSafetyCopy(database, folder, async (sql) => {
    for (const { id } of await selectMedications(sql)) usedIds.delete(id);
    await insertMedications(
      sql,
      outcome.medications.filter(({ id }) => usedIds.has(id)),
    );
    if (outcome.turnsOnHalves) await writeSettings(sql, { halfUnitPen: true });
    await deleteRecords(
      sql,
      outcome.replacing.map(({ mine }) => mine),
    );
    await insertRecords(sql, records, stageOf(onProgress, 1, 2));
  });
}
