import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { SlotHeadings } from '../../components/records/SlotHeadings';
import { AppText } from '../../components/ui/AppText';
import { Loaded } from '../../components/ui/Loaded';
import { Stepper } from '../../components/ui/Stepper';
import { useSurface } from '../../components/ui/surfaces';
import { useAppearance } from '../../context/appearance';
import { useSettings } from '../../context/profile';
import { useWording } from '../../context/wording';
import { radius, space } from '../../theme';
import { DATE_WIDTH, NotebookRow } from './components/NotebookRow';
import { useNotebookMonth } from './hooks/useNotebookMonth';

/** The paper logbook's grid, a month at a time. */
export function NotebookScreen() {
  const { t, day } = useWording();
  const { colors, isLargeText } = useAppearance();
  const { glucoseUnit } = useSettings();
  const surface = useSurface('card');
  const { month, read, hasLater, step } = useNotebookMonth();
  const unit = (
    <AppText variant="label" color="muted">
      {glucoseUnit}
    </AppText>
  );
  return (
    <Screen title={t('notebook.title')} action={unit} stickyChild={isLargeText ? undefined : 0}>
      <View>
        <View style={[styles.wide, styles.head, { backgroundColor: colors.page }]}>
          <View style={styles.month}>
            <Stepper
              title={day(month.from, 'month')}
              earlier={{ label: t('notebook.earlier'), disabled: false, onPress: () => step(-1) }}
              later={{ label: t('notebook.later'), disabled: !hasLater, onPress: () => step(1) }}
            />
          </View>
          {!isLargeText && <SlotHeadings indent={DATE_WIDTH} />}
        </View>
      </View>
      <Loaded read={read} height={420}>
        {(rows) => (
          <View testID="notebook" style={[styles.wide, styles.grid, surface]}>
            {rows.map((row, index) => (
              <NotebookRow key={index} {...row} />
            ))}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Seven thumb-sized columns and a date need nearly all of a small phone's width.
  wide: { marginHorizontal: -space.md },
  head: { paddingBottom: space.xs },
  month: { paddingHorizontal: space.md, paddingBottom: space.xs },
  grid: { marginTop: -space.md, borderRadius: radius.field, overflow: 'hidden' },
});
