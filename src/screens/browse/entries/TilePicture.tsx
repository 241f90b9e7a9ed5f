import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import {
  AppText,
  ENTRY_TYPE_ICONS,
  Icon,
  MoonDisc,
  SigilGlyph,
  TarotThumbnail,
} from '../../../components';
import type { EntrySummary } from '../../../domain/entry/entrySummary';
import { createOpeningSnippet } from '../../../domain/searchSnippet';
import { t } from '../../../i18n';
import { colors, spacing } from '../../../theme';

const PICTURE_HEIGHT = 116;
const ICON_SIZE = 56;
const QUOTE_LENGTH = 46;

const Glow = memo(function Glow(): ReactElement {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient id={gradientId} r="70%">
            <Stop offset={0} stopColor={colors.cardTop} />
            <Stop offset={1} stopColor={colors.cardBottom} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

function Illustration({
  summary: { entry, excerpt },
}: {
  summary: EntrySummary;
}): ReactElement {
  const typeIcon = (
    <Icon name={ENTRY_TYPE_ICONS[entry.type]} size={ICON_SIZE} />
  );
  switch (entry.type) {
    case 'spell':
      return <MoonDisc elongation={entry.moon.elongation} size={70} />;
    case 'sigil':
      return <SigilGlyph strokes={entry.details.strokes} size={96} />;
    case 'tarot':
      return <TarotThumbnail cards={entry.details.cards} height={84} />;
    case 'ritual':
      return typeIcon;
    case 'voice':
      return <Icon name="waveform" size={ICON_SIZE} />;
    case 'dream':
    case 'note':
      // An excerpt with a match appears beneath the title instead.
      return excerpt.text === '' || excerpt.matches.length > 0 ? (
        typeIcon
      ) : (
        <AppText
          variant="italic"
          align="center"
          numberOfLines={4}
          style={styles.quote}
        >
          {t('common.quoted', {
            text: createOpeningSnippet(excerpt.text, QUOTE_LENGTH).text,
          })}
        </AppText>
      );
  }
}

export function TilePicture({
  summary,
}: {
  summary: EntrySummary;
}): ReactElement {
  return (
    <View style={styles.picture}>
      <Glow />
      <Illustration summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    minHeight: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quote: { alignSelf: 'stretch', margin: spacing.md },
});
