import { Platform, type TextStyle } from 'react-native';

/** Each value is both the PostScript name (iOS) and the file name (Android). */
export const fonts = {
  display: 'CormorantSC-Bold',
  body: 'CrimsonPro-Regular',
  semibold: 'CrimsonPro-SemiBold',
  italic: 'CrimsonPro-Italic',
} as const;

export interface TextVariant {
  style: TextStyle;
  /** The largest system text scale that applies. */
  maxScale: number;
}

function createVariant(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxScale = 2,
): TextVariant {
  const letterSpacing = fontFamily === fonts.display ? 1 : 0;
  // iOS selects the face by fontStyle. Android would look for a file with an "_italic" suffix.
  const fontStyle =
    Platform.OS === 'ios' && fontFamily === fonts.italic ? 'italic' : undefined;
  return {
    style: {
      fontFamily,
      fontStyle,
      fontSize,
      lineHeight,
      letterSpacing,
      fontVariant: ['lining-nums'],
    },
    maxScale,
  };
}

export const typography = {
  timer: createVariant(fonts.body, 64, 72, 1),
  wordmark: createVariant(fonts.display, 38, 46, 1.2),
  display: createVariant(fonts.display, 30, 36, 1.3),
  title: createVariant(fonts.display, 24, 29, 1.3),
  heading: createVariant(fonts.display, 20, 24, 1.4),
  section: createVariant(fonts.display, 15, 20, 1.6),
  overline: createVariant(fonts.display, 13, 17, 1.6),
  lead: createVariant(fonts.body, 19, 24),
  body: createVariant(fonts.body, 17, 24),
  bodyStrong: createVariant(fonts.semibold, 17, 22),
  label: createVariant(fonts.body, 16, 21),
  labelStrong: createVariant(fonts.semibold, 16, 21),
  caption: createVariant(fonts.body, 14, 19),
  captionItalic: createVariant(fonts.italic, 14, 19),
  quote: createVariant(fonts.italic, 19, 26),
  italic: createVariant(fonts.italic, 17, 23),
  // For text inside fixed geometry, such as rating buttons, the tab bar, wheels and charts.
  fixedLarge: createVariant(fonts.body, 18, 22, 1.3),
  fixed: createVariant(fonts.body, 15, 19, 1.2),
  fixedSmall: createVariant(fonts.body, 13, 16, 1.2),
};

export type TextVariantName = keyof typeof typography;
