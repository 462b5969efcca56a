import { ALL_TIME, daysOf, singleDay } from '../../src/domain/days';
import { DATA_TYPES } from '../../src/domain/records';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { latestGlucose, readHistoryPage, search } from '../../src/services/logbook/queries';
import { createMemoryLogbook } from '../fakes/memoryLogbook';
import { extra, glucose, insulin, memo, pill, weight } from '../support/records';
import { openSqlite } from '../support/sqlite';

const DAY = '2026-03-14';

describe.each([
  ['SQLite', async () => (await openSqlite()).logbook],
  ['the in-memory fake', async () => createMemoryLogbook()],
])('the logbook on %s', (_name, open) => {
  let logbook;
  const everything = () => logbook.readPeriod(ALL_TIME);
  const medications = async () => (await logbook.readProfile()).medications;
  beforeEach(async () => {
    logbook = await open();
  });

  it('starts empty, with the default settings', async () => {
    expect(await everything()).toEqual([]);
    expect(await latestGlucose(logbook)).toBeNull();
    expect(await logbook.readProfile()).toEqual({ settings: DEFAULT_SETTINGS, medications: [] });
  });

  it('adds a set of doses whole or not at all, and only once', async () => {
    const set = [insulin(DAY, 'lunch', 4), insulin(DAY, 'dinner', 6)];
    await expect(logbook.addReadings([...set, insulin(DAY, 'bedtime', 101)])).rejects.toBeDefined();
    expect(await everything()).toEqual([]);
    await logbook.addReadings(set);
    await logbook.addReadings(set);
    await expect(
      logbook.addReadings([insulin(DAY, 'bedtime', 9), insulin(DAY, 'lunch', 5)]),
    ).rejects.toBeDefined();
    expect(await everything()).toMatchObject(set);
  });

  it('moves a value between a slot and an extra check, keeping when it was made', async () => {
    await logbook.saveExtraCheck(extra(DAY, '03:00', 52));
    await logbook.saveReading(glucose(DAY, 'bedtime', 100));
    const [check] = await everything();
    const draft = glucose(DAY, 'bedtime', 52);
    expect(await logbook.saveReading(draft, { editing: check })).toMatchObject({ status: 'occupied' });
    await logbook.saveReading(draft, { editing: check, replace: true });
    expect(await everything()).toMatchObject([{ ...draft, createdAt: check.createdAt }]);
    const [moved] = await everything();
    await expect(logbook.saveExtraCheck(extra(DAY, '25:00', 52), moved)).rejects.toBeDefined();
    await logbook.saveExtraCheck(extra(DAY, '03:05', 52), moved);
    expect(await everything()).toMatchObject([extra(DAY, '03:05', 52)]);
  });

  it('finds the previous value of the same slot and drug only', async () => {
    const id = await logbook.addMedication('insulin', 'Long');
    const wanted = insulin('2026-03-01', 'bedtime', 14, id);
    await logbook.addReadings([
      wanted,
      insulin('2026-03-13', 'bedtime', 2),
      insulin('2026-03-13', 'lunch', 3, id),
      { ...wanted, date: DAY },
    ]);
    expect(await logbook.previous({ ...wanted, date: DAY })).toMatchObject(wanted);
    expect(await logbook.previous(wanted)).toBeNull();
  });

  it('searches memos and names, blind to case, width and kana', async () => {
    const dose = pill('2026-03-13', 'lunch', await logbook.addMedication('medication', 'メトホルミン'));
    await logbook.saveReading(dose);
    await logbook.saveMemo(DAY, 'ﾒﾄﾎﾙﾐﾝ忘れ ＰＩＺＺＡ');
    expect(await search(logbook, 'めとほる', 9)).toMatchObject([{ type: 'memo' }, dose]);
    expect(await search(logbook, 'pizza　忘', 9)).toMatchObject([{ type: 'memo' }]);
    expect(await search(logbook, '_', 9)).toEqual([]);
  });

  it('returns records in the order of the day, whatever order they were typed in', async () => {
    const id = await logbook.addMedication('medication', 'Metformin');
    const day = [
      weight(DAY, 72.5),
      glucose(DAY, 'before_breakfast', 99),
      insulin(DAY, 'breakfast', 0),
      pill(DAY, 'breakfast', id),
      glucose(DAY, 'bedtime', 130),
    ];
    await logbook.saveMemo(DAY, "'); DROP TABLE Reading; --");
    for (const draft of [...day].reverse()) await logbook.saveReading(draft);
    await logbook.saveExtraCheck(extra(DAY, '03:00', 52));
    expect(await everything()).toMatchObject([
      extra(DAY, '03:00', 52),
      ...day,
      memo(DAY, "'); DROP TABLE Reading; --"),
    ]);
    expect(await logbook.readPeriod(singleDay(DAY), ['insulin'])).toMatchObject([day[2]]);
    expect(await logbook.readPeriod(singleDay(DAY), [])).toEqual([]);
  });

  it.each([glucose(DAY, 'bedtime', 100), insulin(DAY, 'lunch', 40), weight(DAY, 70)])(
    'holds one $type to a place, and replacing keeps its id and createdAt',
    async (first) => {
      await logbook.saveReading(first);
      const [existing] = await everything();
      expect(await logbook.saveReading({ ...first, value: 50 })).toEqual({ status: 'occupied', existing });
      expect(await everything()).toEqual([existing]);
      await logbook.saveReading({ ...first, value: 50 }, { replace: true });
      expect(await everything()).toMatchObject([
        { id: existing.id, createdAt: existing.createdAt, value: 50 },
      ]);
    },
  );

  it('asks before an edit moves into an occupied slot, then leaves one record', async () => {
    await logbook.saveReading(glucose(DAY, 'before_lunch', 100));
    await logbook.saveReading(glucose(DAY, 'after_lunch', 150));
    const [moved, existing] = await everything();
    const draft = glucose(DAY, 'after_lunch', 100);
    expect(await logbook.saveReading(draft, { editing: moved })).toEqual({
      status: 'occupied',
      existing,
    });
    await expect(
      logbook.saveReading({ ...draft, value: 700 }, { editing: moved, replace: true }),
    ).rejects.toBeDefined();
    expect(await everything()).toEqual([moved, existing]);
    await logbook.saveReading(draft, { editing: moved, replace: true });
    expect(await everything()).toMatchObject([{ ...draft, id: moved.id }]);
  });

  it('does not pretend to save an edit of a record that is gone', async () => {
    await expect(
      logbook.saveReading(glucose(DAY, 'bedtime', 100), { editing: { type: 'glucose', id: 9 } }),
    ).rejects.toBeDefined();
    await expect(
      logbook.saveExtraCheck(extra(DAY, '03:00', 100), { type: 'extra_glucose', id: 9 }),
    ).rejects.toBeDefined();
  });

  it.each([
    glucose(DAY, 'bedtime', 19),
    glucose(DAY, 'bedtime', 601),
    glucose(DAY, 'bedtime', 100.5),
    glucose(DAY, 'bedtime', null),
    glucose(DAY, 'lunch', 100),
    glucose('2026-02-30', 'bedtime', 100),
    glucose('2026-3-4', 'bedtime', 100),
    insulin(DAY, 'lunch', 101),
    insulin(DAY, 'lunch', 1.25),
    insulin(DAY, 'after_lunch', 4),
    insulin(DAY, 'lunch', 4, 1),
    pill(DAY, 'lunch', null),
    pill(DAY, 'lunch', 99),
    pill(DAY, 'lunch', 1, 99.5),
    { ...pill(DAY, 'lunch', 1), checked: false },
    { ...pill(DAY, 'lunch', 1, 2), checked: true },
    weight(DAY, 19.9),
    { ...weight(DAY, 70), slot: 'lunch' },
  ])('refuses %j', async (draft) => {
    await logbook.addMedication('medication', 'Metformin');
    await expect(logbook.saveReading(draft)).rejects.toBeDefined();
    expect(await everything()).toEqual([]);
  });

  it('keeps overlapping writes apart, and one failure does not undo the others', async () => {
    const drafts = [
      glucose(DAY, 'bedtime', 100),
      glucose(DAY, 'after_lunch', 999),
      glucose(DAY, 'bedtime', 120),
      weight(DAY, 70),
    ];
    const results = await Promise.allSettled(drafts.map((draft) => logbook.saveReading(draft)));
    expect(results.map((result) => result.value?.status)).toEqual(['saved', undefined, 'occupied', 'saved']);
    expect(await everything()).toMatchObject([drafts[3], drafts[0]]);
  });

  it('takes the latest glucose by date and slot, not by when it was typed', async () => {
    await logbook.saveReading(glucose(DAY, 'after_lunch', 170));
    await logbook.saveReading(glucose(DAY, 'before_breakfast', 90));
    await logbook.saveReading(glucose('2026-03-13', 'bedtime', 200));
    await logbook.saveExtraCheck(extra(DAY, '03:00', 52));
    expect(await latestGlucose(logbook)).toMatchObject({ value: 170 });
    await logbook.saveExtraCheck(extra(DAY, '14:30', 160, 'after_lunch'));
    expect(await latestGlucose(logbook)).toMatchObject({ value: 160 });
  });

  it('leaves a memo when its day’s readings go', async () => {
    await logbook.saveReading(glucose(DAY, 'bedtime', 100));
    await logbook.saveMemo(DAY, 'first');
    await logbook.saveMemo(DAY, '𠮷'.repeat(50));
    await expect(logbook.saveMemo(DAY, 'x'.repeat(51))).rejects.toBeDefined();
    await logbook.remove((await everything())[0]);
    expect(await everything()).toMatchObject([memo(DAY, '𠮷'.repeat(50))]);
    await logbook.remove({ type: 'memo', date: DAY });
    expect(await logbook.find({ type: 'memo', date: DAY })).toBeNull();
  });

  it('keeps a deleted name’s history, and revives it when it is added again', async () => {
    const id = await logbook.addMedication('medication', 'Metformin');
    await logbook.saveReading(pill(DAY, 'lunch', id, 1.5));
    await expect(logbook.addMedication('medication', 'ＭＥＴＦＯＲＭＩＮ')).rejects.toBeDefined();
    await logbook.retireMedication(id);
    expect(await logbook.countDoses('medication', id)).toBe(1);
    expect(await logbook.addMedication('medication', 'metformin')).toBe(id);
    await logbook.renameMedication((await medications())[0], 'メトホルミン');
    expect(await medications()).toEqual([
      { id, name: 'メトホルミン', kind: 'medication', active: true, lastMode: 'number' },
    ]);
  });

  it.each(['', 'Pill 💊', 'x'.repeat(31)])('refuses the name %j', async (name) => {
    await expect(logbook.addMedication('medication', name)).rejects.toBeDefined();
  });

  it('fits two insulins in one slot, names earlier doses on request, and refuses a third', async () => {
    await logbook.saveReading(insulin(DAY, 'bedtime', 14));
    const long = await logbook.addMedication('insulin', 'Long', true);
    const rapid = await logbook.addMedication('insulin', 'Rapid');
    await logbook.saveReading(insulin(DAY, 'bedtime', 2.5, rapid));
    expect(await everything()).toMatchObject([
      insulin(DAY, 'bedtime', 14, long),
      insulin(DAY, 'bedtime', 2.5, rapid),
    ]);
    await expect(logbook.addMedication('insulin', 'Third')).rejects.toBeDefined();
  });

  it('changes only the given settings, and refuses thresholds that do not increase', async () => {
    const changes = { glucoseUnit: 'mmol/L', graphTypes: ['weight'], halfUnitPen: true };
    await logbook.updateSettings(changes);
    await expect(logbook.updateSettings({ fastingGoodMax: 109 })).rejects.toBeDefined();
    expect((await logbook.readProfile()).settings).toEqual({ ...DEFAULT_SETTINGS, ...changes });
  });

  it('pages through all history, future rows included', async () => {
    for (const day of daysOf({ from: '2026-01-01', to: '2026-02-10' }))
      await logbook.saveReading(weight(day, 70));
    await logbook.saveMemo('2019-05-05', 'long ago');
    await logbook.saveReading(glucose('2099-01-01', 'bedtime', 100));
    expect(await logbook.extent(ALL_TIME)).toEqual({
      count: 43,
      period: { from: '2019-05-05', to: '2099-01-01' },
    });
    expect(await logbook.extent(singleDay(DAY))).toEqual({ count: 0 });
    const newestFirst = (await everything()).reverse();

    const pages = [await readHistoryPage(logbook, ALL_TIME.to, DATA_TYPES)];
    while (pages.at(-1).older) pages.push(await readHistoryPage(logbook, pages.at(-1).older, DATA_TYPES));
    expect(pages.length).toBeGreaterThan(2);
    expect(pages.flatMap((page) => page.records)).toMatchObject(
      newestFirst.map(({ createdAt: _made, updatedAt: _changed, ...listed }) => listed),
    );

    expect((await readHistoryPage(logbook, ALL_TIME.to, ['memo'])).records).toMatchObject([
      { text: 'long ago' },
    ]);
  });
});
