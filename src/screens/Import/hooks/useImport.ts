import Replace from 'lucide-react-native/icons/arrow-right-left';
import { useId, useState } from 'react';
import { ask } from '../../../components/flows/ask';
import { goHome } from '../../../components/flows/navigation';
import { withProgress } from '../../../components/flows/withProgress';
import { createMeter } from '../../../components/ui/ProgressBar';
import { useAction } from '../../../context/action';
import { useServices } from '../../../context/services';
import { useRead, useStorage } from '../../../context/storage';
import { showToast } from '../../../context/toasts';
import { useWording } from '../../../context/wording';
import { outcomeOf, type Decisions } from '../../../domain/import/plan';
import { previewImport, type Answers } from '../../../domain/import/preview';
import type { Table } from '../../../domain/import/table';
import { newInsulinNames } from '../../../i18n/describe';
import { commitImport, targetOf } from '../../../services/importing';

/** A file's preview under the user's answers so far, and writing it. */
export function useImport(table: Table) {
  const wording = useWording();
  const { t } = wording;
  const { files } = useServices();
  const { database, change } = useStorage();
  const { run } = useAction();
  const [meter] = useState(createMeter);
  const [answers, setAnswers] = useState<Answers>({});
  const [decisions, setDecisions] = useState<Decisions>({ usesFile: false, halfUnits: true });

  const read = useRead(
    ['import', useId(), answers],
    async (logbook, signal) =>
      previewImport(table, answers, await targetOf(logbook, newInsulinNames(wording)), (fraction) => {
        if (signal.aborted) throw new Error('No longer wanted');
        meter.report(fraction);
      }),
    { keepLast: true },
  );
  const outcome = read.data?.plan && outcomeOf(read.data.plan, decisions);
  const count = outcome ? outcome.added.length + outcome.replacing.length : 0;

  const mayReplace = (replaced: number) =>
    replaced === 0 ||
    ask({
      glyph: Replace,
      title: t('import.replaceTitle', { count: replaced }),
      message: t('import.replaceMessage'),
      answers: [{ value: true, label: t('entry.replace') }],
    });

  const commit = () =>
    run(async () => {
      if (!outcome || !(await mayReplace(outcome.replacing.length))) return;
      await withProgress(t('import.importing'), (onProgress) =>
        change(() => commitImport(database, files.privateFolder, outcome, onProgress)),
      );
      goHome();
      showToast(t('import.done', { count }));
    }, t('import.failed'));

  return {
    read,
    meter,
    answers,
    answer: (more: Answers) =>
      setAnswers((given) => ({ ...given, ...more, columns: { ...given.columns, ...more.columns } })),
    decisions,
    decide: (more: Partial<Decisions>) => setDecisions({ ...decisions, ...more }),
    outcome,
    canImport: count > 0 && !read.isFetching,
    commit,
  };
}
