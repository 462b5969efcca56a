// Plays random use against real SQLite and a simple model, and compares all of both after every step.
import { createRandom } from '../../dev/sample/random';
import { toCsv } from '../../src/domain/csv';
import { SLOTS_OF } from '../../src/domain/records';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { backUp } from '../../src/services/backup/backUp';
import { inspectBackup } from '../../src/services/backup/inspect';
import { restore } from '../../src/services/backup/restore';
import { commitImport } from '../../src/services/importing';
import { openLogbook } from '../../src/services/logbook/open';
import { memoryFolder } from '../fakes/memoryDevice';
import { contentsOf } from '../support/contents';
import { preview } from '../support/importing';
import { extra, memo } from '../support/records';
import { createSaboteur } from '../support/saboteur';
import {
  hasRoom,
  imported,
  lineOf,
  occupantOf,
  renamed,
  summaryOf,
  withName,
  withoutRecord,
  withRecord,
} from '../support/simpleModel';
import { connect } from '../support/sqlite';

const STEPS = Number(process.env.STEPS ?? 1500);
const random = createRandom(Number(process.env.SEED ?? 7));
const anyOf = (options) => options[random.below(options.length)];
const NAMES = {
  insulin: ['Rapid', 'Long', '=Mix'],
  medication: ['Metformin', 'ボグリボース', 'A, "B"', "O'Pill"],
};
const ALL_NAMES = Object.values(NAMES)
  .flat()
  .map((name) => ({ id: name, name }));

const saboteur = createSaboteur();
const folder = memoryFolder();
const databases = { openInMemory: connect };
let sql, opened, stored, safetyCopy;
let model = { settings: DEFAULT_SETTINGS, names: [], records: [] };
const backups = [];

function anyRecord(
  names,
  type = anyOf(['glucose', 'glucose', 'extra_glucose', 'insulin', 'medication', 'weight', 'memo']),
) {
  const date = anyOf(['2024-02-28', '2024-02-29', '2024-03-01']);
  if (type === 'memo') return memo(date, anyOf(['散歩', '-2 units', "'; DROP TABLE DayMemo", 'Lunch']));
  if (type === 'extra_glucose') return extra(date, `03:${10 + random.below(50)}`, 20 + random.below(581));
  const name = anyOf([
    ...names.filter(({ name }) => NAMES[type]?.includes(name)),
    ...(type === 'insulin' ? [{}] : []),
  ])?.name;
  if (type === 'medication' && !name) return anyRecord(names, 'weight');
  const value = {
    glucose: 20 + random.below(581),
    insulin: random.below(201) / 2,
    medication: anyOf([null, 0, 1.5]),
    weight: (200 + random.below(2801)) / 10,
  }[type];
  return { type, date, slot: anyOf(SLOTS_OF[type]), name, value, checked: value === null };
}

const twinOf = (record) => record && stored.records.find((other) => lineOf(other) === lineOf(record));
const storedName = (name) => stored.names.find((other) => other.name === name);

function write(record, options) {
  const editing = twinOf(options.editing);
  if (record.type === 'memo') return opened.logbook.saveMemo(record.date, record.text);
  if (record.type === 'extra_glucose') return opened.logbook.saveExtraCheck(record, editing);
  return opened.logbook.saveReading(
    { ...record, medicationId: storedName(record.name)?.id ?? null },
    { ...options, editing },
  );
}

/** A safety copy is known only once the change that made it has succeeded. */
async function afterSafetyCopy(change) {
  safetyCopy = undefined;
  await change(saboteur.wrap(folder));
  safetyCopy = { model, bytes: await folder.read('pre-restore.sqlite') };
}

async function restoreFrom(backup) {
  if (!backup) return undefined;
  const contents = await inspectBackup(databases, backup.bytes);
  await afterSafetyCopy((copies) => restore(opened.database, copies, contents));
  return backup.model;
}

/** Each acts on SQLite, then gives the model that should result, or undefined if it had nothing to act on. */
const ACTIONS = {
  async save() {
    const record = anyRecord(model.names);
    const options = { replace: record.type === 'memo' || random.chance(0.5) };
    await write(record, options);
    return withRecord(model, record, options);
  },
  async edit() {
    const editing = anyOf(model.records.filter(({ type }) => type !== 'memo'));
    if (!editing) return undefined;
    const record = anyRecord(
      model.names,
      editing.type.endsWith('glucose') ? anyOf(['glucose', 'extra_glucose']) : editing.type,
    );
    const options = { editing, replace: random.chance(0.5) };
    await write(record, options);
    return withRecord(model, record, options);
  },
  async remove() {
    const record = anyOf(model.records);
    return record && opened.logbook.remove(twinOf(record)).then(() => withoutRecord(model, record));
  },
  async switchUnits() {
    const changes = {
      glucoseUnit: anyOf(['mg/dL', 'mmol/L']),
      weightUnit: anyOf(['kg', 'lb']),
      halfUnitPen: random.chance(0.5),
    };
    await opened.logbook.updateSettings(changes);
    return { ...model, settings: { ...model.settings, ...changes } };
  },
  async addOrRetireName() {
    const kind = anyOf(Object.keys(NAMES));
    const name = anyOf(NAMES[kind]);
    const isActive = Boolean(storedName(name)?.active);
    if (!isActive && !hasRoom(model, kind)) return undefined;
    await (isActive
      ? opened.logbook.retireMedication(storedName(name).id)
      : opened.logbook.addMedication(kind, name));
    return withName(model, kind, name, !isActive);
  },
  async rename() {
    const from = anyOf(stored.names);
    const to = from && anyOf([...NAMES[from.kind], `${from.kind} 2`].filter((name) => !storedName(name)));
    return to && opened.logbook.renameMedication(from, to).then(() => renamed(model, from.name, to));
  },
  async importFile() {
    const file = { records: [] };
    for (let count = 0; count < 4; count++) {
      const record = anyRecord(ALL_NAMES);
      const clashes = model.records.filter((other) => occupantOf({ records: [other] }, record));
      if (!occupantOf(file, record) && clashes.length < 2)
        file.records.push({ ...record, medicationId: record.name ?? null });
    }
    const usesFile = random.chance(0.5);
    const csv = toCsv(file.records, { settings: DEFAULT_SETTINGS, medications: ALL_NAMES });
    const { outcome } = await preview(csv, {
      name: 'mgdL-kg.csv',
      logbook: opened.logbook,
      insulins: { insulin: '' },
      decisions: { usesFile },
    });
    await afterSafetyCopy((copies) => commitImport(opened.database, copies, outcome));
    return imported(model, file.records, usesFile);
  },
  async backUp() {
    const files = { privateFolder: folder, openBackupFolder: async () => saboteur.wrap(memoryFolder()) };
    // The first is kept for good, so that the logbook keeps returning to having few names.
    const { bytes } = await backUp(opened.database, { files, databases });
    backups[Math.min(backups.length, 1 + random.below(3))] = { model, bytes };
    return model;
  },
  restore: () => restoreFrom(anyOf(backups)),
  goBack: () => restoreFrom(safetyCopy),
  async reopen() {
    saboteur.standDown();
    const bytes = await sql?.serializeAsync();
    await sql?.closeAsync();
    sql = await connect(bytes);
    opened = await openLogbook(saboteur.wrap(sql));
    return model;
  },
};

it(
  `holds what a simple model holds through ${STEPS} random steps`,
  async () => {
    const played = new Set();
    const failed = new Set();
    for (let step = 0; step < STEPS; step++) {
      const action =
        ['reopen', 'backUp'][step] ?? (random.chance(0.4) ? 'save' : anyOf(Object.keys(ACTIONS)));
      if (step > 1 && random.chance(0.25)) saboteur.failCall(1 + random.below(anyOf([3, 8, 24])));
      try {
        const next = await ACTIONS[action]();
        if (next) played.add(action);
        model = next ?? model;
      } catch (error) {
        if (error.message !== 'Injected failure') throw error;
        failed.add(action);
      }
      saboteur.standDown();

      const { settings, medications, records } = await contentsOf(opened.logbook);
      stored = {
        settings,
        names: medications,
        records: records.map((record) => ({
          ...record,
          name: medications.find(({ id }) => id === record.medicationId)?.name,
        })),
      };
      expect(`${step} ${action}\n${summaryOf(stored)}`).toBe(`${step} ${action}\n${summaryOf(model)}`);
    }
    expect(played).toEqual(new Set(Object.keys(ACTIONS)));
    expect(failed.size).toBe(played.size - 1);
  },
  STEPS * 100,
);
