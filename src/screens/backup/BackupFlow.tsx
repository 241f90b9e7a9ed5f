import { useState, type ReactElement } from 'react';
import { useOperationContext } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import {
  createBackup,
  type Backup,
} from '../../operations/backup/createBackup';
import { describeFailure, type Failure } from './backupText';
import { FailureStep } from './FailureStep';
import { NewPassphraseStep } from './NewPassphraseStep';
import { ProgressStep } from './ProgressStep';
import { SaveStep } from './SaveStep';
import { useAbortableTask } from './useAbortableTask';

export function BackupFlow({ onClose }: { onClose(): void }): ReactElement {
  const context = useOperationContext();
  const task = useAbortableTask('backup');
  const [passphrase, setPassphrase] = useState('');
  const [backup, setBackup] = useState<Backup | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  function startBackup(submittedPassphrase: string): void {
    setPassphrase(submittedPassphrase);
    setFailure(null);
    task.startTask(
      options => createBackup(context, submittedPassphrase, options),
      {
        onSuccess: setBackup,
        onFailure: error => setFailure(describeFailure(error)),
      },
    );
  }

  if (task.percent !== null) {
    return <ProgressStep {...task} percent={task.percent} />;
  }
  if (backup) {
    return <SaveStep backup={backup} onClose={onClose} />;
  }
  if (failure) {
    return (
      <FailureStep
        taskName="backup"
        message={failure.message}
        action={{
          label: t('common.tryAgain'),
          onPress: () => startBackup(passphrase),
        }}
        onBack={() => setFailure(null)}
      />
    );
  }
  return (
    <NewPassphraseStep
      initialPassphrase={passphrase}
      onSubmit={startBackup}
      onBack={onClose}
    />
  );
}
