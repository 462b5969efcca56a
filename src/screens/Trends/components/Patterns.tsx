import Repeat from 'lucide-react-native/icons/repeat';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Sheet } from '../../../components/layout/Sheet';
import { RecordRow } from '../../../components/records/RecordRow';
import { AppText } from '../../../components/ui/AppText';
import { ActionRow } from '../../../components/ui/IconRow';
import { Section, SectionBlock, SectionNote } from '../../../components/ui/Section';
import { present } from '../../../context/overlays';
import { useWording } from '../../../context/wording';
import type { Pattern } from '../../../domain/stats/patterns';

const GLYPHS = { low: TrendingDown, high: TrendingUp };

/** A plain count, which opens the readings behind it. */
function PatternRow({ pattern }: { pattern: Pattern }) {
  const { t, period } = useWording();
  const { kind, slot, readings } = pattern;
  const label = t(`trends.pattern.${kind}`, { slot: t(`slots.${slot}`), count: readings.length });
  const open = () =>
    present(() => (
      <Sheet title={label}>
        {readings.map((reading) => (
          <RecordRow key={reading.id} record={reading} />
        ))}
      </Sheet>
    ));
  return <ActionRow glyph={GLYPHS[kind]} label={label} hint={period(pattern)} onPress={open} />;
}

interface PatternsProps {
  patterns: Pattern[];
}

/** Lows and highs that repeated in one slot. */
export function Patterns({ patterns }: PatternsProps) {
  const { t } = useWording();
  return (
    <Section glyph={Repeat} title={t('trends.patterns')}>
      {patterns.length === 0 && (
        <SectionBlock>
          <AppText>{t('trends.noPatterns')}</AppText>
        </SectionBlock>
      )}
      {patterns.map((pattern) => (
        <PatternRow key={pattern.kind + pattern.slot} pattern={pattern} />
      ))}
      <SectionNote text={t('trends.patternsKey')} />
    </Section>
  );
}
