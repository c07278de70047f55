import { BRAND_GRADIENT, getVenueGradient } from './gradients';
import { COLORS, MEDIA_COLORS, TONES } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

// The relative luminance and contrast ratio of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function blendColors(rgbaColor, backgroundHexColor) {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  const background = backgroundHexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  const channels = [red, green, blue].map((channel, index) =>
    Math.round(channel * alpha + background[index] * (1 - alpha)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

function findLowContrastPairs(colorPairs) {
  return colorPairs.filter((pair) => {
    const luminances = pair.map((color) => calculateLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST_RATIO;
  });
}

it.each(Object.entries(COLORS))('meets WCAG AA for text in the %s theme', (_name, colors) => {
  const textPairs = ['text', 'secondaryText', 'accent', 'success', 'error'].flatMap((name) => [
    [colors[name], colors.background],
    [colors[name], colors.surface],
  ]);
  const tonePairs = [TONES.accent, TONES.success, TONES.error].map((tone) => [
    colors[tone.foreground],
    colors[tone.background],
  ]);

  expect(
    findLowContrastPairs([...textPairs, ...tonePairs, [colors.onAccent, colors.accentFill]]),
  ).toEqual([]);
});

it.each(Object.entries(COLORS))(
  'meets WCAG AA on translucent fills in the %s theme',
  (_name, colors) => {
    const panelPairs = ['text', 'secondaryText', 'accent', 'success', 'error'].map((name) => [
      colors[name],
      blendColors(colors.panel, colors.background),
    ]);
    const buttonPair = [colors.text, blendColors(colors.secondaryFill, colors.background)];
    // The camera may be pointed at white paper.
    const scannerPair = [colors.onMedia, blendColors(colors.mediaControl, '#FFFFFF')];

    expect(findLowContrastPairs([...panelPairs, buttonPair, scannerPair])).toEqual([]);
  },
);

it('meets WCAG AA for white text on passes and scan results', () => {
  const venueColors = [...'abcdefghijklmnop'].flatMap(getVenueGradient);
  const backgrounds = [...BRAND_GRADIENT, ...venueColors, ...Object.values(MEDIA_COLORS)];

  expect(findLowContrastPairs(backgrounds.map((color) => ['#FFFFFF', color]))).toEqual([]);
});
