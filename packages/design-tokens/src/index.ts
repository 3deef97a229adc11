export const colors = {
  page: '#0B0B0C',
  raised: 'rgba(255, 255, 255, 0.05)',
  pressed: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  /** Opaque, for what floats over content. */
  floating: '#232325',
  rule: '#1A1A1D',
  edge: '#63636E',
  main: '#F2F2F2',
  supporting: '#A8A8AA',
  faint: '#89898E',
  accent: '#808B99',
  tint: 'rgba(128, 139, 153, 0.2)',
  gold: '#C4A265',
  danger: '#C27474',
  success: '#22C55E',
  link: '#9BB8A8',
} as const;

export const fonts = {
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansStrong: 'Inter-SemiBold',
  serif: 'IBMPlexSerif-Regular',
  serifStrong: 'IBMPlexSerif-SemiBold',
  serifItalic: 'IBMPlexSerif-Italic',
  serifStrongItalic: 'IBMPlexSerif-SemiBoldItalic',
  /** On the web. */
  icons: 'Icons',
} as const;

export const typeScale = {
  wordmark: { fontFamily: fonts.serifStrong, fontSize: 44, lineHeight: 50, letterSpacing: -0.8 },
  title: { fontFamily: fonts.sansStrong, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.sansStrong, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  headline: { fontFamily: fonts.sansStrong, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  header: { fontFamily: fonts.sansStrong, fontSize: 17, lineHeight: 22 },
  reading: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 28 },
  excerpt: { fontFamily: fonts.serif, fontSize: 16, lineHeight: 24 },
  control: { fontFamily: fonts.sansStrong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 22 },
  tab: { fontFamily: fonts.sansStrong, fontSize: 15, lineHeight: 20 },
  item: { fontFamily: fonts.sansMedium, fontSize: 15, lineHeight: 20 },
  name: { fontFamily: fonts.sansStrong, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.sansMedium, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20 },
  section: {
    fontFamily: fonts.sansStrong,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: fonts.sansMedium, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: fonts.sans, fontSize: 12, lineHeight: 18 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 } as const;

export const radii = { box: 8, pill: 16, chip: 22, round: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  /** Page buttons, fields, the header and the compose disc. */
  control: 56,
  /** The widest that content gets. */
  column: 680,
  icon: { small: 16, medium: 20, large: 24 },
  avatar: { small: 32, medium: 40, large: 80 },
} as const;

export type ColorName = keyof typeof colors;
export type TypeName = keyof typeof typeScale;
