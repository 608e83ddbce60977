// tailwind.config.js and the artwork script load this file in Node, so it must not import anything.

export type Tone =
  | 'primary'
  | 'neutral'
  | 'warning'
  | 'emergency'
  | 'health'
  | 'food_water'
  | 'adoption'
  | 'lost_pet'
  | 'helped';

export interface ToneColors {
  /** Solid background under white content. */
  fill: string;
  /** Text and icons on `soft` or on a neutral background. */
  text: string;
  /** Tinted background under `text`. */
  soft: string;
}

export const WHITE = '#FFFFFF';
export const TROPHY_GOLD = '#F59E0B';

const lightColors = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#F3F4F6',
  border: '#E5E7EB',
  /** Boundary of inputs and switches, which needs a contrast of 3:1. */
  outline: '#8B93A1',
  foreground: '#111827',
  muted: '#5B6472',
  /** Decoration only: its contrast is too low for text on or under it. */
  accent: '#10B981',
};

const darkColors: typeof lightColors = {
  background: '#0F1715',
  card: '#18221F',
  surface: '#222E2A',
  border: '#2C3A35',
  outline: '#66766F',
  foreground: '#F3F4F6',
  muted: '#A3B0AB',
  accent: '#10B981',
};

const lightTones: Record<Tone, ToneColors> = {
  primary: { fill: '#047857', text: '#047857', soft: '#E5F7EF' },
  neutral: { fill: '#4B5563', text: '#4B5563', soft: '#F0F1F4' },
  warning: { fill: '#B45309', text: '#A34A08', soft: '#FAF0E6' },
  emergency: { fill: '#DC2626', text: '#B91C1C', soft: '#FCE8E8' },
  health: { fill: '#7C3AED', text: '#7231E0', soft: '#F0E8FD' },
  food_water: { fill: '#B45309', text: '#A34A08', soft: '#F8ECE1' },
  adoption: { fill: '#BE185D', text: '#BE185D', soft: '#F9E5ED' },
  lost_pet: { fill: '#2563EB', text: '#1D56D8', soft: '#E5EDFD' },
  helped: { fill: '#15803D', text: '#137337', soft: '#E3F1E8' },
};

const darkTones: Record<Tone, ToneColors> = {
  primary: { ...lightTones.primary, text: '#34D399', soft: '#12352B' },
  neutral: { ...lightTones.neutral, text: '#B7C2BE', soft: '#26332E' },
  warning: { ...lightTones.warning, text: '#FCD34D', soft: '#33291A' },
  emergency: { ...lightTones.emergency, text: '#FCA5A5', soft: '#3B2221' },
  health: { ...lightTones.health, text: '#C4B5FD', soft: '#2C2745' },
  food_water: { ...lightTones.food_water, text: '#FCD34D', soft: '#33291A' },
  adoption: { ...lightTones.adoption, text: '#F9A8D4', soft: '#39202D' },
  lost_pet: { ...lightTones.lost_pet, text: '#93C5FD', soft: '#1B2D47' },
  helped: { ...lightTones.helped, text: '#86EFAC', soft: '#173624' },
};

const lightMapColors = {
  land: '#EDF0EC',
  road: '#FFFFFF',
  park: '#CDEBD3',
  water: '#BFDFF5',
  label: '#5B6472',
  cluster: '#111827',
  position: '#3B82F6',
};

const darkMapColors: typeof lightMapColors = {
  ...lightMapColors,
  land: '#17201D',
  road: '#2A3632',
  park: '#173626',
  water: '#12303F',
  label: '#A3B0AB',
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  map: lightMapColors,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  map: darkMapColors,
};

export const gradients = {
  /** Dark enough for white text. */
  brand: ['#065F46', '#047857'],
  action: ['#10B981', '#047857'],
  rose: ['#DB5A93', '#BE185D'],
  red: ['#F26B6B', '#DC2626'],
  locked: ['#B8BEC9', '#949CAA'],
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  subtle: '0px 1px 3px rgba(17, 24, 39, 0.12)',
  floating: '0px 2px 10px rgba(17, 24, 39, 0.14)',
};

export const fontFamilies = {
  normal: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

export const typeScale = {
  display: { fontSize: 34, lineHeight: 42 },
  title: { fontSize: 26, lineHeight: 33 },
  heading: { fontSize: 19, lineHeight: 26 },
  large: { fontSize: 16, lineHeight: 23 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  tag: { fontSize: 12, lineHeight: 16 },
};

export const radii = { control: 16, card: 18, sheet: 28 };

export const SCREEN_PADDING = 16;
