import Backspace from 'lucide-react-native/icons/delete';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { useSurface } from '../../../components/ui/surfaces';
import { Tappable } from '../../../components/ui/Tappable';
import { useWording } from '../../../context/wording';
import { radius, TARGET } from '../../../theme';

const TALL_SCREEN = 760;

interface KeypadProps {
  onKey(key: string): void;
  onErase(): void;
}

/** The app's own large keypad. The decimal key is always there, so that 11.8 can never become 118. */
export function Keypad({ onKey, onErase }: KeypadProps) {
  const { t, decimalMark } = useWording();
  const minHeight = useWindowDimensions().height >= TALL_SCREEN ? 62 : TARGET;
  const style = [styles.key, useSurface('card'), { minHeight }];
  return (
    <View style={styles.pad}>
      {[...'123456789', decimalMark, '0'].map((key) => (
        <Tappable key={key} label={key} onPress={() => onKey(key)} style={style}>
          <AppText variant="key">{key}</AppText>
        </Tappable>
      ))}
      <Tappable label={t('entry.backspace')} onPress={onErase} style={style}>
        <Icon glyph={Backspace} size={26} color="ink" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  key: { flexGrow: 1, flexBasis: '30%', borderRadius: radius.field },
});
