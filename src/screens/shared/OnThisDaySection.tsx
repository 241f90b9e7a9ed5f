import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useState, type ReactElement } from 'react';
import { Button, EntryCard, Hint, QueryView, Section } from '../../components';
import type { Database } from '../../database/Database';
import { listOnThisDayEntries } from '../../database/entryRepository';
import { getWallClockTime } from '../../domain/localTime';
import { useJournalQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { joinWithDots } from '../../i18n/formatText';
import { useStackNavigation } from './useStackNavigation';

const PAGE_SIZE = 3;

interface OnThisDaySectionProps {
  now: Date;
  /** Shown when no earlier year has an entry. Without it the section is then hidden. */
  emptyText?: string;
}

export function OnThisDaySection({
  now,
  emptyText,
}: OnThisDaySectionProps): ReactElement {
  const navigation = useStackNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const todayMs = startOfDay(now).getTime();
  const query = useJournalQuery(
    useCallback(
      (database: Database) =>
        listOnThisDayEntries(database, new Date(todayMs), limit + 1),
      [todayMs, limit],
    ),
  );

  return (
    <QueryView query={query} placeholder={false}>
      {entries =>
        (entries.length > 0 || emptyText !== undefined) && (
          <Section title={t('home.onThisDay')}>
            {entries.slice(0, limit).map(entry => (
              <EntryCard
                key={entry.id}
                entry={entry}
                caption={joinWithDots([
                  t('home.yearsAgo', {
                    count:
                      now.getFullYear() -
                      getWallClockTime(entry).getUTCFullYear(),
                  }),
                  t(`entry.type.${entry.type}`),
                ])}
                onPress={() =>
                  navigation.navigate('EntryDetail', { entryId: entry.id })
                }
              />
            ))}
            {entries.length > limit && (
              <Button
                variant="text"
                label={t('common.showMore')}
                onPress={() => setLimit(limit * 3)}
              />
            )}
            {entries.length === 0 && emptyText !== undefined && (
              <Hint icon="calendar-heart" text={emptyText} />
            )}
          </Section>
        )
      }
    </QueryView>
  );
}
