import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import type { SigilStroke } from '../domain/entry/sigil';
import { t } from '../i18n';
import { colors } from '../theme';
import { SigilGlyph } from './SigilGlyph';

interface SigilFrameProps {
  strokes: SigilStroke[];
  size: number;
  /** Adds dashed axes and an inner circle to draw against. */
  hasGuides?: boolean;
}

/** A sigil inside its double ring, with a text equivalent. */
export function SigilFrame({
  strokes,
  size,
  hasGuides = false,
}: SigilFrameProps): ReactElement {
  const gradientId = useId();
  return (
    <View
      accessible
      role="img"
      aria-label={t('sigil.drawing', { count: strokes.length })}
    >
      <Svg
        width={size}
        height={size}
        viewBox="-100 -100 200 200"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.2} stopColor={colors.cardTop} />
            <Stop offset={1} stopColor={colors.cardTop} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={100} fill={`url(#${gradientId})`} />
        <G fill="none" stroke={colors.accentMuted} strokeWidth={0.5}>
          <Circle r={86} />
          <Circle r={82.5} />
          {hasGuides && (
            <G strokeDasharray="1 3">
              <Circle r={44} />
              <Path d="M-82 0H82M0 -82V82" />
            </G>
          )}
        </G>
      </Svg>
      <SigilGlyph strokes={strokes} size={size} />
    </View>
  );
}
