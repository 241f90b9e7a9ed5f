import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { Button, EntryCard, Hint, Section } from '../../components';
import {
  MAX_DUE_COUNT,
  type HomeOverview,
  type SpellFollowUp,
} from '../../database/homeOverview';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { formatDuration } from '../../i18n/formatText';
import { useStackNavigation } from '../shared/useStackNavigation';
import { ExactAlarmBanner } from './ReminderBanner';

function FollowUpCard({
  followUp,
  spell,
  now,
}: SpellFollowUp & { now: Date }): ReactElement {
  const navigation = useStackNavigation();
  const { formatDate } = useDateFormatter();
  const dueAt = new Date(followUp.dueAt);
  const openSpell = (): void =>
    navigation.navigate('EntryDetail', { entryId: spell.id });

  if (followUp.state === 'scheduled') {
    const when = formatDate(dueAt, isSameDay(dueAt, now) ? 'time' : 'dayMonth');
    return (
      <EntryCard
        entry={spell}
        caption={t('home.reviewIn', {
          duration: formatDuration(now, dueAt),
          when,
        })}
        onPress={openSpell}
      />
    );
  }
  return (
    <EntryCard
      entry={spell}
      caption={t('home.castAgo', {
        duration: formatDuration(new Date(spell.occurredAt), now),
      })}
      isHighlighted
      onPress={openSpell}
      action={
        <Button
          variant="compact"
          label={t('home.review')}
          aria-label={t('home.reviewSpell', { title: spell.title })}
          onPress={() =>
            navigation.navigate('Review', {
              entryId: spell.id,
              followUpId: followUp.id,
            })
          }
        />
      }
    />
  );
}

interface FollowUpsSectionProps {
  overview: HomeOverview;
  now: Date;
  onShowMore(): void;
}

export function FollowUpsSection({
  overview,
  now,
  onShowMore,
}: FollowUpsSectionProps): ReactElement {
  const { followUps, dueCount, hasMoreFollowUps } = overview;
  const amount = dueCount === MAX_DUE_COUNT ? `${dueCount}+` : dueCount;
  return (
    <Section
      title={t('home.followUps')}
      note={dueCount > 0 ? t('home.dueCount', { amount }) : undefined}
    >
      {followUps.map(item => (
        <FollowUpCard key={item.followUp.id} {...item} now={now} />
      ))}
      {followUps.length === 0 && (
        <Hint icon="bell-outline" text={t('home.noFollowUps')} />
      )}
      {hasMoreFollowUps && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={onShowMore}
        />
      )}
      <ExactAlarmBanner />
    </Section>
  );
}
