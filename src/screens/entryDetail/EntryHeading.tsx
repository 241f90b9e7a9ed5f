import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, MoonDisc } from '../../components';
import type { EntryOf, EntryType } from '../../domain/entry/entry';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import {
  formatLongitude,
  formatMoonSummary,
  joinWithDots,
} from '../../i18n/formatText';
import { spacing } from '../../theme';

interface EntryHeadingProps {
  entry: EntryOf<EntryType>;
  /** Replaces the moon above the title. */
  picture?: ReactNode;
  /** An intent or question, set in italics. */
  quote?: string;
}

/** The picture, title, date and moon snapshot at the top of an entry. */
export function EntryHeading({
  entry,
  picture,
  quote,
}: EntryHeadingProps): ReactElement {
  const { formatDateTime } = useDateFormatter();
  return (
    <View>
      <View style={styles.picture}>
        {picture ?? <MoonDisc elongation={entry.moon.elongation} size={76} />}
      </View>
      <AppText variant="title" align="center" role="heading" selectable>
        {entry.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {joinWithDots([
          formatDateTime(entry, 'dateLong'),
          t('moon.lunarDay', { day: Math.floor(entry.moon.ageDays) + 1 }),
        ])}
      </AppText>
      <AppText variant="caption" color="accent" align="center">
        {joinWithDots([
          formatMoonSummary(entry.moon),
          formatLongitude(entry.moon),
        ])}
      </AppText>
      {quote ? (
        <AppText variant="quote" align="center" selectable style={styles.quote}>
          {t('common.quoted', { text: quote })}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
  quote: { marginTop: spacing.sm },
});
