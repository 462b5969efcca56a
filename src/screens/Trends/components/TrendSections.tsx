import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { TYPE_GLYPHS } from '../../../components/ui/icons';
import { Section, SectionBlock, SectionNote } from '../../../components/ui/Section';
import { useProfile } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { trendsOf, type TrendsInput } from '../../../domain/stats/trends';
import { dotted } from '../../../i18n/describe';
import { describeTrends } from '../../../i18n/describeTrends';
import { Bands } from './Bands';
import { DayProfile } from './DayProfile';
import { FindingLine } from './FindingLine';
import { Lows } from './Lows';
import { Patterns } from './Patterns';
import { Summary } from './Summary';

interface TrendSectionsProps {
  input: TrendsInput;
}

/** A period's figures, a section to each kind. */
export const TrendSections = memo(function TrendSections({ input }: TrendSectionsProps) {
  const profile = useProfile();
  const wording = useWording();
  const { t } = wording;
  const trends = trendsOf(input, profile.settings);
  const words = describeTrends(trends, profile, wording);
  return (
    <>
      <AppText testID="trends-period" variant="label" color="muted" centered>
        {dotted(wording.period(trends.period), profile.settings.glucoseUnit)}
      </AppText>
      <Summary period={trends.period} words={words} />
      <Bands words={words} />
      <DayProfile slots={trends.dayProfile} words={words.dayProfile} />
      <Section glyph={Utensils} title={t('trends.mealRise')}>
        <SectionBlock>
          {words.mealRises.map((rise) => (
            <FindingLine key={rise.label} {...rise} />
          ))}
        </SectionBlock>
        <SectionNote text={t('trends.mealRiseKey')} />
      </Section>
      <Lows key={trends.period.from} lows={trends.lows} words={words} />
      <Patterns patterns={trends.patterns} />
      {words.treatment.length > 0 && (
        <Section glyph={TYPE_GLYPHS.medication} title={t('trends.treatment')}>
          <SectionBlock>
            {words.treatment.map((finding, index) => (
              <FindingLine key={index} {...finding} />
            ))}
          </SectionBlock>
        </Section>
      )}
    </>
  );
});
