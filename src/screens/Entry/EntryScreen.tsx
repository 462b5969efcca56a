import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useRead } from '../../context/storage';
import { useWording } from '../../context/wording';
import type { Measurement } from '../../domain/records';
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
  // The form keeps the record as it was opened: saving may turn it into one with another id.
  const [editing, setEditing] = useState<Measurement>();
  if (!editing && read.data && read.data.type !== 'memo') setEditing(read.data);

  if (id === undefined || editing) return <EntryForm params={params} editing={editing} />;
  return (
    <Screen title={t(`types.${type}`)}>
      <Loaded read={read} height={48}>
        {() => <Notice title={t('entry.missing')} />}
      </Loaded>
    </Screen>
  );
}
