import Eye from 'lucide-react-native/icons/eye';
import Pen from 'lucide-react-native/icons/pen';
import { AppText } from '../../../components/ui/AppText';
import { ChoiceBlock } from '../../../components/ui/ChoiceBlock';
import { SwitchRow } from '../../../components/ui/IconRow';
import { Section, SectionBlock, SectionNote } from '../../../components/ui/Section';
import { Tiles } from '../../../components/ui/Tiles';
import { useSettings } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import type { Decisions, Outcome } from '../../../domain/import/plan';
import { isChange } from '../../../domain/import/remarks';
import type { Table } from '../../../domain/import/table';

interface PlanSummaryProps {
  table: Table;
  outcome: Outcome;
  decisions: Decisions;
  onDecide(decisions: Partial<Decisions>): void;
}

/** The file's days and counts, with the two things that are the user's to decide. */
export function PlanSummary({ table, outcome, decisions, onDecide }: PlanSummaryProps) {
  const { t, number, period } = useWording();
  const { halfUnitPen } = useSettings();
  const changed = outcome.remarks.filter(isChange).length;
  const counts = [
    ['added', outcome.added.length],
    ['alreadyHere', outcome.alreadyHere.length],
    ['conflicts', outcome.conflicts.length],
    ['changed', changed],
    ['skipped', outcome.remarks.length - changed],
  ] as const;

  return (
    <Section glyph={Eye} title={t('import.preview')}>
      <SectionBlock>
        <AppText variant="strong">{outcome.period ? period(outcome.period) : t('import.nothing')}</AppText>
        <Tiles
          tiles={counts.map(([name, count]) => ({
            label: t(`import.counts.${name}`),
            figure: number(count),
            isHighlighted: name === 'added',
          }))}
        />
      </SectionBlock>
      {outcome.conflicts.length > 0 && (
        <ChoiceBlock
          label={t('import.whereDifferent')}
          options={['mine', 'file'] as const}
          value={decisions.usesFile ? 'file' : 'mine'}
          labelOf={(side) => t(`import.keep.${side}`)}
          onChange={(side) => onDecide({ usesFile: side === 'file' })}
        />
      )}
      {outcome.hasHalves && !halfUnitPen && (
        <SwitchRow
          glyph={Pen}
          label={t('settings.halfUnitPen')}
          hint={t('import.halvesHint')}
          isOn={decisions.halfUnits}
          onChange={(halfUnits) => onDecide({ halfUnits })}
        />
      )}
      <SectionNote
        text={t('import.rows', { data: number(table.rows.length), other: number(table.otherRows) })}
      />
    </Section>
  );
}
