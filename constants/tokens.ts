// The only source of colours and fonts. tailwind.config.js derives its classes from this file.
import kebabCase from 'lodash/kebabCase';

const LIGHT_PALETTE = {
  page: '#FBFCFD',
  card: '#FFFFFF',
  inset: '#F0F3F7',
  raised: '#FFFFFF',
  border: '#E0E5EB',
  controlOff: '#858B94',
  hover: '#5B4CCC12',
  backdrop: '#000000',
  foreground: '#000000',
  muted: '#454545',
  placeholder: '#666B73',
  primary: '#5B4CCC',
  primaryTint: '#DDE2FB',
  onFill: '#FFFFFF',
  link: '#006CBF',
  danger: '#D42929',
  dangerFill: '#D93C3C',
  accent: '#FF8A4C',
  pendingFill: '#FFB07F',
  warning: '#B35215',
  warningTint: '#FFEFE5',
  success: '#148148',
  successTint: '#E8F9ED',
  error: '#CC2828',
  errorTint: '#FDE6E6',
  neutral: '#454545',
  neutralTint: '#EBEFF2',
  info: '#1B67E0',
  infoTint: '#E8F0FF',
  chartPrimary: '#7C73FF',
  chartBar: '#A59FFF',
  chartSecondary: '#FF9191',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#000000',
  card: '#0D0D0D',
  inset: '#1A1A1A',
  raised: '#2F2F2F',
  border: '#413E47',
  controlOff: '#6E6B75',
  hover: '#FFFFFF14',
  foreground: '#FFFFFF',
  muted: '#919191',
  placeholder: '#919191',
  primary: '#9486FB',
  primaryTint: '#282446',
  link: '#0084E9',
  danger: '#DF5B5B',
  warning: '#E6762F',
  warningTint: '#3A1E11',
  success: '#1AA45B',
  successTint: '#122E25',
  error: '#E47474',
  errorTint: '#5E1010',
  neutral: '#BBBBBB',
  neutralTint: '#2F2F2F',
  info: '#4786E9',
  infoTint: '#101F40',
  chartBar: '#5F58C0',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** A text colour that has a matching background, named `${tone}Tint`. */
export type Tone = 'primary' | 'info' | 'success' | 'warning' | 'error' | 'neutral';

export const PRIMARY_GRADIENT = ['#5B4CCC', '#6347C2', '#8056D1'] as const;

/** Avatar and note colours, the same in light and dark. */
export const PASTELS = [
  { background: '#E0E7FF', text: '#3730A3' },
  { background: '#D1FAE5', text: '#065F46' },
  { background: '#FEF3C7', text: '#92400E' },
  { background: '#FCE7F3', text: '#9D174D' },
  { background: '#CFFAFE', text: '#155E75' },
  { background: '#FFEDD5', text: '#9A3412' },
  { background: '#EDE9FE', text: '#5B21B6' },
] as const;

export type Pastel = (typeof PASTELS)[number];

/** The corner radius of an avatar or icon tile, as a fraction of its size. */
export const CORNER_RATIOS = { square: 0.3, circle: 0.5 };

export const FONT_FAMILIES = {
  body: 'Poppins_400Regular',
  bodyMedium: 'Poppins_500Medium',
  heading: 'DMSans_600SemiBold',
  headingBold: 'DMSans_700Bold',
} as const;

/** For `withSpring`, which skips the animation when the system asks for reduced motion. */
/** In points. The classes `min-h-target` and `min-w-target` have the same size. */
export const MIN_TARGET_SIZE = 44;

export const SPRING = { damping: 22, stiffness: 260, mass: 0.8 } as const;

export function getColorVariable(colorName: string): `--${string}` {
  return `--${kebabCase(colorName)}`;
}
