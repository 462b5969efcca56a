import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE, palettes, typographyAt, type Palette, type Typography } from '../theme';
import { useProfile } from './profile';
import { requiredContext } from './required';
import { useWording } from './wording';

interface Appearance {
  scheme: 'light' | 'dark';
  colors: Palette;
  typography: Typography;
  /** The system's text size times the app's own. */
  textScale: number;
  /** Text is so large that what stands side by side must stack. */
  isLargeText: boolean;
}

const [AppearanceContext, useAppearance] = requiredContext<Appearance>('Appearance');
export { useAppearance };

/** Resolves the theme and text size from the user's settings and the system's. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const theme = useProfile(({ settings }) => settings.theme);
  const appScale = useProfile(({ settings }) => settings.textSize / 100);
  const isJapanese = useWording().language === 'ja';
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const scheme = theme === 'system' ? systemScheme : theme;

  const appearance = useMemo((): Appearance => {
    const textScale = Math.min(MAX_TEXT_SCALE, appScale * fontScale);
    return {
      scheme,
      colors: palettes[scheme],
      typography: typographyAt(appScale, isJapanese),
      textScale,
      isLargeText: textScale > 1.1,
    };
  }, [scheme, appScale, fontScale, isJapanese]);

  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
