import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useBackupStatus } from '../../../context/backupStatus';
import { useWording } from '../../../context/wording';
import { useBackUp } from '../hooks/useBackUp';

/** Explains the mark on the Export button, and clears it in one tap. */
export function BackupReminder() {
  const { t } = useWording();
  const { backUp } = useBackUp();
  if (!useBackupStatus()?.isDue) return null;
  return (
    <Card surface="chosen">
      <AppText>{t('backup.due')}</AppText>
      <Button primary small label={t('backup.now')} onPress={backUp} />
    </Card>
  );
}
