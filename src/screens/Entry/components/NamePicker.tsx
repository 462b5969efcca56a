import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { addName } from '../../../components/names/nameDialogs';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Chips } from '../../../components/ui/Choices';
import { useProfile } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { nameOf, type DoseType } from '../../../domain/medications';
import { space } from '../../../theme';
import type { EntryDose } from '../hooks/useEntryDose';

interface NamePickerProps {
  kind: DoseType;
  dose: EntryDose;
}

/** The user's own names as chips. Insulin that was never named needs none. */
export function NamePicker({ kind, dose }: NamePickerProps) {
  const { medications } = useProfile();
  const { t } = useWording();
  if (kind === 'insulin' && dose.options.every((id) => id === null)) return null;

  async function add() {
    const id = await addName(kind);
    if (id !== undefined) dose.choose(id);
  }

  return (
    <View style={styles.picker}>
      <AppText variant="label" color={dose.medicationId === undefined ? 'accent' : 'muted'}>
        {t(dose.options.length === 0 ? 'entry.noMedications' : `entry.choose.${kind}`)}
      </AppText>
      <Chips
        label={t(`types.${kind}`)}
        options={dose.options}
        value={dose.medicationId}
        labelOf={(id) => nameOf(medications, id) ?? t('entry.noName')}
        onChange={dose.choose}
      >
        {kind === 'medication' && (
          <Button small glyph={Plus} label={t('names.add.medication')} onPress={add} />
        )}
      </Chips>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs },
});
