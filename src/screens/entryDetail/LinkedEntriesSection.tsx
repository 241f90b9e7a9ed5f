import { useCallback, type ReactElement } from 'react';
import { EntryCard, QueryView, Section, Skeleton } from '../../components';
import type { Database } from '../../database/Database';
import { listEntriesByIds } from '../../database/entryRepository';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { useStackNavigation } from '../shared/useStackNavigation';

export function LinkedEntriesSection({
  linkedIds,
}: {
  linkedIds: string[];
}): ReactElement {
  const navigation = useStackNavigation();
  const query = useQuery(
    useCallback(
      (database: Database) => listEntriesByIds(database, linkedIds),
      [linkedIds],
    ),
  );
  return (
    <Section title={t('entry.links')}>
      <QueryView query={query} placeholder={<Skeleton cardHeights={[72]} />}>
        {entries =>
          entries.map(entry => (
            <EntryCard
              key={entry.id}
              entry={entry}
              onPress={() =>
                navigation.push('EntryDetail', { entryId: entry.id })
              }
            />
          ))
        }
      </QueryView>
    </Section>
  );
}
