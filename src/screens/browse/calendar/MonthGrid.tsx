import { daysInWeek } from 'date-fns/constants';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { getNoon } from '../../../domain/calendarDate';
import { getFirstWeekday } from '../../../domain/firstWeekday';
import type { CalendarDay } from '../../../domain/moon/lunarCalendar';
import { useServices } from '../../../hooks/useAppRuntime';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { sizes, spacing } from '../../../theme';
import { splitIntoRows } from '../splitIntoRows';
import { DayCell } from './DayCell';

export const MIN_MONTH_GRID_WIDTH = daysInWeek * sizes.touchTarget;

interface MonthGridProps {
  days: CalendarDay[];
  entryCountsByDate: Map<string, number>;
  selectedDate: string;
  today: string;
  onSelectDate(localDate: string): void;
}

export const MonthGrid = memo(function MonthGrid({
  days,
  entryCountsByDate,
  selectedDate,
  today,
  onSelectDate,
}: MonthGridProps): ReactElement {
  const { locale } = useServices();
  const { formatDate } = useDateFormatter();
  const firstDate = days[0].localDate;
  const leadingCellCount =
    (getNoon(firstDate).getDay() -
      getFirstWeekday(locale.countryCode) +
      daysInWeek) %
    daysInWeek;
  const weeks = splitIntoRows(
    [...Array<null>(leadingCellCount).fill(null), ...days],
    daysInWeek,
  );

  return (
    <>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0].map((_, columnIndex) => (
          <AppText
            key={columnIndex}
            variant="fixedSmall"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {formatDate(
              getNoon(firstDate, columnIndex - leadingCellCount),
              'weekdayNarrow',
            )}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {day && (
                <DayCell
                  day={day}
                  entryCount={entryCountsByDate.get(day.localDate) ?? 0}
                  isSelected={day.localDate === selectedDate}
                  isToday={day.localDate === today}
                  onSelect={onSelectDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
});
