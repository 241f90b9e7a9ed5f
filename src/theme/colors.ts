export const colors = {
  backgroundTop: '#050814',
  backgroundMiddle: '#0A1024',
  backgroundBottom: '#16214A',
  cardTop: '#1D2950',
  cardBottom: '#131C38',
  input: '#0B1126',
  track: '#39446B',

  text: '#F4EDDD',
  textSecondary: '#AEB6CF',
  placeholder: '#8A94B5',
  accent: '#E2C38B',
  onAccent: '#0A1024',
  danger: '#F09A8C',
  chartSecondary: '#A9B8F0',

  border: 'rgba(255, 255, 255, 0.09)',
  borderStrong: 'rgba(255, 255, 255, 0.16)',
  accentBorder: 'rgba(226, 195, 139, 0.6)',
  accentMuted: 'rgba(226, 195, 139, 0.28)',
  accentTint: 'rgba(226, 195, 139, 0.12)',
  dangerBorder: 'rgba(240, 154, 140, 0.6)',
  backdrop: '#000000',
  transparent: 'transparent',
  /** Full luminance, for SVG masks. */
  mask: '#FFFFFF',
} as const;

export type ColorName = keyof typeof colors;

export interface GradientStop {
  offset: number;
  color: string;
  /** react-native-svg ignores the alpha of a stop's colour. */
  opacity?: number;
}

function createGradient(startColor: string, endColor: string): GradientStop[] {
  return [
    { offset: 0, color: startColor },
    { offset: 1, color: endColor },
  ];
}

export const gradients = {
  background: [
    { offset: 0, color: colors.backgroundTop },
    { offset: 0.45, color: colors.backgroundMiddle },
    { offset: 1, color: colors.backgroundBottom },
  ],
  card: createGradient(colors.cardTop, colors.cardBottom),
  primary: createGradient('#F0D9A6', '#CFA863'),
  secondary: createGradient(colors.backgroundTop, '#26335F'),
  tabBar: createGradient(colors.backgroundTop, colors.cardTop),
  rule: [
    { offset: 0, color: colors.accent, opacity: 0.4 },
    { offset: 1, color: colors.accent, opacity: 0 },
  ],
} satisfies Record<string, GradientStop[]>;

/** Values for the `boxShadow` style. */
export const shadows = {
  glow: '0 4px 22px rgba(226, 195, 139, 0.25)',
  raised: '0 6px 16px rgba(0, 0, 0, 0.5)',
} as const;
