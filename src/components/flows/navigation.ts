import { router } from 'expo-router';
import type { RecordRef } from '../../domain/records';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const goHome = (): void => router.dismissTo('/');

export function editRecord(record: RecordRef): void {
  if (record.type === 'memo') router.navigate({ pathname: '/memo', params: { date: record.date } });
  else router.navigate({ pathname: '/entry', params: { type: record.type, id: record.id } });
}
