export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  tile: 14,
  inset: 16,
  card: 20,
  bar: 24,
  header: 32,
  pill: 999,
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const WIDTH = {
  /** From here, panes and cards sit side by side. */
  wide: 768,
  listPane: 340,
  sheet: 560,
  /** The longest comfortable line of a form or note. */
  reading: 760,
} as const;

const fontFamily = 'Inter';

export const TYPE = {
  title: {
    fontFamily,
    fontSize: 26,
    lineHeight: 32,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  figure: { fontFamily, fontSize: 22, lineHeight: 27, fontWeight: '700' },
  heading: { fontFamily, fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontFamily, fontSize: 16, lineHeight: 21, fontWeight: '700' },
  row: { fontFamily, fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontFamily, fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  detail: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontFamily, fontSize: 12, lineHeight: 16, fontWeight: '400' },
  section: {
    fontFamily,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  // No line height: on iOS it pushes a one-line field's text off centre.
  input: { fontFamily, fontSize: 16, fontWeight: '400' },
} as const;
