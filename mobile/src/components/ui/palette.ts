/** Each token is also a Tailwind color that follows the color scheme, such as `bg-surface`. */
const LIGHT_PALETTE = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  inset: '#F3F4F6',
  outline: '#E5E7EB',
  main: '#111827',
  secondary: '#374151',
  caption: '#6B7280',
  /** For icons. On a light surface it has too little contrast for text. */
  accent: '#00A2A5',
  /** The accent as a text color. */
  link: '#00787A',
  /** The accent as a background for white text. */
  primary: '#008284',
  active: '#059669',
  favourite: '#F59E0B',
  danger: '#DC2626',
  water: '#D6E9F2',
  land: '#FBFBF7',
  route: '#C2410C',
  white: '#FFFFFF',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  page: '#030712',
  surface: '#111827',
  inset: '#1F2937',
  outline: '#374151',
  main: '#F3F4F6',
  secondary: '#D1D5DB',
  caption: '#9CA3AF',
  accent: '#00A2A5',
  link: '#00A2A5',
  primary: '#008284',
  active: '#34D399',
  favourite: '#FBBF24',
  danger: '#F87171',
  water: '#0A1622',
  land: '#1F2937',
  route: '#FDBA74',
  white: '#FFFFFF',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
