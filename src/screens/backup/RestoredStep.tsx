import type { ReactElement } from 'react';
import { Button, RowGroup, Screen, ScrollBody } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import type { RestoreSummary } from '../../operations/backup/restoreBackup';
import { useStackNavigation } from '../shared/useStackNavigation';
import { StatusHeading } from './StatusHeading';
import { CountRow } from './SummaryRows';

const OUTCOME_ROWS = [
  { outcome: 'added', icon: 'book-plus-outline' },
  { outcome: 'updated', icon: 'update' },
  { outcome: 'unchanged', icon: 'check' },
] as const;

export function RestoredStep({
  summary: { backupCreatedAt, entryCounts },
}: {
  summary: RestoreSummary;
}): ReactElement {
  const navigation = useStackNavigation();
  const { formatDate } = useDateFormatter();
  const result =
    entryCounts.added + entryCounts.updated > 0 ? 'done' : 'unchanged';
  const title = t(`backup.restore.${result}Title`);
  useAnnouncement(title);

  return (
    <Screen
      title={t('backup.restore.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('backup.restore.openJournal')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      }
    >
      <ScrollBody>
        <StatusHeading
          icon="book-check-outline"
          title={title}
          message={t(`backup.restore.${result}Message`, {
            date: formatDate(new Date(backupCreatedAt), 'dateLong'),
          })}
        />
        <RowGroup>
          {OUTCOME_ROWS.map(({ outcome, icon }) => (
            <CountRow
              key={outcome}
              icon={icon}
              title={t(`backup.restore.${outcome}`)}
              count={entryCounts[outcome]}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
