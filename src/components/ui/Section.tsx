import { LinearGradient } from 'expo-linear-gradient';
import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { gradients, space } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { Glyph } from './icons';

interface SectionProps {
  glyph: Glyph;
  title: string;
}

/** A card capped by a gradient band, with a rule between its children. */
export function Section({ glyph, title, children }: PropsWithChildren<SectionProps>) {
  const { colors } = useAppearance();
  const rule = { borderTopWidth: 1, borderTopColor: colors.rule };
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <LinearGradient {...gradients.band} style={styles.band}>
        <Icon glyph={glyph} size={16} color="onFill" />
        <AppText role="heading" variant="capitals" color="onFill">
          {title}
        </AppText>
      </LinearGradient>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && rule}>
            {child}
          </View>
        ))}
    </Card>
  );
}

/** Free content inside a section. */
export function SectionBlock({ children }: PropsWithChildren) {
  return <View style={styles.block}>{children}</View>;
}

/** A line of explanation inside a section. */
export function SectionNote({ text }: { text: string }) {
  return (
    <SectionBlock>
      <AppText variant="detail" color="muted">
        {text}
      </AppText>
    </SectionBlock>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  block: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
