import type { ReactElement } from 'react';
import { Banner, Button, ScrollBody } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import type { TaskName } from '../../operations/backup/backupTask';
import { StatusHeading } from './StatusHeading';
import { StepScreen } from './StepScreen';

interface FailureStepProps {
  taskName: TaskName;
  message: string;
  action: { label: string; onPress(): void };
  onBack(): void;
}

export function FailureStep({
  taskName,
  message,
  action,
  onBack,
}: FailureStepProps): ReactElement {
  const textKey = taskName === 'backup' ? 'create' : 'restore';
  useAnnouncement(message);
  return (
    <StepScreen
      title={t(`backup.${textKey}.title`)}
      onBack={onBack}
      footer={<Button {...action} />}
    >
      <ScrollBody>
        <StatusHeading
          icon="book-alert-outline"
          color="danger"
          title={t(`backup.${textKey}.failedTitle`)}
          message={message}
        />
        <Banner
          icon="shield-check-outline"
          message={t('backup.errors.journalUnchanged')}
        />
      </ScrollBody>
    </StepScreen>
  );
}
