import { useEffect, useState, type ReactElement } from 'react';
import { Banner, Button, ScrollBody, type IconName } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOperationContext } from '../../hooks/useAppRuntime';
import { useHasUnlocked } from '../../hooks/useHasUnlocked';
import { t } from '../../i18n';
import { saveBackup, type Backup } from '../../operations/backup/createBackup';
import { getBaseName } from '../../services/BackupServices';
import { StatusHeading } from './StatusHeading';
import { StepScreen } from './StepScreen';
import { ArchiveCard, JournalCountRows } from './SummaryRows';

type SaveStatus = 'saving' | 'saved' | 'cancelled' | 'failed';

const STATUS_ICONS: Record<SaveStatus, IconName> = {
  saving: 'book-lock-outline',
  saved: 'book-check-outline',
  cancelled: 'book-arrow-up-outline',
  failed: 'book-alert-outline',
};

/** Opens the system's Save dialog at once, and again on request until the archive is saved. */
export function SaveStep({
  backup,
  onClose,
}: {
  backup: Backup;
  onClose(): void;
}): ReactElement {
  const context = useOperationContext();
  // A backup can finish under the lock, and the Save dialog would open above it.
  const hasUnlocked = useHasUnlocked();
  const [status, setStatus] = useState<SaveStatus>('saving');
  const title = t(`backup.save.${status}.title`);
  useAnnouncement(title);

  useEffect(() => {
    if (hasUnlocked && status === 'saving') {
      saveBackup(context, backup).then(
        isSaved => setStatus(isSaved ? 'saved' : 'cancelled'),
        () => setStatus('failed'),
      );
    }
  }, [context, backup, hasUnlocked, status]);

  return (
    <StepScreen
      title={t('backup.create.title')}
      onBack={() => status !== 'saving' && onClose()}
      footer={
        status === 'saved' ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <Button
            label={t('backup.save.choose')}
            isBusy={status === 'saving'}
            onPress={() => setStatus('saving')}
          />
        )
      }
    >
      <ScrollBody>
        <StatusHeading
          icon={STATUS_ICONS[status]}
          color={status === 'failed' ? 'danger' : 'accent'}
          title={title}
          message={t(`backup.save.${status}.message`)}
        />
        {backup.missingAudioFileCount > 0 && (
          <Banner
            message={t('backup.save.missingAudio', {
              count: backup.missingAudioFileCount,
            })}
          />
        )}
        <ArchiveCard
          fileName={getBaseName(backup.archivePath)}
          size={backup.archiveSize}
        />
        <JournalCountRows counts={backup} />
      </ScrollBody>
    </StepScreen>
  );
}
