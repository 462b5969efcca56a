import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useAction } from '../../context/action';
import { present } from '../../context/overlays';
import { useWording } from '../../context/wording';
import type { ListedRecord } from '../../domain/records';
import { editRecord } from '../flows/navigation';
import { useDeleteRecord } from '../flows/useDeleteRecord';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { RecordSummary } from './RecordSummary';

/** Edit and Delete for one record. While its menu is open, the lift that ends a long press does nothing. */
export function useRecordActions(record: ListedRecord) {
  const { t } = useWording();
  const { run } = useAction();
  const deleteRecord = useDeleteRecord();

  async function carryOut(action: string | undefined) {
    if (action === 'edit') editRecord(record);
    if (action === 'delete') await deleteRecord(record);
  }

  const menu = () =>
    present<string>((answer) => (
      <Sheet title={t(`types.${record.type}`)}>
        <RecordSummary record={record} />
        <Button primary glyph={Pencil} label={t('common.edit')} onPress={() => answer('edit')} />
        <Button glyph={Trash} label={t('common.delete')} onPress={() => answer('delete')} />
        <Button label={t('common.cancel')} onPress={() => answer('cancel')} />
      </Sheet>
    ));

  return {
    perform: (action: string) => void run(() => carryOut(action)),
    offerMenu: () => void run(async () => carryOut(await menu())),
  };
}
