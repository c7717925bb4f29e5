import { DARK_THEME, LETTER_TILE_COLORS, LIGHT_THEME, PRIVATE_THEME } from 'src/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;
const BODY_TEXT_COLORS = [
  'primaryText',
  'secondaryText',
  'captionText',
  'accentText',
  'dangerText',
];
const TEXT_COLORS_BY_FILL = {
  background: BODY_TEXT_COLORS,
  controlFill: BODY_TEXT_COLORS,
  surface: [...BODY_TEXT_COLORS, 'warningText', 'successText'],
  glow: ['primaryText', 'secondaryText'],
  raisedFill: ['primaryText'],
  accentTint: ['primaryText', 'secondaryText', 'accentText'],
  accentFill: ['onFillText'],
  dangerFill: ['onFillText'],
  bannerFill: ['bannerText'],
  toastFill: ['toastText', 'toastActionText', 'toastErrorText'],
};

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: string[]) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
  ['private', PRIVATE_THEME],
])('every text colour of the %s theme meets WCAG AA on its fills', (_name, { colors }) => {
  const failingPairs = Object.entries(TEXT_COLORS_BY_FILL).flatMap(([fill, textColors]) =>
    textColors
      .filter(text => getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST)
      .map(text => `${text} on ${fill}`),
  );

  expect(failingPairs).toEqual([]);
});

test.each(LETTER_TILE_COLORS)('a letter meets WCAG AA on the tile colour %s', color => {
  expect(getContrast(LIGHT_THEME.colors.onFillText, color)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
