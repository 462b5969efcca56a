import { outcomeOf } from '../../src/domain/import/plan';
import { previewImport } from '../../src/domain/import/preview';
import { readTable } from '../../src/domain/import/table';
import { nameOf } from '../../src/domain/medications';
import { newInsulinNames } from '../../src/i18n/describe';
import { targetOf } from '../../src/services/importing';
import { createMemoryLogbook } from '../fakes/memoryLogbook';
import { english } from './records';

/** A record on one line, without its year: "03-14 bedtime Long 18". */
export const briefly = (record, medications) =>
  [
    record.date.replace('2026-', ''),
    record.time ?? record.slot,
    nameOf(medications, record.medicationId),
    record.text ?? record.value ?? '✓',
  ]
    .filter((part) => part !== undefined)
    .join(' ');

export async function preview(
  file,
  { name = 'log.csv', logbook = createMemoryLogbook(), decisions = {}, ...answers } = {},
) {
  const table = await readTable(name, typeof file === 'string' ? new TextEncoder().encode(file) : file);
  if (typeof table === 'string') return { fault: table };
  const shown = await previewImport(table, answers, await targetOf(logbook, newInsulinNames(english)));
  const outcome = shown.plan && outcomeOf(shown.plan, { usesFile: false, halfUnits: true, ...decisions });
  return {
    ...shown,
    table,
    outcome,
    added: outcome?.added.map(({ draft }) => briefly(draft, outcome.medications)),
    remarks: outcome?.remarks.map(({ line, reason }) => `${line} ${reason}`),
  };
}
