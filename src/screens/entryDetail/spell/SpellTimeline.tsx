import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Icon,
  MoonDisc,
  OutcomeStars,
  PressTarget,
  Section,
} from '../../../components';
import type { FollowUp } from '../../../domain/followUp/followUp';
import type { Review } from '../../../domain/review';
import { useAppStore } from '../../../hooks/useAppRuntime';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import {
  formatFollowUpName,
  formatPhaseInSign,
  joinWithDots,
} from '../../../i18n/formatText';
import { spacing } from '../../../theme';
import { DeferFollowUpButton } from '../../followUp/DeferFollowUpButton';
import { openForm } from '../../shared/openForm';
import { useStackNavigation } from '../../shared/useStackNavigation';
import type { DetailProps } from '../DetailProps';
import { TimelineRow } from './TimelineRow';

interface EventRowProps {
  now: Date;
  isLast: boolean;
}

function ReviewRow({
  review,
  now,
  isLast,
}: EventRowProps & { review: Review }): ReactElement {
  const navigation = useStackNavigation();
  const { formatRecentDate } = useDateFormatter();
  return (
    <PressTarget
      accessibilityHint={t('review.edit')}
      onPress={() =>
        openForm(navigation, 'Review', {
          entryId: review.entryId,
          reviewId: review.id,
        })
      }
    >
      <TimelineRow
        marker={<MoonDisc elongation={review.moon.elongation} size={20} />}
        title={t(`review.manifestedSummary.${review.manifested}`)}
        text={joinWithDots([
          formatRecentDate(new Date(review.createdAt), now),
          review.observations,
        ])}
        trailing={
          review.outcome !== null && <OutcomeStars outcome={review.outcome} />
        }
        isLast={isLast}
      />
    </PressTarget>
  );
}

function FollowUpEventRow({
  followUp,
  castAt,
  now,
  isLast,
}: EventRowProps & { followUp: FollowUp; castAt: string }): ReactElement {
  const { formatDate, formatRecentDate } = useDateFormatter();
  const isDenied = useAppStore(
    'reminders',
    state => state.permission?.notifications === 'denied',
  );
  const dueAt = new Date(followUp.dueAt);
  const rowProps = {
    title: formatFollowUpName(followUp),
    trailing: formatRecentDate(dueAt, now),
    isLast,
  };

  if (followUp.state === 'due') {
    return (
      <TimelineRow
        {...rowProps}
        marker={<Icon name="bell-ring" />}
        text={t('followUp.status.due')}
      >
        <DeferFollowUpButton
          variant="compact"
          followUpId={followUp.id}
          castAt={castAt}
          style={styles.deferButton}
        />
      </TimelineRow>
    );
  }
  if (followUp.cancelReason) {
    return (
      <TimelineRow
        {...rowProps}
        marker={<Icon name="bell-off-outline" color="textSecondary" />}
        text={t(`followUp.status.${followUp.cancelReason}`)}
      />
    );
  }
  const status =
    isDenied || followUp.hasSchedulingError ? 'inAppOnly' : 'scheduled';
  return (
    <TimelineRow
      {...rowProps}
      marker={<Icon name="bell-outline" />}
      text={t(`followUp.status.${status}`, { time: formatDate(dueAt, 'time') })}
    />
  );
}

/** The cast, then reviews and follow-ups in order of time. A reviewed follow-up appears as its review. */
export function SpellTimeline({
  entry,
  relations,
}: DetailProps<'spell'>): ReactElement {
  const now = useNow();
  const { formatRecentDate } = useDateFormatter();
  const { mood, moodWord, weather } = entry.details;
  const events = [
    ...relations.reviews.map(review => ({ time: review.createdAt, review })),
    ...relations.followUps
      .filter(({ state }) => state !== 'reviewed')
      .map(followUp => ({ time: followUp.dueAt, followUp })),
  ].sort((first, second) => Date.parse(first.time) - Date.parse(second.time));

  return (
    <Section title={t('spell.timeline')}>
      <Card>
        <TimelineRow
          marker={<MoonDisc elongation={entry.moon.elongation} size={20} />}
          title={t('spell.cast')}
          text={
            joinWithDots([
              moodWord,
              mood !== null && t('spell.moodValue', { mood }),
              weather,
            ]) || formatPhaseInSign(entry.moon)
          }
          trailing={formatRecentDate(entry, now)}
          isLast={events.length === 0}
        />
        {events.map((event, index) => {
          const rowProps = { now, isLast: index === events.length - 1 };
          return 'review' in event ? (
            <ReviewRow
              key={event.review.id}
              review={event.review}
              {...rowProps}
            />
          ) : (
            <FollowUpEventRow
              key={event.followUp.id}
              followUp={event.followUp}
              castAt={entry.occurredAt}
              {...rowProps}
            />
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  deferButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: spacing.sm,
  },
});
