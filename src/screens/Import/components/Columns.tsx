import ColumnsIcon from 'lucide-react-native/icons/columns-3';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { Sheet } from '../../../components/layout/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { Chips } from '../../../components/ui/Choices';
import { ActionRow } from '../../../components/ui/IconRow';
import { Section, SectionNote } from '../../../components/ui/Section';
import { present } from '../../../context/overlays';
import { useWording } from '../../../context/wording';
import { COLUMN_CHOICES, meaningOf, type Column, type ColumnChoice } from '../../../domain/import/columns';
import type { Answers, Preview } from '../../../domain/import/preview';
import { isAmong } from '../../../domain/import/roles';
import type { Table } from '../../../domain/import/table';
import { GLUCOSE_SLOTS } from '../../../domain/slots';
import { folded, shortened } from '../../../domain/text';
import { dotted } from '../../../i18n/describe';

/** A column, what it is read as and some of its values. It opens the choices. */
function ColumnRow({ column, onChoose }: { column: Column; onChoose(choice: ColumnChoice): void }) {
  const { t, number } = useWording();
  const meaning = meaningOf(column);
  const nameOf = (one: typeof meaning) =>
    t(isAmong(GLUCOSE_SLOTS, one) ? `slots.${one}` : `import.roles.${one}`);
  const heading = shortened(column.heading, 40) || t('import.column', { number: number(column.index + 1) });
  const samples = dotted(...column.samples.map((sample) => shortened(sample, 24)));

  async function choose() {
    const choice = await present<ColumnChoice>((answer) => (
      <Sheet title={heading}>
        <AppText color="muted">{samples}</AppText>
        <Chips
          label={heading}
          options={COLUMN_CHOICES}
          value={COLUMN_CHOICES.find((one) => one === meaning)}
          labelOf={nameOf}
          onChange={answer}
        />
      </Sheet>
    ));
    if (choice) onChoose(choice);
  }

  return (
    <ActionRow
      glyph={meaning === 'unknown' ? CircleHelp : ColumnsIcon}
      label={
        folded(heading) === folded(nameOf(meaning))
          ? nameOf(meaning)
          : t('common.labelled', { label: heading, value: nameOf(meaning) })
      }
      hint={samples}
      onPress={choose}
    />
  );
}

interface ColumnsProps {
  which: 'known' | 'unknown';
  table: Table;
  preview: Preview;
  onAnswer(answers: Answers): void;
}

/** The columns that hold anything: either those whose names the app knows, or the others. */
export function Columns({ which, table, preview, onAnswer }: ColumnsProps) {
  const { t } = useWording();
  const isUnknown = which === 'unknown';
  const columns = preview.columns.filter(
    ({ index, samples }) => samples.length > 0 && (table.columns[index]?.role === 'unknown') === isUnknown,
  );
  if (columns.length === 0 && !(isUnknown && preview.needsColumns)) return null;
  return (
    <Section glyph={ColumnsIcon} title={t(`import.columns.${which}`)}>
      {isUnknown && (
        <SectionNote text={t(preview.needsColumns ? 'import.needsColumns' : 'import.unknownHint')} />
      )}
      {columns.map((column) => (
        <ColumnRow
          key={column.index}
          column={column}
          onChoose={(choice) => onAnswer({ columns: { [column.index]: choice } })}
        />
      ))}
    </Section>
  );
}
