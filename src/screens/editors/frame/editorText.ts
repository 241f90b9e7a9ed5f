import type { EntryType } from '../../../domain/entry/entry';
import type { Occurrence } from '../../../domain/localTime';
import { t } from '../../../i18n';
import type { DateFormatter } from '../../../i18n/dateFormatter';
import { joinWithDots } from '../../../i18n/formatText';

export function formatEditorTitle(
  type: EntryType,
  entryId: string | undefined,
): string {
  return entryId === undefined
    ? t(`editor.newTitle.${type}`)
    : t(`editor.editTitle.${type}`);
}

/** The title of an entry that is saved without one: its type and date. */
export function formatDefaultTitle(
  type: EntryType,
  occurrence: Occurrence,
  { formatDate }: DateFormatter,
): string {
  return joinWithDots([
    t(`entry.type.${type}`),
    formatDate(occurrence, 'date'),
  ]);
}
