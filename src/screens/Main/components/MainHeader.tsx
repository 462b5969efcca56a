import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button, IconButton } from '../../../components/ui/Button';
import { useToday } from '../../../context/clock';
import { useWording } from '../../../context/wording';
import { space } from '../../../theme';
import { openDoses } from './doses/DosesSheet';

/** Today's date over the app's name, with Find and Doses beside them. */
export function MainHeader() {
  const { t, day } = useWording();
  return (
    <View style={styles.header}>
      <View style={styles.names}>
        <AppText variant="detail" color="muted">
          {day(useToday(), 'long')}
        </AppText>
        <AppText role="heading" variant="brand" color="heading">
          {t('appName')}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <IconButton glyph={Search} label={t('find.title')} onPress={() => router.navigate('/find')} />
        <Button small glyph={ListChecks} label={t('doses.title')} onPress={openDoses} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  names: { flexGrow: 1, maxWidth: '100%' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
