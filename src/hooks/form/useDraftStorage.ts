import { useState } from 'react';
import { upsertDraft } from '../../database/draftRepository';
import type { DraftTarget } from '../../domain/draft';
import { discardDraft } from '../../operations/discardDraft';
import {
  commitJournalWrite,
  recordFailure,
} from '../../operations/OperationContext';
import { useOperationContext } from '../useAppRuntime';

export type DraftStatus = 'none' | 'saved' | 'failed';

export interface DraftStorage<Values> {
  status: DraftStatus;
  /** Resolves whether the write succeeded. */
  writeDraft(values: Values, audioFileNames: string[]): Promise<boolean>;
  deleteDraft(audioFileNames: string[]): Promise<boolean>;
}

export function useDraftStorage<Values>(
  target: DraftTarget,
  initialStatus: DraftStatus,
): DraftStorage<Values> {
  const context = useOperationContext();
  const [status, setStatus] = useState(initialStatus);

  async function trackWrite(
    write: Promise<void>,
    successStatus: DraftStatus,
  ): Promise<boolean> {
    try {
      await write;
      setStatus(successStatus);
      return true;
    } catch {
      recordFailure(context, 'write');
      setStatus('failed');
      return false;
    }
  }

  return {
    status,
    writeDraft(values, audioFileNames) {
      const draft = {
        target,
        values,
        audioFileNames,
        updatedAt: context.services.clock.getNow().toISOString(),
      };
      return trackWrite(
        commitJournalWrite(context, transaction =>
          upsertDraft(transaction, draft),
        ),
        'saved',
      );
    },
    deleteDraft: audioFileNames =>
      trackWrite(discardDraft(context, target, audioFileNames), 'none'),
  };
}
