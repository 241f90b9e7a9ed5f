import { useEffect, useState, type ReactElement } from 'react';
import { useOperationContext } from '../../hooks/useAppRuntime';
import type { TaskName } from '../../operations/backup/backupTask';
import { deleteBackupTemporaryFiles } from '../../operations/backup/temporaryFiles';
import { recordFailure } from '../../operations/OperationContext';
import { BackupFlow } from './BackupFlow';
import { OverviewStep } from './OverviewStep';
import { RestoreFlow } from './RestoreFlow';

export function BackupScreen(): ReactElement {
  const context = useOperationContext();
  const [taskName, setTaskName] = useState<TaskName | null>(null);

  // A flow keeps its encrypted archive for retries. It is deleted however the flow ends.
  useEffect(
    () => () => {
      if (taskName !== null) {
        deleteBackupTemporaryFiles(context).catch(() =>
          recordFailure(context, 'deleteFile'),
        );
      }
    },
    [context, taskName],
  );

  if (taskName === null) {
    return <OverviewStep onStart={setTaskName} />;
  }
  const Flow = taskName === 'backup' ? BackupFlow : RestoreFlow;
  return <Flow onClose={() => setTaskName(null)} />;
}
