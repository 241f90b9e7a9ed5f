import { useCallback, type ReactElement, type ReactNode } from 'react';
import { EmptyState, QueryView, Screen } from '../../components';
import type { Database } from '../../database/Database';
import { findEntryRecord, type EntryRecord } from '../../database/entryRecord';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { useStackNavigation } from './useStackNavigation';

export function MissingEntry(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      title={t('entry.missing.title')}
      message={t('entry.missing.message')}
      action={{ label: t('common.back'), onPress: navigation.goBack }}
    />
  );
}

interface EntryRecordGateProps {
  title: string;
  entryId: string;
  children(record: EntryRecord): ReactNode;
}

/** Loads an entry once for a form, so that later journal writes cannot reset the form. */
export function EntryRecordGate({
  title,
  entryId,
  children,
}: EntryRecordGateProps): ReactNode {
  const navigation = useStackNavigation();
  const query = useQuery(
    useCallback(
      (database: Database) => findEntryRecord(database, entryId),
      [entryId],
    ),
  );
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title} onClose={navigation.goBack}>
      <QueryView query={query}>{() => <MissingEntry />}</QueryView>
    </Screen>
  );
}
