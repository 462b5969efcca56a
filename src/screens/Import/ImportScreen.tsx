import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { goBack } from '../../components/flows/navigation';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Loaded } from '../../components/ui/Loaded';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useImportFile } from '../../context/importFile';
import { useWording } from '../../context/wording';
import type { Table } from '../../domain/import/table';
import { Columns } from './components/Columns';
import { PlanLines } from './components/PlanLines';
import { PlanSummary } from './components/PlanSummary';
import { Questions } from './components/Questions';
import { useImport } from './hooks/useImport';

/** The questions that a file leaves open, what importing it would do, and the button that does it. */
function ImportForm({ table }: { table: Table }) {
  const { t } = useWording();
  const { read, meter, answers, answer, outcome, decisions, decide, canImport, commit } = useImport(table);
  const footer = (
    <>
      {read.isFetching && <ProgressBar label={t('import.reading')} meter={meter} />}
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), onPress: goBack },
          { label: t('import.confirm'), primary: true, disabled: !canImport, onPress: commit },
        ]}
      />
    </>
  );
  return (
    <Screen title={t('import.title')} footer={footer}>
      <AppText variant="label" color="muted">
        {table.name}
      </AppText>
      <Loaded read={read} height={320}>
        {(preview) => (
          <>
            <Columns which="unknown" table={table} preview={preview} onAnswer={answer} />
            <Questions preview={preview} answers={answers} onAnswer={answer} />
            {outcome && (
              <PlanSummary table={table} outcome={outcome} decisions={decisions} onDecide={decide} />
            )}
            {outcome && <PlanLines outcome={outcome} />}
            <Columns which="known" table={table} preview={preview} onAnswer={answer} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** Previews the file that Export picked. Nothing is written until Import is pressed. */
export function ImportScreen() {
  const [table] = useState(useImportFile.getState().table);
  useEffect(() => () => useImportFile.setState({ table: null }), []);
  return table ? <ImportForm table={table} /> : <Redirect href="/export" />;
}
