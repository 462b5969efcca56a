import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Palette from 'lucide-react-native/icons/palette';
import Pen from 'lucide-react-native/icons/pen';
import Ruler from 'lucide-react-native/icons/ruler';
import { Screen } from '../../components/layout/Screen';
import { ChoiceBlock } from '../../components/ui/ChoiceBlock';
import { ActionRow, SwitchRow } from '../../components/ui/IconRow';
import { Section } from '../../components/ui/Section';
import { useSettings } from '../../context/profile';
import { useSettingsChange } from '../../context/storage';
import { useWording } from '../../context/wording';
import { GLUCOSE_UNITS, WEIGHT_UNITS } from '../../domain/measures';
import { LANGUAGE_CHOICES, TEXT_SIZES, THEME_CHOICES, type Settings } from '../../domain/settings';
import { describeThreshold, spaced } from '../../i18n/describe';
import { About } from './components/About';
import { NameList } from './components/NameList';
import { PersonName } from './components/PersonName';

/** Units, grades, names and looks. Each change is saved as it is made. */
export function SettingsScreen() {
  const wording = useWording();
  const { t } = wording;
  const settings = useSettings();
  const change = useSettingsChange();
  const bind = <Name extends keyof Settings>(name: Name) => ({
    value: settings[name],
    onChange: (value: Settings[Name]) => change({ [name]: value }),
  });
  const lowLimit = spaced(describeThreshold('lowLimit', settings, wording), settings.glucoseUnit);

  return (
    <Screen title={t('settings.title')}>
      <Section glyph={Palette} title={t('settings.appearance')}>
        <ChoiceBlock
          label={t('settings.textSize')}
          options={TEXT_SIZES}
          labelOf={(size) => `${size}%`}
          {...bind('textSize')}
        />
        <ChoiceBlock
          label={t('settings.language')}
          options={LANGUAGE_CHOICES}
          labelOf={(language) => t(`settings.languages.${language}`)}
          {...bind('language')}
        />
        <ChoiceBlock
          label={t('settings.theme')}
          options={THEME_CHOICES}
          labelOf={(theme) => t(`settings.themes.${theme}`)}
          {...bind('theme')}
        />
      </Section>
      <Section glyph={Ruler} title={t('settings.units')}>
        <ChoiceBlock
          label={t('settings.glucoseUnit')}
          options={GLUCOSE_UNITS}
          labelOf={String}
          {...bind('glucoseUnit')}
        />
        <ChoiceBlock
          label={t('settings.weightUnit')}
          options={WEIGHT_UNITS}
          labelOf={String}
          {...bind('weightUnit')}
        />
      </Section>
      <Section glyph={Gauge} title={t('settings.grades')}>
        <ActionRow
          glyph={Gauge}
          label={t('thresholds.title')}
          hint={t('settings.gradesHint', { limit: lowLimit })}
          onPress={() => router.navigate('/thresholds')}
        />
      </Section>
      <NameList kind="medication" title={t('settings.medications')} />
      <NameList kind="insulin" title={t('types.insulin')} hint={t('settings.insulinHint')}>
        <SwitchRow
          glyph={Pen}
          label={t('settings.halfUnitPen')}
          hint={t('settings.halfUnitPenHint')}
          isOn={settings.halfUnitPen}
          onChange={(halfUnitPen) => change({ halfUnitPen })}
        />
      </NameList>

      <PersonName />
      <About />
    </Screen>
  );
}
