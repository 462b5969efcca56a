import { includesDay, periodEnding, shiftDay } from '../../src/domain/days';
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
    const old = replaced.find(Boolean);
    const [id, createdAt] = [old?.type === draft.type ? old.id : nextId(records), old?.createdAt ?? now];
    const record = recordSchema.parse({ ...draft, id, createdAt, updatedAt: now });
    records = [...records.filter((other) => !replaced.includes(other)), record];
  }

  function edited(ref) {
    demand(!ref || find(ref));
    return ref && find(ref);
  }

  function saveReading(draft, { editing, replace } = {}) {
    const existing = occupant(draft);
    if (existing && existing !== (editing && find(editing)) && !replace)
      return { status: 'occupied', existing };
    demand(
      draft.medicationId === null ||
        medications.some(({ id, kind }) => id === draft.medicationId && kind === draft.type),
    );
    put(draft, edited(editing), existing);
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
    async addReadings(drafts) {
      const before = [records, medications];
      try {
        for (const draft of drafts) demand((saveReading(draft).existing ?? draft).value === draft.value);
      } catch (error) {
        [records, medications] = before;
        throw error;
      }
    },
    saveExtraCheck: async (draft, editing) => put(draft, edited(editing)),
    saveMemo: async (date, text) => put({ type: 'memo', date, text }, find({ type: 'memo', date })),
    async remove(ref) {
      records = records.filter((record) => identityOf(record) !== identityOf(ref));
    },
    find: async (ref) => find(ref),
    previous: async (place) =>
      within(periodEnding(shiftDay(place.date, -1), 364), [place.type])
        .sort(compareRecords)
        .findLast((record) => placeOf({ ...record, date: place.date }) === placeOf(place)) ?? null,
    latestDoses: async (ids, limit) =>
      records
        .filter((record) => ids.includes(record.medicationId))
        .sort(compareRecords)
        .reverse()
        .slice(0, limit),
    readPeriod: async (period, types = DATA_TYPES) =>
      within(period, types).sort((a, b) => compareRecords(a, b) || a.id - b.id),
    extent: async (period) => extentOf(within(period, DATA_TYPES)),
    async recordedDays({ period, types, order, limit }) {
      const days = [...new Set(within(period, types).map((record) => record.date))].sort();
      return (order === 'newest' ? days.reverse() : days).slice(0, limit);
    },
  };
}
