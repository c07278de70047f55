import { alpha, colorsTuple, createTheme, type CSSVariablesResolver, darken } from '@mantine/core';

const LIGHT_PALETTE = {
  background: '#F2F2F7',
  surface: '#FCF9F6',
  panel: alpha('#F9EFE7', 0.6),
  secondaryButton: alpha('#E6DCD1', 0.7),
  border: alpha('#000000', 0.08),
  inputBorder: '#968B82',
  text: '#4D4239',
  secondaryText: '#6B625B',
  accentFill: '#FF7B50',
  accentText: '#B8431A',
  error: '#B3261E',
  success: '#1B6B45',
  chartSecond: '#7A5848',
  chartThird: '#2A8C82',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  background: '#121212',
  surface: '#1C191B',
  panel: alpha('#2D272B', 0.6),
  secondaryButton: alpha('#3A2E2F', 0.7),
  border: alpha('#FFFFFF', 0.15),
  inputBorder: '#726B6C',
  text: '#FFFFFF',
  secondaryText: '#A39E9B',
  accentFill: '#FFA726',
  accentText: '#FFA726',
  error: '#FF6E6B',
  success: '#6FD39B',
  chartSecond: '#A98474',
  chartThird: '#4DB6AC',
};

const DANGER_FILL = LIGHT_PALETTE.error;

function createColorVariables(name: string, fill: string, text: string): Record<string, string> {
  return {
    [`--mantine-color-${name}-filled`]: fill,
    [`--mantine-color-${name}-filled-hover`]: darken(fill, 0.08),
    [`--mantine-color-${name}-light`]: alpha(text, 0.1),
    [`--mantine-color-${name}-light-hover`]: alpha(text, 0.14),
    [`--mantine-color-${name}-light-color`]: text,
    [`--mantine-color-${name}-text`]: text,
  };
}

function createSchemeVariables(palette: typeof LIGHT_PALETTE): Record<string, string> {
  return {
    ...createColorVariables('accent', palette.accentFill, palette.accentText),
    ...createColorVariables('danger', DANGER_FILL, palette.error),
    ...createColorVariables('positive', palette.success, palette.success),
    ...createColorVariables('neutral', palette.secondaryText, palette.text),
    '--mantine-color-body': palette.surface,
    '--mantine-color-text': palette.text,
    '--mantine-color-bright': palette.text,
    '--mantine-color-dimmed': palette.secondaryText,
    '--mantine-color-placeholder': palette.secondaryText,
    '--mantine-color-anchor': palette.accentText,
    '--mantine-color-error': palette.error,
    '--mantine-color-default': palette.secondaryButton,
    '--mantine-color-default-hover': alpha(palette.secondaryButton, 1),
    '--mantine-color-default-color': palette.text,
    '--mantine-color-default-border': palette.border,
    '--cocuyo-background': palette.background,
    '--cocuyo-panel': palette.panel,
    '--cocuyo-input-border': palette.inputBorder,
    '--cocuyo-chart-first': palette.accentFill,
    '--cocuyo-chart-second': palette.chartSecond,
    '--cocuyo-chart-third': palette.chartThird,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: createSchemeVariables(LIGHT_PALETTE),
  dark: createSchemeVariables(DARK_PALETTE),
});

export const theme = createTheme({
  fontFamily: 'Roboto, system-ui, sans-serif',
  fontWeights: { regular: '400', medium: '500', bold: '700' },
  headings: { sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.125rem' } } },
  black: '#21160F',
  // Mantine picks the text colour on a fill from these values; resolveCssVariables sets the rest.
  colors: {
    accent: colorsTuple(LIGHT_PALETTE.accentFill),
    danger: colorsTuple(DANGER_FILL),
    positive: colorsTuple(LIGHT_PALETTE.success),
    neutral: colorsTuple(LIGHT_PALETTE.secondaryText),
  },
  primaryColor: 'accent',
  autoContrast: true,
  radius: { md: '0.75rem', lg: '1rem' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Badge: { defaultProps: { variant: 'light', size: 'lg' } },
    Button: { defaultProps: { radius: 'lg' } },
    Card: { defaultProps: { radius: 'lg', padding: 'lg' } },
    // A stray click on the backdrop must not discard what was typed.
    Modal: {
      defaultProps: { radius: 'lg', padding: 'lg', centered: true, closeOnClickOutside: false },
    },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    },
    SegmentedControl: { defaultProps: { radius: 'xl', withItemsBorders: false } },
    Table: { defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'sm', tabularNums: true } },
  },
});
