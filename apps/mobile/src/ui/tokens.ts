import type palette from './palette.json';

export type Colors = typeof palette.light;
export type ColorName = keyof Colors;

/** A colour that has a container, named `<tone>Container`. */
export type Tone = 'primary' | 'menstrual' | 'luteal' | 'meal' | 'water';

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const SCREEN_MARGIN = SPACING.xl;
export const RADII = { tile: 14, field: 16, card: 22, sheet: 28, pill: 999 } as const;
export const SIZES = { touchTarget: 44, button: 54, icon: 20, border: 1, selection: 2 } as const;
export const MAX_FONT_SCALE = 2;
/** For large headings, titles that do not scroll, and text in a box that cannot grow. */
export const REDUCED_FONT_SCALE = 1.4;
export const MOTION_DURATION_MS = 240;
export const OPACITY = { pressed: 0.65, disabled: 0.4 } as const;

const SERIF = 'Fraunces_500Medium';
const REGULAR = 'DMSans_400Regular';
const MEDIUM = 'DMSans_500Medium';
const SEMIBOLD = 'DMSans_600SemiBold';

export const TYPOGRAPHY = {
  display: { fontFamily: SERIF, fontSize: 48, lineHeight: 52 },
  title: { fontFamily: SERIF, fontSize: 30, lineHeight: 36 },
  section: { fontFamily: SERIF, fontSize: 20, lineHeight: 26 },
  headline: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;
