import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { openEntry } from '../../../components/flows/navigation';
import { Sheet } from '../../../components/layout/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { Icon, IconDisc } from '../../../components/ui/Icon';
import { TYPE_GLYPHS } from '../../../components/ui/icons';
import { useSurface } from '../../../components/ui/surfaces';
import { Tappable } from '../../../components/ui/Tappable';
import { present } from '../../../context/overlays';
import { useWording } from '../../../context/wording';
import { DATA_TYPES, type DataType } from '../../../domain/records';
import { radius, space } from '../../../theme';

interface InputMenuProps {
  onPick(type: DataType): void;
}

/** The sheet of things that can be logged. */
function InputMenu({ onPick }: InputMenuProps) {
  const { t } = useWording();
  const surface = useSurface('card');
  return (
    <Sheet title={t('main.inputTitle')}>
      {DATA_TYPES.map((type) => (
        <Tappable
          key={type}
          label={t(`types.${type}`)}
          onPress={() => onPick(type)}
          style={[styles.row, surface]}
        >
          <IconDisc glyph={TYPE_GLYPHS[type]} />
          <AppText variant="heading" style={styles.label}>
            {t(`types.${type}`)}
          </AppText>
          <Icon glyph={ChevronRight} color="muted" />
        </Tappable>
      ))}
    </Sheet>
  );
}

export async function openInputMenu(): Promise<void> {
  const type = await present<DataType>((answer) => <InputMenu onPick={answer} />);
  if (type === 'memo') router.navigate('/memo');
  else if (type) openEntry({ type });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: 10, borderRadius: radius.field },
  label: { flexGrow: 1 },
});
