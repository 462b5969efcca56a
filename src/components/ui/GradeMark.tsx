import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../context/appearance';
import { useWording } from '../../context/wording';
import type { Grade } from '../../domain/grades';
import { GRADE_SHAPES, outlineOf } from '../../domain/graph/paths';
import { space, type TextVariant } from '../../theme';
import { AppText } from './AppText';

interface GradeMarkProps {
  grade: Grade;
  size?: number;
}

/** A grade's shape in its colour, as the graph draws it. */
export const GradeMark = memo(function GradeMark({ grade, size = 12 }: GradeMarkProps) {
  const { colors, textScale } = useAppearance();
  return (
    <View aria-hidden>
      <Svg width={size * textScale} height={size * textScale} viewBox="0 0 12 12">
        <Path d={`M6 6${outlineOf(GRADE_SHAPES[grade], 4.4)}`} fill={colors[grade]} />
      </Svg>
    </View>
  );
});

interface GradeLabelProps extends GradeMarkProps {
  variant: TextVariant;
}

/** A grade's mark and word: a grade is never shown by colour alone. */
export function GradeLabel({ grade, size, variant }: GradeLabelProps) {
  const { t } = useWording();
  return (
    <View style={styles.label}>
      <GradeMark grade={grade} size={size} />
      <AppText variant={variant} color={grade}>
        {t(`grades.${grade}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
