const LIGHT_COLORS = {
  background: '#F4F5F7',
  glow: '#E3EBFD',
  surface: '#FFFFFF',
  controlFill: '#EEF0F4',
  raisedFill: '#FFFFFF',
  separator: '#E5E7EB',
  handle: '#C9CED8',
  scrim: 'rgba(10, 14, 26, 0.45)',
  primaryText: '#111827',
  secondaryText: '#4B5563',
  captionText: '#636B78',
  accentFill: '#2563EB',
  accentText: '#1D4ED8',
  accentTint: '#E6EDFD',
  dangerFill: '#DC2626',
  dangerText: '#B91C1C',
  dangerTint: '#FEE2E2',
  warningText: '#92400E',
  warningTint: '#FEF3C7',
  successText: '#047857',
  privateText: '#6D28D9',
  privateTint: '#EDE9FE',
  onFillText: '#FFFFFF',
  starFill: '#FBBF24',
  starOutline: '#D97706',
  bannerFill: '#FDE047',
  bannerText: '#422006',
  toastFill: '#111827',
  toastText: '#FAFAFA',
  toastActionText: '#93BBFF',
  toastErrorText: '#FCA5A5',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  shadows: { card: string; floating: string; sheet: string };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 1px 4px rgba(17, 24, 39, 0.05)',
    floating: '0 4px 16px rgba(17, 24, 39, 0.18)',
    sheet: '0 -2px 16px rgba(17, 24, 39, 0.12)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    background: '#0A0E1A',
    glow: '#172A52',
    surface: '#151C2C',
    controlFill: '#222B3D',
    raisedFill: '#3A465E',
    separator: '#242D40',
    handle: '#434E66',
    scrim: 'rgba(0, 0, 0, 0.6)',
    primaryText: '#FAFAFA',
    secondaryText: '#A9B1BF',
    captionText: '#8B95A5',
    accentText: '#7FB0FF',
    accentTint: '#172A52',
    dangerText: '#F87171',
    dangerTint: '#3B1A22',
    warningText: '#FCD34D',
    warningTint: '#3A2C10',
    successText: '#34D399',
    privateText: '#C4B5FD',
    privateTint: '#33286B',
    starOutline: '#FBBF24',
    toastFill: '#2F3A50',
  },
  shadows: {
    card: '0 1px 4px rgba(0, 0, 0, 0.2)',
    floating: '0 4px 16px rgba(0, 0, 0, 0.45)',
    // A dark sheet needs a light edge to stand out from a dark page.
    sheet: '0 -1px 0 rgba(255, 255, 255, 0.14)',
  },
};

export const PRIVATE_THEME: Theme = {
  ...DARK_THEME,
  colors: {
    ...DARK_THEME.colors,
    background: '#120E22',
    glow: '#33286B',
    surface: '#1E1838',
    controlFill: '#2D2552',
    raisedFill: '#483C80',
    separator: '#2F2754',
    handle: '#51468A',
    secondaryText: '#C0B8E0',
    captionText: '#A39BC7',
    accentText: '#C4B5FD',
    accentTint: '#33286B',
    toastFill: '#3A3068',
  },
};

export const BRAND_GRADIENT = { start: '#4F8DFF', end: '#1D4ED8' };

/** Each keeps a 4.5 contrast with `onFillText`. */
export const LETTER_TILE_COLORS = [
  '#0F766E',
  '#475569',
  '#C2410C',
  '#7C3AED',
  '#0369A1',
  '#15803D',
  '#BE185D',
  '#B45309',
];
