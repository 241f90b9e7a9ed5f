export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { sm: 8, md: 14, card: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  floatingButton: 56,
  header: 60,
  tabBar: 70,
} as const;

/** Milliseconds. */
export const durations = {
  fast: 150,
  normal: 250,
  slow: 350,
  pageTurn: 500,
} as const;
