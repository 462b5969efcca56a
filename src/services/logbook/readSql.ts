import { shiftDay, type Day, type Period } from '../../domain/days';
import {
  compareRecords,
  DATA_TYPES,
  READING_TYPES,
  type DataType,
  type Extent,
  type LogRecord,
  type Reading,
  type ReadingKey,
  type RecordRef,
} from '../../domain/records';
import { placeholders, type SqlConnection } from '../database/connection';
import { selectExtraChecks, selectMemos, selectReadings } from '../database/rows';
import type { DayQuery } from './logbook';

export async function find(sql: SqlConnection, record: RecordRef): Promise<LogRecord | null> {
  const [found] = await (record.type === 'memo'
    ? selectMemos(sql, 'WHERE date = ?', [record.date])
    : record.type === 'extra_glucose'
      ? selectExtraChecks(sql, 'WHERE id = ?', [record.id])
      : selectReadings(sql, 'WHERE id = ? AND type = ?', [record.id, record.type]));
  return found ?? null;
}

const IN_PERIOD = 'WHERE date BETWEEN ? AND ?';

export async function previous(
  sql: SqlConnection,
  { date, type, slot, medicationId }: ReadingKey,
): Promise<Reading | null> {
  const [found] = await selectReadings(
    sql,
    `${IN_PERIOD} AND type = ? AND slot = ? AND medicationId IS ? ORDER BY date DESC LIMIT 1`,
    [shiftDay(date, -364), shiftDay(date, -1), type, slot, medicationId],
  );
  return found ?? null;
}

export const latestDoses = (sql: SqlConnection, ids: readonly number[], limit: number): Promise<Reading[]> =>
  selectReadings(sql, `WHERE medicationId IN (${placeholders(ids.length)}) ORDER BY date DESC LIMIT ?`, [
    ...ids,
    limit,
  ]);

export async function readPeriod(
  sql: SqlConnection,
  { from, to }: Period,
  types: readonly DataType[] = DATA_TYPES,
): Promise<LogRecord[]> {
  // The plus makes SQLite walk the date index, so that the rows arrive nearly sorted.
  const ofTypes = `${IN_PERIOD} AND +type IN (${placeholders(types.length)})`;
  const readings: LogRecord[] = types.some((type) => type !== 'memo')
    ? await selectReadings(sql, ofTypes, [from, to, ...types])
    : [];
  const extras = types.includes('glucose')
    ? await selectExtraChecks(sql, `${IN_PERIOD} ORDER BY date, id`, [from, to])
    : [];
  const memos = types.includes('memo') ? await selectMemos(sql, IN_PERIOD, [from, to]) : [];
  return readings.concat(extras, memos).sort(compareRecords);
}

export async function extent(sql: SqlConnection, period: Period): Promise<Extent> {
  const tables = ['Reading', 'ExtraCheck', 'DayMemo'];
  const dates = tables.map((table) => `SELECT date FROM ${table} ${IN_PERIOD}`).join(' UNION ALL ');
  const [found] = await sql.getAllAsync<{ count: number; first: Day; last: Day }>(
    `SELECT count(*) AS count, min(date) AS first, max(date) AS last FROM (${dates})`,
    tables.flatMap(() => [period.from, period.to]),
  );
  return found?.count ? { count: found.count, period: { from: found.first, to: found.last } } : { count: 0 };
}

export async function recordedDays(
  sql: SqlConnection,
  { period, types, order, limit }: DayQuery,
): Promise<Day[]> {
  // One branch per type: SQLite then merges index scans and stops at the limit.
  const sources = [
    ...READING_TYPES.filter((type) => types.includes(type)).map(
      (type) => `Reading ${IN_PERIOD} AND type = '${type}'`,
    ),
    ...(types.includes('glucose') ? [`ExtraCheck ${IN_PERIOD}`] : []),
    ...(types.includes('memo') ? [`DayMemo ${IN_PERIOD}`] : []),
  ];
  if (sources.length === 0) return [];
  const union = sources.map((source) => `SELECT DISTINCT date FROM ${source}`).join(' UNION ');
  const rows = await sql.getAllAsync<{ date: Day }>(
    `${union} ORDER BY date ${order === 'newest' ? 'DESC' : 'ASC'} LIMIT ?`,
    [...sources.flatMap(() => [period.from, period.to]), limit],
  );
  return rows.map((row) => row.date);
}
