import type { ReactElement } from 'react';
import {
  Button,
  Hint,
  QueryView,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import {
  countJournalRows,
  type JournalCounts,
} from '../../database/backupRepository';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { useJournalQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import type { TaskName } from '../../operations/backup/backupTask';
import { useStackNavigation } from '../shared/useStackNavigation';
import { JournalCountRows } from './SummaryRows';
import { StatusHeading } from './StatusHeading';

function LastBackupHeading(): ReactElement {
  const lastBackupAt = useAppStore('settings', state => state.lastBackupAt);
  const now = useNow();
  const { formatRelativeDateTime } = useDateFormatter();
  return lastBackupAt === null ? (
    <StatusHeading
      icon="book-lock-outline"
      title={t('backup.overview.neverTitle')}
      message={t('backup.overview.neverMessage')}
    />
  ) : (
    <StatusHeading
      icon="book-check-outline"
      title={t('backup.overview.lastTitle')}
      subtitle={formatRelativeDateTime(new Date(lastBackupAt), now)}
      message={t('backup.overview.lastMessage')}
    />
  );
}

function OverviewBody({ counts }: { counts: JournalCounts }): ReactElement {
  if (counts.entryCount === 0) {
    return (
      <ScrollBody>
        <StatusHeading
          icon="book-arrow-down-outline"
          title={t('backup.overview.emptyTitle')}
          message={t('backup.overview.emptyMessage')}
        />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <LastBackupHeading />
      <Section title={t('backup.overview.contents')}>
        <JournalCountRows counts={counts} />
        <Hint icon="cellphone" text={t('backup.overview.excluded')} />
      </Section>
    </ScrollBody>
  );
}

export function OverviewStep({
  onStart,
}: {
  onStart(taskName: TaskName): void;
}): ReactElement {
  const navigation = useStackNavigation();
  const query = useJournalQuery(countJournalRows);
  const isJournalEmpty = query.data?.entryCount === 0;
  const footer = (
    <>
      {!isJournalEmpty && (
        <Button
          label={t('backup.overview.create')}
          onPress={() => onStart('backup')}
        />
      )}
      <Button
        variant={isJournalEmpty ? 'primary' : 'secondary'}
        label={t('backup.overview.restore')}
        onPress={() => onStart('restore')}
      />
    </>
  );
  return (
    <Screen
      title={t('backup.title')}
      subtitle={t('backup.subtitle')}
      onBack={navigation.goBack}
      footer={query.data && footer}
    >
      <QueryView query={query}>
        {counts => <OverviewBody counts={counts} />}
      </QueryView>
    </Screen>
  );
}
