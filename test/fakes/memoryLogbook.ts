import { includesDay } from '../../src/domain/days';
import { additionProblem, findByName, renameProblem } from '../../src/domain/medications';
import {
  compareRecords,
  DATA_TYPES,
  dataTypeOf,
  extentOf,
  identityOf,
  isReading,
  placeOf,
} from '../../src/domain/records';
import { DEFAULT_SETTINGS, settingsSchema } from '../../src/domain/settings';
import { recordSchema } from '../../src/domain/storedSchemas';
import type { Logbook } from '../../src/services/logbook/logbook';

function demand(condition) {
  if (!condition) throw new Error('Refused');
}

/** The logbook as plain arrays. It passes the same contract as SQLite. */
export function createMemoryLogbook({
  settings = DEFAULT_SETTINGS,
  medications = [],
  records = [],
} = {}): Logbook {
  const find = (ref) => records.find((record) => identityOf(record) === identityOf(ref)) ?? null;
  const nextId = (items) => Math.max(0, ...items.map((item) => item.id ?? 0)) + 1;
  const within = (period, types) =>
    records.filter((record) => includesDay(period, record.date) && types.includes(dataTypeOf(record)));
  const occupant = (key) => records.find((record) => isReading(record) && placeOf(record) === placeOf(key));

  function updateMedication(id, changes) {
    medications = medications.map((medication) =>
      medication.id === id ? { ...medication, ...changes } : medication,
    );
  }

  function put(draft, ...replaced) {
    const now = new Date().toISOString();
    const { id = nextId(records), createdAt = now } = replaced.find(Boolean) ?? {};
    const record = recordSchema.parse({ ...draft, id, createdAt, updatedAt: now });
    records = [...records.filter((other) => !replaced.includes(other)), record];
  }

  function edited(type, id) {
    if (id === undefined) return undefined;
    demand(find({ type, id }));
    return find({ type, id });
  }

  function saveReading(draft, { editingId, replace } = {}) {
    const existing = occupant(draft);
    if (existing && existing.id !== editingId && !replace) return { status: 'occupied', existing };
    demand(
      draft.medicationId === null ||
        medications.some(({ id, kind }) => id === draft.medicationId && kind === draft.type),
    );
    put(draft, edited(draft.type, editingId), existing);
    updateMedication(draft.medicationId, { lastMode: draft.checked ? 'check' : 'number' });
    return { status: 'saved' };
  }

  return {
    readProfile: async () => ({ settings, medications }),
    async updateSettings(changes) {
      settings = settingsSchema.parse({ ...settings, ...changes });
    },
    async addMedication(kind, name, adoptUnnamed) {
      demand(!additionProblem(medications, kind, name));
      if (!findByName(medications, kind, name))
        medications = [...medications, { id: nextId(medications), kind, name, lastMode: 'check' }];
      const { id } = findByName(medications, kind, name);
      updateMedication(id, { active: true });
      const adopts = (record) =>
        adoptUnnamed &&
        record.type === kind &&
        record.medicationId === null &&
        !occupant({ ...record, medicationId: id });
      records = records.map((record) => (adopts(record) ? { ...record, medicationId: id } : record));
      return id;
    },
    async renameMedication(medication, name) {
      demand(!renameProblem(medications, medication, name));
      updateMedication(medication.id, { name });
    },
    retireMedication: async (id) => updateMedication(id, { active: false }),
    countDoses: async (type, id) =>
      records.filter((record) => record.type === type && record.medicationId === id).length,
    saveReading: async (draft, options) => saveReading(draft, options),
    saveExtraCheck: async (draft, editingId) => put(draft, edited(draft.type, editingId)),
    saveMemo: async (date, text) => put({ type: 'memo', date, text }, find({ type: 'memo', date })),
    async remove(ref) {
      records = records.filter((record) => identityOf(record) !== identityOf(ref));
    },
    find: async (ref) => find(ref),
    readPeriod: async (period, types = DATA_TYPES) =>
      within(period, types).sort((a, b) => compareRecords(a, b) || a.id - b.id),
    extent: async (period) => extentOf(within(period, DATA_TYPES)),
    async recordedDays({ period, types, order, limit }) {
      const days = [...new Set(within(period, types).map((record) => record.date))].sort();
      return (order === 'newest' ? days.reverse() : days).slice(0, limit);
    },
  };
}
