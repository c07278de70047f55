import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
} from 'react';
import { useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { COLORS, type Colors, type ColorScheme } from '../constants/theme';
import { useAppSelector } from '../store/hooks';
import { useServices } from './ServicesContext';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const LIBRARY_THEMES = {
  light: { navigation: DefaultTheme, paper: MD3LightTheme },
  dark: { navigation: DarkTheme, paper: MD3DarkTheme },
};

const ThemeContext = createContext<Theme>({ colorScheme: 'light', colors: COLORS.light });

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { display } = useServices();
  const preference = useAppSelector((state) => state.preferences.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  useEffect(() => display.setColorScheme(preference), [display, preference]);

  const themes = useMemo(() => {
    const colors = COLORS[colorScheme];
    const { navigation, paper } = LIBRARY_THEMES[colorScheme];
    const overrides = { primary: colors.accent, background: colors.background };
    return {
      app: { colorScheme, colors },
      navigation: { ...navigation, colors: { ...navigation.colors, ...overrides } },
      paper: { ...paper, colors: { ...paper.colors, ...overrides, surface: colors.surface } },
    };
  }, [colorScheme]);

  return (
    <ThemeContext value={themes.app}>
      <PaperThemeProvider theme={themes.paper}>
        <NavigationThemeProvider value={themes.navigation}>{children}</NavigationThemeProvider>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
