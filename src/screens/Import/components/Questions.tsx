import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { ChoiceBlock } from '../../../components/ui/ChoiceBlock';
import { Chips } from '../../../components/ui/Choices';
import { Section } from '../../../components/ui/Section';
import { useWording } from '../../../context/wording';
import { readDate, type DateOrder } from '../../../domain/import/dates';
import type { Answers, Preview } from '../../../domain/import/preview';
import type { InsulinRole } from '../../../domain/import/roles';

interface QuestionsProps {
  preview: Preview;
  answers: Answers;
  onAnswer(answers: Answers): void;
}

/** What the file does not settle. Nothing that is open comes with an answer already chosen. */
export function Questions({
  preview: { dates, glucose, weight, insulins },
  answers,
  onAnswer,
}: QuestionsProps) {
  const { t, day } = useWording();
  const askedInsulins = insulins.filter(({ options }) => options.length > 1);
  if (!dates && !glucose && !weight && askedInsulins.length === 0) return null;

  function orderName(order: DateOrder): string {
    const example = readDate(dates?.example ?? '')?.[order];
    const label = t(`import.orders.${order}`);
    return example ? t('common.labelled', { label, value: day(example, 'shortWithYear') }) : label;
  }

  /** Two of the file's insulins must never become one, so a name is taken from whichever had it. */
  function nameInsulin(role: InsulinRole, name: string) {
    const others = Object.entries(answers.insulins ?? {}).filter(([, given]) => given !== name);
    onAnswer({ insulins: { ...Object.fromEntries(others), [role]: name } });
  }

  return (
    <Section glyph={CircleHelp} title={t('import.questions')}>
      {dates && (
        <ChoiceBlock
          as={Chips}
          label={t('import.ask.dates', { example: dates.example })}
          options={dates.options}
          value={answers.dates}
          labelOf={orderName}
          onChange={(order) => onAnswer({ dates: order })}
        />
      )}
      {glucose && (
        <ChoiceBlock
          as={Chips}
          label={t('import.ask.glucose', { example: glucose.example })}
          options={glucose.options}
          value={answers.glucose}
          labelOf={String}
          onChange={(unit) => onAnswer({ glucose: unit })}
        />
      )}
      {weight && (
        <ChoiceBlock
          as={Chips}
          label={t('import.ask.weight', { example: weight.example })}
          options={weight.options}
          value={answers.weight}
          labelOf={String}
          onChange={(unit) => onAnswer({ weight: unit })}
        />
      )}
      {askedInsulins.map(({ role, options, value }) => (
        <ChoiceBlock
          key={role}
          as={Chips}
          label={t(`import.ask.${role}`)}
          options={options}
          value={value}
          labelOf={(name) => name || t('entry.noName')}
          onChange={(name) => nameInsulin(role, name)}
        />
      ))}
    </Section>
  );
}
