import type {
  Period,
  Timeline,
  TimelineUnit,
} from '../../domain/insights/timeline';
import { t } from '../../i18n';
import type { DateFormatter, DateStyle } from '../../i18n/dateFormatter';
import { formatRating } from './insightsText';

const DATE_STYLES: Record<
  TimelineUnit,
  Record<'period' | 'tick', DateStyle>
> = {
  day: { period: 'dateLong', tick: 'dayMonth' },
  week: { period: 'dayMonth', tick: 'dayMonth' },
  month: { period: 'monthYearLong', tick: 'month' },
  quarter: { period: 'monthYear', tick: 'monthYear' },
  year: { period: 'year', tick: 'year' },
};

function formatLocalDate(
  { formatDate }: DateFormatter,
  localDate: string,
  style: DateStyle,
): string {
  return formatDate(
    { occurredAt: `${localDate}T00:00:00.000Z`, utcOffsetMinutes: 0 },
    style,
  );
}

export function formatTick(
  formatter: DateFormatter,
  { firstDate }: Period,
  unit: TimelineUnit,
): string {
  return formatLocalDate(formatter, firstDate, DATE_STYLES[unit].tick);
}

/** For example "January 2027" or "4 Jan – 10 Jan". */
export function formatPeriod(
  formatter: DateFormatter,
  { firstDate, lastDate }: Period,
  unit: TimelineUnit,
): string {
  const style = DATE_STYLES[unit].period;
  const first = formatLocalDate(formatter, firstDate, style);
  const last = formatLocalDate(formatter, lastDate, style);
  return first === last ? first : t('insights.timeline.range', { first, last });
}

/** Returns the text equivalent of the chart: every point with its sample size. */
export function describeTimeline(
  formatter: DateFormatter,
  { unit, points }: Timeline,
): string {
  return points
    .map(point =>
      t('insights.namedValue', {
        name: formatPeriod(formatter, point, unit),
        value: formatRating(point, 'reviews'),
      }),
    )
    .join('. ');
}
