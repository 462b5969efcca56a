import { router } from 'expo-router';
import { jumpTo, returnToToday } from '../../context/browsing';
import { dismissOverlays } from '../../context/overlays';
import type { Day } from '../../domain/days';
import type { Measurement, RecordRef } from '../../domain/records';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  returnToToday();
  router.dismissTo('/');
}

/** Returns to Main, with its list and graph ending on the day. */
export function showDay(day: Day): void {
  jumpTo(day);
  router.dismissTo('/');
}

export function openEntry(
  params: Pick<Measurement, 'type'> & Partial<Pick<Measurement, 'id' | 'date' | 'slot'>>,
): void {
  dismissOverlays();
  router.navigate({ pathname: '/entry', params });
}

export function editRecord(record: RecordRef): void {
  if (record.type === 'memo') router.navigate({ pathname: '/memo', params: { date: record.date } });
  else openEntry({ type: record.type, id: record.id });
}
