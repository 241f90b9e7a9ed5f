import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, MoonDisc } from '../../components';
import type { Entry } from '../../domain/entry/entry';
import {
  computeMoonPosition,
  type MoonPosition,
} from '../../domain/moon/moonPosition';
import type { Review } from '../../domain/review';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { formatDuration, joinWithDots } from '../../i18n/formatText';
import { spacing } from '../../theme';

function MoonColumn({
  label,
  moon,
}: {
  label: string;
  moon: MoonPosition;
}): ReactElement {
  return (
    <View accessible style={styles.column}>
      <MoonDisc elongation={moon.elongation} size={66} />
      <AppText
        variant="section"
        color="accent"
        align="center"
        style={styles.columnLabel}
      >
        {label}
      </AppText>
      <AppText variant="label" align="center">
        {t(`moon.phase.${moon.phase}`)}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {joinWithDots([
          t(`moon.sign.${moon.sign}`),
          `${Math.round(moon.illumination)}%`,
        ])}
      </AppText>
    </View>
  );
}

function ElapsedTime({ start, end }: { start: Date; end: Date }): ReactElement {
  return (
    <View style={styles.elapsed}>
      <View style={styles.intermediateMoons}>
        {[1 / 3, 2 / 3].map(fraction => {
          const instant = new Date(
            start.getTime() + (end.getTime() - start.getTime()) * fraction,
          );
          return (
            <MoonDisc
              key={fraction}
              elongation={computeMoonPosition(instant).elongation}
              size={11}
            />
          );
        })}
        <Icon name="chevron-right" size={16} />
      </View>
      <AppText variant="fixedSmall" color="textSecondary" align="center">
        {formatDuration(start, end)}
      </AppText>
    </View>
  );
}

/** The pre-filled part of the review form: title, intent, and the moon at the cast and at the review. */
export const SpellSummary = memo(function SpellSummary({
  spell,
  storedReview,
}: {
  spell: Entry;
  storedReview: Review | undefined;
}): ReactElement {
  const now = useNow();
  const { formatRecentDate } = useDateFormatter();
  const reviewedAt = storedReview ? new Date(storedReview.createdAt) : now;
  const intent = spell.type === 'spell' ? spell.details.intent : '';
  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="title" align="center">
          {spell.title}
        </AppText>
        {intent !== '' && (
          <AppText variant="italic" color="textSecondary" align="center">
            {t('common.quoted', { text: intent })}
          </AppText>
        )}
      </View>
      <Card style={styles.card}>
        <MoonColumn
          label={t('review.then', { date: formatRecentDate(spell, now) })}
          moon={spell.moon}
        />
        <ElapsedTime start={new Date(spell.occurredAt)} end={reviewedAt} />
        <MoonColumn
          label={t(storedReview ? 'review.reviewed' : 'review.now', {
            date: formatRecentDate(reviewedAt, now),
          })}
          moon={storedReview?.moon ?? computeMoonPosition(now)}
        />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  card: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  column: { flex: 1, alignItems: 'center' },
  columnLabel: { marginTop: spacing.sm },
  elapsed: { width: 64, alignItems: 'center', paddingTop: spacing.gutter },
  intermediateMoons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
