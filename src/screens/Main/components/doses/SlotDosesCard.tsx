import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSavedNotice } from '../../../../components/flows/useSavedNotice';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { useAction } from '../../../../context/action';
import { useStorage } from '../../../../context/storage';
import { useWording } from '../../../../context/wording';
import type { SlotDoses } from '../../../../domain/usualDoses';
import { space } from '../../../../theme';
import { useDoseLines } from '../../hooks/useDoseLines';
import { LoggedDose, OfferedDose } from './DoseLines';

interface SlotDosesCardProps extends SlotDoses, Pick<ViewProps, 'onLayout'> {
  /** Whether it is this slot's time of day. */
  isCurrent: boolean;
  onLogged(): void;
}

/** One slot: what is logged, and the usual doses that one tap would log. */
export function SlotDosesCard({ slot, logged, offered, isCurrent, onLogged, onLayout }: SlotDosesCardProps) {
  const { t } = useWording();
  const { change } = useStorage();
  const { run } = useAction();
  const announce = useSavedNotice();
  const { lines, drafts, canLog } = useDoseLines(offered);

  const log = () =>
    run(async () => {
      await change((logbook) => logbook.addReadings(drafts));
      announce(drafts);
      onLogged();
    });

  return (
    <Card role="group" aria-label={t(`slots.${slot}`)} onLayout={onLayout} style={styles.card}>
      <View>
        <AppText role="heading" variant="heading" color="heading">
          {t(`slots.${slot}`)}
        </AppText>
        {logged.map((dose) => (
          <LoggedDose key={dose.id} dose={dose} />
        ))}
        {lines.length > 0 ? (
          <AppText variant="label" color="accent">
            {t('doses.notYet')}
          </AppText>
        ) : (
          logged.length === 0 && <AppText color="muted">{t('doses.nothing')}</AppText>
        )}
      </View>
      {lines.map((line) => (
        <OfferedDose key={line.key} line={line} />
      ))}
      {lines.length > 0 && (
        <Button primary={isCurrent} label={t(`doses.log.${slot}`)} disabled={!canLog} onPress={log} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: space.md },
});
