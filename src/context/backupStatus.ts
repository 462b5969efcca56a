import { readBackupStatus, type BackupStatus } from '../services/backup/backUp';
import { useToday } from './clock';
import { useServices } from './services';
import { useRead } from './storage';

export function useBackupStatus(): BackupStatus | undefined {
  const { files } = useServices();
  const today = useToday();
  return useRead(['backupStatus', today], (logbook) => readBackupStatus(logbook, files, today)).data;
}
