import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState } from 'react';
import { showDay } from '../../components/flows/navigation';
import { usePickers } from '../../components/flows/usePickers';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { useBrowsing } from '../../context/browsing';
import { useToday } from '../../context/clock';
import { useWording } from '../../context/wording';
import { Matches } from './components/Matches';

/** Two ways back to a day: by its date, or by a word in a memo or a name. */
export function FindScreen() {
  const { t } = useWording();
  const { pickDay } = usePickers();
  const today = useToday();
  const shownDay = useBrowsing(({ listEnd }) => listEnd) ?? today;
  const [query, setQuery] = useState('');

  async function goToDate() {
    const day = await pickDay(t('find.goToDate'), shownDay);
    if (day) showDay(day);
  }

  return (
    <Screen title={t('find.title')}>
      <Button glyph={CalendarSearch} label={t('find.goToDate')} onPress={goToDate} />
      <TextField
        label={t('find.search')}
        placeholder={t('find.search')}
        onChangeText={setQuery}
        returnKeyType="search"
        autoCorrect={false}
      />
      <Matches query={query} />
    </Screen>
  );
}
