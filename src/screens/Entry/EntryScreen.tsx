import { useLocalSearchParams } from 'expo-router';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useRead } from '../../context/storage';
import { useWording } from '../../context/wording';
import { isReading } from '../../domain/records';
import { EntryForm } from './components/EntryForm';
import { entryParams } from './entryParams';

/** Adds a record, or edits the one that the route names. */
export function EntryScreen() {
  const { t } = useWording();
  const params = entryParams.parse(useLocalSearchParams());
  const { type, id } = params;
  const read = useRead(['record', type, id], async (logbook) =>
    id === undefined ? null : logbook.find({ type, id }),
  );

  if (id === undefined) return <EntryForm params={params} />;
  if (read.data && isReading(read.data)) return <EntryForm params={params} editing={read.data} />;
  return (
    <Screen title={t(`types.${type}`)}>
      <Loaded read={read} height={48}>
        {() => <Notice title={t('entry.missing')} />}
      </Loaded>
    </Screen>
  );
}
