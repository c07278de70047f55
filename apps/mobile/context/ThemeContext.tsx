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
// Paper's Babel plugin cannot resolve the MD3 themes: importing one bundles the whole library.
import {
  DefaultTheme as PaperDefaultTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { COLORS, type Colors, type ColorScheme } from '../constants/theme';
import { useAppSelector } from '../store/hooks';
import { useServices } from './ServicesContext';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const NAVIGATION_THEMES = { light: DefaultTheme, dark: DarkTheme };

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
    const navigation = NAVIGATION_THEMES[colorScheme];
    const overrides = { primary: colors.accent, background: colors.background };
    return {
      app: { colorScheme, colors },
      navigation: { ...navigation, colors: { ...navigation.colors, ...overrides } },
      paper: {
        ...PaperDefaultTheme,
        dark: colorScheme === 'dark',
        colors: {
          ...PaperDefaultTheme.colors,
          ...overrides,
          surface: colors.surface,
          onSurface: colors.text,
        },
      },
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
