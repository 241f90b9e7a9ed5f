import { showToast } from '../../../components';
import type { EntryRecord } from '../../../database/entryRecord';
import { useOperationContext } from '../../../hooks/useAppRuntime';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { recordFailure } from '../../../operations/OperationContext';
import { runWithSystemUi } from '../../../operations/runWithSystemUi';
import { formatEntryText } from './formatEntryText';

/** Returns a function that opens the share sheet with an entry's text, and reports a failure in a toast. */
export function useShareEntry(): (record: EntryRecord) => Promise<void> {
  const context = useOperationContext();
  const dateFormatter = useDateFormatter();
  return async record => {
    try {
      await runWithSystemUi(context, () =>
        context.services.shareSheet.shareText({
          subject: record.entry.title,
          text: formatEntryText(record, dateFormatter),
        }),
      );
    } catch {
      recordFailure(context, 'share');
      showToast(t('share.failed'), 'error');
    }
  };
}
