import { ALL_TIME, daysOf } from '../../src/domain/days';
import { migrate, MIGRATIONS, NewerVersionError, readVersion } from '../../src/services/database/schema';
import { openLogbook } from '../../src/services/logbook/open';
import { weight } from '../support/records';
import { connect, openSqlite } from '../support/sqlite';

it('climbs the ladder a step at a time, and a failed step leaves the last good version', async () => {
  const { sql, logbook } = await openSqlite();
  await logbook.saveReading(weight('2026-03-14', 70));
  const second = () => sql.execAsync('CREATE TABLE Second (id)');
  const broken = () => sql.execAsync('DELETE FROM Reading; NONSENSE');
  await expect(migrate(sql, [...MIGRATIONS, second, broken])).rejects.toThrow('syntax error');
  expect(await readVersion(sql)).toBe(MIGRATIONS.length + 1);
  expect(await logbook.readPeriod(ALL_TIME)).toHaveLength(1);
  await expect(migrate(sql)).rejects.toBeInstanceOf(NewerVersionError);
});

it('never builds a fresh logbook over a file that it cannot read', async () => {
  const sql = await connect();
  await sql.execAsync('CREATE TABLE Reading (id)');
  const before = await sql.serializeAsync();
  const closeAsync = jest.fn(async () => undefined);
  await expect(openLogbook({ ...sql, closeAsync })).rejects.toThrow('no such table');
  expect(closeAsync).toHaveBeenCalled();
  expect(await sql.serializeAsync()).toEqual(before);
});

it('reports a full disk as such, and works again once there is room', async () => {
  const { sql, logbook } = await openSqlite();
  await sql.execAsync('PRAGMA max_page_count = 1');
  const fill = async () => {
    for (const day of daysOf({ from: '2026-01-01', to: '2026-12-31' }))
      await logbook.saveMemo(day, 'x'.repeat(50));
  };
  await expect(fill()).rejects.toThrow('disk is full');
  await sql.execAsync('PRAGMA max_page_count = 10000');
  await fill();
  expect(await logbook.readPeriod(ALL_TIME)).toHaveLength(365);
});
