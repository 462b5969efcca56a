import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../../../components/layout/ToastHost';
import { AppearanceProvider, useAppearance } from '../../../context/appearance';
import { useWording, WordingProvider } from '../../../context/wording';

/** Carries the theme to what the app does not draw: the status bar, the root view and transitions. */
function SystemChrome({ children }: PropsWithChildren) {
  const { scheme, colors } = useAppearance();
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}

/** The root view. Where `lang` is understood, it gives kanji their Japanese shapes. */
function InLanguage({ children }: PropsWithChildren) {
  const language = { lang: useWording().language };
  return <GestureHandlerRootView {...language}>{children}</GestureHandlerRootView>;
}

/** What surrounds every screen, whether or not the logbook opened. */
export function AppFrame({ children }: PropsWithChildren) {
  return (
    <WordingProvider>
      <InLanguage>
        <AppearanceProvider>
          <SystemChrome>{children}</SystemChrome>
          <ToastHost />
        </AppearanceProvider>
      </InLanguage>
    </WordingProvider>
  );
}
