import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { editRecord } from '../../../../components/flows/navigation';
import { AppText } from '../../../../components/ui/AppText';
import { FieldMessage } from '../../../../components/ui/FieldMessage';
import { Icon } from '../../../../components/ui/Icon';
import { NumberField } from '../../../../components/ui/NumberField';
import { Tappable } from '../../../../components/ui/Tappable';
import { TickTile } from '../../../../components/ui/TickTile';

import { useProfile } from '../../../../context/profile';
import { useWording } from '../../../../context/wording';
import { clockTimeOf, type Dose } from '../../../../domain/records';
import { describeDose, describeRecord, titleOf } from '../../../../i18n/describe';
import { space } from '../../../../theme';
import type { DoseLine } from '../../hooks/useDoseLines';

/** A dose that is in the logbook. It opens Edit. */
export function LoggedDose({ dose }: { dose: Dose }) {
  const wording = useWording();

  const time = clockTimeOf(dose);
  const what = describeDose(dose, useProfile(), wording);
  const when = time ? wording.t('doses.loggedAt', { time: wording.time(time) }) : wording.t('doses.logged');

  return (
    <Tappable
      testID="logged-dose"
      label={wording.list([what, when])}
      accessibilityHint={wording.t('main.rowHint')}
      onPress={() => editRecord(dose)}
      style={styles.logged}
    >
      <Icon glyph={CircleCheck} size={22} color="excellent" />
      <View style={styles.words}>
        <AppText variant="strong" style={styles.name}>
          {what}
        </AppText>
        <AppText variant="detail" color="muted">
          {when}
        </AppText>
      </View>
    </Tappable>
  );
}

/** A usual dose that is not logged yet, to untick or change. */
export function OfferedDose({ line }: { line: DoseLine }) {
  const wording = useWording();
  const profile = useProfile();
  const name = titleOf(line.place, profile.medications, wording);
  const other = line.elsewhere && describeRecord(line.elsewhere, profile, wording);
  const field = line.isTicked ? line.field : undefined;
  return (
    <>
      <View style={styles.offered}>
        <TickTile label={name} ticked={line.isTicked} onToggle={line.toggle} style={styles.name} />
        {field && (
          <NumberField
            label={wording.t('doses.amountOf', { name })}
            unit={field.unit}
            text={field.text}
            onChange={line.type}
          />
        )}
      </View>
      {other && (
        <AppText variant="label">
          {wording.t('doses.elsewhere', { slot: other.when, amount: other.amount.text })}
        </AppText>
      )}
      {field?.number.status === 'blank' && (
        <AppText variant="detail" color="muted">
          {wording.t('doses.askAmount')}
        </AppText>
      )}
      <FieldMessage text={field?.error} />
    </>
  );
}

const styles = StyleSheet.create({
  logged: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  offered: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  name: { flexGrow: 1, maxWidth: '100%' },
});
