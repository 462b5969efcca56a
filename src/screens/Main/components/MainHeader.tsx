import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { useToday } from '../../../context/clock';
import { useWording } from '../../../context/wording';

/** Today's date over the app's name. */
export function MainHeader() {
  const { t, day } = useWording();
  return (
    <View>
      <AppText variant="detail" color="muted">
        {day(useToday(), 'long')}
      </AppText>
      <AppText role="heading" variant="brand" color="heading">
        {t('appName')}
      </AppText>
    </View>
  );
}
