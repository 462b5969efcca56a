import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Chips } from '../../../components/ui/Choices';
import { DateField } from '../../../components/ui/DateTimeField';
import { Loaded } from '../../../components/ui/Loaded';
import { Section, SectionBlock } from '../../../components/ui/Section';
import { useWording } from '../../../context/wording';
import { space } from '../../../theme';
import { PRESETS, type PeriodChoice } from '../hooks/useExportPeriod';

interface PeriodPickerProps {
  choice: PeriodChoice;
}

/** The presets, the two dates, and how many records lie between them. */
export function PeriodPicker({ choice }: PeriodPickerProps) {
  const { t } = useWording();
  const ends = [
    { label: t('export.from'), value: choice.period.from, onChange: choice.setFrom },
    { label: t('export.to'), value: choice.period.to, onChange: choice.setTo },
  ];
  return (
    <Section glyph={CalendarRange} title={t('export.period')}>
      <SectionBlock>
        <Chips
          label={t('export.period')}
          options={PRESETS}
          value={choice.preset}
          labelOf={(preset) => t(`export.presets.${preset}`)}
          onChange={choice.choose}
        />
        {ends.map((end) => (
          <View key={end.label} style={styles.end}>
            <AppText variant="label" color="muted" style={styles.label}>
              {end.label}
            </AppText>
            <View style={styles.field}>
              <DateField {...end} />
            </View>
          </View>
        ))}
        <Loaded read={choice.extent} height={22}>
          {({ count }) => (
            <AppText
              testID="export-count"
              aria-live="polite"
              variant="strong"
              color={count === 0 ? 'accent' : 'ink'}
              centered
            >
              {count === 0 ? t('export.empty') : t('export.count', { count })}
            </AppText>
          )}
        </Loaded>
      </SectionBlock>
    </Section>
  );
}

const styles = StyleSheet.create({
  end: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  label: { minWidth: 44 },
  field: { flexGrow: 1, maxWidth: '100%' },
});
