import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { addName } from '../../../components/names/nameDialogs';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Choice } from '../../../components/ui/Choices';
import { useAppearance } from '../../../context/appearance';
import { useProfile } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { nameOf, type DoseType } from '../../../domain/medications';
import { radius, space } from '../../../theme';
import type { EntryDose } from '../hooks/useEntryDose';

interface NamePickerProps {
  kind: DoseType;
  dose: EntryDose;
}

/** The user's own names as chips. Insulin that was never named needs none. */
export function NamePicker({ kind, dose }: NamePickerProps) {
  const { colors } = useAppearance();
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
      <View role="radiogroup" aria-label={t('names.label')} style={styles.chips}>
        {dose.options.map((id) => (
          <Choice
            key={id}
            label={nameOf(medications, id) ?? t('entry.noName')}
            chosen={id === dose.medicationId}
            onPress={() => dose.choose(id)}
            style={[styles.chip, { backgroundColor: colors.neutral }]}
          />
        ))}
        {kind === 'medication' && (
          <Button small glyph={Plus} label={t('names.add.medication')} onPress={add} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { flexGrow: 0, paddingHorizontal: space.lg, borderRadius: radius.dialog },
});
