import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { ask } from '../../../components/flows/ask';
import { withProgress } from '../../../components/flows/withProgress';
import { useAction } from '../../../context/action';
import { useImportFile } from '../../../context/importFile';
import { useServices } from '../../../context/services';
import { useWording } from '../../../context/wording';
import { MAX_CSV_BYTES, readTable } from '../../../domain/import/table';

/** Picks a CSV and opens its preview, or says why it cannot be read. */
export function usePickImport(): () => void {
  const { files } = useServices();
  const { t } = useWording();
  const { run } = useAction();
  return () =>
    run(async () => {
      const file = await files.pick(MAX_CSV_BYTES);
      if (file === null) return;
      const table =
        file === 'tooLarge'
          ? file
          : await withProgress(t('import.reading'), (onProgress) =>
              readTable(file.name, file.bytes, onProgress),
            );
      if (typeof table === 'string')
        await ask({
          glyph: FileX,
          title: t('import.refused'),
          message: t(`import.faults.${table}`),
          answers: [],
        });
      else {
        useImportFile.setState({ table });
        router.navigate('/import');
      }
    }, t('import.failed'));
}
