import { getNoon } from '../../../domain/calendarDate';
import { t } from '../../../i18n';
import type { DateFormatter } from '../../../i18n/dateFormatter';

export const DATE_BOUNDS = ['startDate', 'endDate'] as const;
export type DateBound = (typeof DATE_BOUNDS)[number];

/** For example "From 3 Jan 2027" or "Until any date". */
export function formatDateBound(
  bound: DateBound,
  localDate: string | null,
  { formatDate }: DateFormatter,
): string {
  return localDate
    ? t(`browse.filters.${bound}.chosen`, {
        date: formatDate(getNoon(localDate), 'date'),
      })
    : t(`browse.filters.${bound}.choose`);
}
