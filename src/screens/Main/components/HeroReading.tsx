import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { GradeLabel } from '../../../components/ui/GradeMark';
import { Icon } from '../../../components/ui/Icon';
import { TYPE_GLYPHS, type Glyph } from '../../../components/ui/icons';
import { useAppearance } from '../../../context/appearance';
import { useToday } from '../../../context/clock';
import { useProfile } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { gradeOf } from '../../../domain/grades';
import { clockTimeOf, type GlucoseRecord } from '../../../domain/records';
import { describeRecord } from '../../../i18n/describe';
import { radius, space } from '../../../theme';

/** One of the two facts at the foot of the card. */
function Fact({ glyph, text }: { glyph: Glyph; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon glyph={glyph} size={15} color="onFill" />
      <AppText variant="label" color="onFill">
        {text}
      </AppText>
    </View>
  );
}

interface HeroReadingProps {
  record: GlucoseRecord;
}

/** A reading with its grade, slot and time. A screen reader hears one sentence. */
export function HeroReading({ record }: HeroReadingProps) {
  const { colors } = useAppearance();
  const profile = useProfile();
  const today = useToday();
  const wording = useWording();
  const { t } = wording;

  const { title, when, amount } = describeRecord(record, profile, wording);
  const grade = gradeOf(record.value, record.slot, profile.settings);
  const slot =
    record.type === 'extra_glucose'
      ? { glyph: TYPE_GLYPHS.extra_glucose, text: title }
      : { glyph: record.slot === 'bedtime' ? Moon : Utensils, text: when };
  const time = clockTimeOf(record);
  const day = wording.nearDay(record.date, today) ?? wording.day(record.date, 'shortWithYear');
  const moment = wording.list([day, time && wording.time(time)]);
  const sentence = t('main.latest', {
    amount: amount.spoken,
    grade: t(`grades.${grade}`),
    slot: slot.text,
    when: moment,
  });

  return (
    <View accessible role="group" aria-label={sentence}>
      <View style={styles.line}>
        <View style={styles.amount}>
          <AppText variant="hero" color="onFill">
            {amount.figure}
          </AppText>
          <AppText variant="strong" color="onFill">
            {amount.unit}
          </AppText>
        </View>
        {/* The grade colours have too little contrast on red, so they sit on the card colour. */}
        <View style={[styles.pill, { backgroundColor: colors.card }]}>
          <GradeLabel grade={grade} size={14} variant="heading" />
        </View>
      </View>
      <View style={[styles.line, styles.facts, { borderTopColor: colors.onFillFaint }]}>
        <Fact {...slot} />
        <Fact glyph={Clock} text={moment} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
    flexShrink: 1,
  },
  pill: { paddingHorizontal: space.md, paddingVertical: 7, borderRadius: radius.field },
  facts: { marginTop: space.xs, paddingTop: 6, borderTopWidth: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});
