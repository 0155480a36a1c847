import {DARK_THEME, LIGHT_THEME} from '@constants/colors';

/** Each background, with the text colours that the app draws on it. */
const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'textMuted', 'action', 'profit', 'loss', 'danger'],
  surface: ['text', 'textMuted', 'action', 'profit', 'loss', 'danger', 'warning'],
  track: ['text', 'textMuted'],
  activeSegment: ['text'],
  brand: ['onBrand', 'onBrandMuted', 'accent', 'profitOnBrand', 'lossOnBrand'],
  brandTrack: ['onBrand', 'accent'],
  accent: ['onAccent'],
  selected: ['onSelected'],
  danger: ['onDanger'],
  actionTint: ['action'],
  profitTint: ['text', 'profit'],
  lossTint: ['text', 'loss'],
  horseTint: ['horse'],
  boatTint: ['boat'],
  keirinTint: ['keirin'],
  autoTint: ['auto'],
};

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map(text => [text, background]),
);

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, {colors}) => {
  test.each(colorPairs)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
