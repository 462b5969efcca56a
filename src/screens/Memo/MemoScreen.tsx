import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { useRead } from '../../context/storage';
import { useWording } from '../../context/wording';
import { dayOf, isDay } from '../../domain/days';
import { memoOf } from '../../services/logbook/queries';
import { MemoForm } from './components/MemoForm';

/** A date's whole memo. Each date gets a fresh form, filled with what that date holds. */
export function MemoScreen() {
  const { t } = useWording();
  const asked = String(useLocalSearchParams().date);
  const [date, setDate] = useState(() => (isDay(asked) ? asked : dayOf(new Date())));
  const read = useRead(['memo', date], (logbook) => memoOf(logbook, date));

  if (read.data !== undefined)
    return <MemoForm key={date} date={date} saved={read.data} onDateChange={setDate} />;
  return (
    <Screen title={t('types.memo')}>
      <Loaded read={read} height={48}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
