import Sigma from 'lucide-react-native/icons/sigma';
import { Section, SectionBlock, SectionNote } from '../../../components/ui/Section';
import { Tiles } from '../../../components/ui/Tiles';
import { useWording } from '../../../context/wording';
import type { Period } from '../../../domain/days';
import { periodBefore } from '../../../domain/stats/trends';
import { spaced } from '../../../i18n/describe';
import type { TrendWords } from '../../../i18n/describeTrends';

interface SummaryProps {
  period: Period;
  words: TrendWords;
}

/** The period's main figures, each beside that of the period before. */
export function Summary({ period, words }: SummaryProps) {
  const wording = useWording();
  const { t } = wording;
  const tiles = words.summary.map(({ before, note, ...tile }) => ({
    ...tile,
    note: note ?? t('trends.before', { figure: before }),
  }));
  return (
    <Section glyph={Sigma} title={t('trends.summary')}>
      <SectionBlock>
        <Tiles tiles={tiles} />
      </SectionBlock>
      <SectionNote
        text={spaced(t('trends.comparedWith', { period: wording.period(periodBefore(period)) }), words.scope)}
      />
    </Section>
  );
}
