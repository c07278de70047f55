/** A scene's colors, from darkest to lightest. */
export interface Palette {
  shadow: string;
  base: string;
  primary: string;
  accent: string;
  light: string;
}

function createPalette(
  ...[shadow, base, primary, accent, light]: [string, string, string, string, string]
): Palette {
  return { shadow, base, primary, accent, light };
}

export const PALETTES = {
  red: createPalette('#14040a', '#520d1c', '#f0372e', '#ffa23a', '#ffeccb'),
  amber: createPalette('#120803', '#44200c', '#de741b', '#ffc04d', '#fff3d6'),
  magenta: createPalette('#0f0418', '#3c0c52', '#f52a8c', '#ffa04d', '#ffe9dc'),
  violet: createPalette('#08051c', '#23116b', '#8a3ffc', '#ff6fd0', '#fbe9ff'),
  blue: createPalette('#020817', '#08235c', '#1a6dff', '#38e8f5', '#e4fbff'),
  green: createPalette('#020f0d', '#063a32', '#0fae7c', '#d4f552', '#f6ffe0'),
  teal: createPalette('#031013', '#0a3740', '#14929a', '#ffb454', '#fff1d8'),
  coral: createPalette('#0a0a20', '#2a2560', '#e8586c', '#ffb36b', '#fff0d9'),
};
