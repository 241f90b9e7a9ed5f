import type { BrowseCounts } from '../../database/browseRepository';
import type { EntryStatus } from '../../domain/browseCriteria';
import { t } from '../../i18n';

export function isJournalEmpty({ total }: BrowseCounts): boolean {
  return total.active + total.archived === 0;
}

/** For example "128 entries" or "2 of 6 archived entries". */
export function formatCounts(
  { total, matching }: BrowseCounts,
  status: EntryStatus,
): string {
  const totalText = t(`browse.count.${status}`, { count: total[status] });
  return matching
    ? t('browse.count.matching', {
        matchCount: matching[status],
        total: totalText,
      })
    : totalText;
}
