import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Utensils from 'lucide-react-native/icons/utensils';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Section, SectionBlock } from '../../components/ui/Section';
import { useWording } from '../../context/wording';
import { CAPPED_GRADES, MAXIMUM_KEYS, THRESHOLD_SETS } from '../../domain/grades';
import { ThresholdField } from './components/ThresholdField';
import { ZoneBar } from './components/ZoneBar';
import { useThresholdForm } from './hooks/useThresholdForm';

const SET_GLYPHS = { fasting: Sunrise, post: Utensils };

/** The limits between the grades, in the user's unit. */
export function ThresholdsScreen() {
  const { t } = useWording();
  const form = useThresholdForm();
  const buttons = [
    { label: t('common.cancel'), onPress: form.cancel },
    { label: t('common.save'), primary: true, disabled: !form.canSave, onPress: form.save },
  ];
  return (
    <Screen title={t('thresholds.title')} footer={<ButtonRow buttons={buttons} />}>
      <AppText color="muted">{t('thresholds.intro')}</AppText>
      <Section glyph={TrendingDown} title={t('grades.low')}>
        <SectionBlock>
          <ThresholdField grade="low" label={t('thresholds.low')} {...form.field('lowLimit')} />
        </SectionBlock>
      </Section>
      {THRESHOLD_SETS.map((set) => (
        <Section key={set} glyph={SET_GLYPHS[set]} title={t(`thresholds.sets.${set}`)}>
          <SectionBlock>
            {CAPPED_GRADES.map((grade) => (
              <ThresholdField
                key={grade}
                grade={grade}
                label={t('thresholds.upTo', { grade: t(`grades.${grade}`) })}
                {...form.field(MAXIMUM_KEYS[set][grade])}
              />
            ))}
            <ZoneBar set={set} thresholds={form.preview} />
          </SectionBlock>
        </Section>
      ))}
      <Button small glyph={RotateCcw} label={t('thresholds.reset')} onPress={form.reset} />
    </Screen>
  );
}
