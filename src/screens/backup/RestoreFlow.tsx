import { useState, type ReactElement } from 'react';
import { useOperationContext } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import {
  pickBackup,
  type PickedBackup,
} from '../../operations/backup/pickBackup';
import {
  restoreBackup,
  type RestoreSummary,
} from '../../operations/backup/restoreBackup';
import { describeFailure, type Failure } from './backupText';
import { ChooseFileStep } from './ChooseFileStep';
import { EnterPassphraseStep } from './EnterPassphraseStep';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { RestoredStep } from './RestoredStep';
import { useAbortableTask } from './useAbortableTask';

// The other failures repeat with the same file.
const RETRYABLE_CODES: Failure['code'][] = ['unknown', 'insufficientSpace'];

export function RestoreFlow({ onClose }: { onClose(): void }): ReactElement {
  const context = useOperationContext();
  const task = useAbortableTask('restore');
  const [backup, setBackup] = useState<PickedBackup | null>(null);
  const [passphrase, setPassphrase] = useState('');
  const [summary, setSummary] = useState<RestoreSummary | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function chooseFile(): Promise<void> {
    setIsPicking(true);
    setBackup(null);
    setFailure(null);
    try {
      setBackup(await pickBackup(context));
    } catch (error) {
      setFailure(describeFailure(error));
    }
    setIsPicking(false);
  }

  function startRestore(
    { archivePath }: PickedBackup,
    submittedPassphrase: string,
  ): void {
    setPassphrase(submittedPassphrase);
    setFailure(null);
    task.startTask(
      options =>
        restoreBackup(context, archivePath, submittedPassphrase, options),
      {
        onSuccess: setSummary,
        onFailure: error => setFailure(describeFailure(error)),
      },
    );
  }

  if (task.percent !== null) {
    return <ProgressStep {...task} percent={task.percent} />;
  }
  if (summary) {
    return <RestoredStep summary={summary} />;
  }
  if (failure && failure.code !== 'wrongPassphrase') {
    return (
      <FailureStep
        taskName="restore"
        message={failure.message}
        action={
          RETRYABLE_CODES.includes(failure.code)
            ? {
                label: t('common.tryAgain'),
                onPress: () =>
                  backup ? startRestore(backup, passphrase) : chooseFile(),
              }
            : { label: t('backup.restore.chooseAnother'), onPress: chooseFile }
        }
        onBack={onClose}
      />
    );
  }
  if (backup) {
    return (
      <EnterPassphraseStep
        backup={backup}
        initialPassphrase={passphrase}
        initialError={failure?.message}
        onSubmit={text => startRestore(backup, text)}
        onChooseFile={chooseFile}
        onBack={onClose}
      />
    );
  }
  return (
    <ChooseFileStep
      isPicking={isPicking}
      onChooseFile={chooseFile}
      onBack={() => !isPicking && onClose()}
    />
  );
}
