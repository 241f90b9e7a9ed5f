import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  EntryCard,
  QueryView,
  SearchField,
  Skeleton,
} from '../../../components';
import type { Database } from '../../../database/Database';
import { listLinkCandidates } from '../../../database/linkRepository';
import type { EntryType } from '../../../domain/entry/entry';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

const PAGE_SIZE = 12;

interface LinkPickerProps {
  entryId: string;
  linkedIds: string[];
  type: EntryType | null;
  onPick(entryId: string): void;
}

export function LinkPicker({
  entryId,
  linkedIds,
  type,
  onPick,
}: LinkPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useQuery(
    useCallback(
      (database: Database) =>
        listLinkCandidates(database, {
          searchText,
          type,
          excludedIds: [entryId, ...linkedIds],
          limit: limit + 1,
        }),
      [searchText, type, entryId, linkedIds, limit],
    ),
  );
  return (
    <>
      <SearchField
        label={t('editor.linkSearch')}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView
        query={query}
        placeholder={<Skeleton cardHeights={[72, 72, 72]} />}
      >
        {entries =>
          entries.length === 0 ? (
            <EmptyState
              message={t(
                searchText === ''
                  ? 'editor.nothingToLink'
                  : 'editor.noLinkCandidates',
              )}
            />
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.list}
            >
              {entries.slice(0, limit).map(entry => (
                <EntryCard
                  key={entry.id}
                  entry={entry}
                  onPress={() => onPick(entry.id)}
                />
              ))}
              {entries.length > limit && (
                <Button
                  variant="text"
                  label={t('common.showMore')}
                  onPress={() => setLimit(limit + PAGE_SIZE)}
                />
              )}
            </ScrollView>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
