import { useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, HemisphereContext, PageTurn } from '../../../components';
import { getDeviceDate, getMonth, getNoon } from '../../../domain/calendarDate';
import { computeCalendarDays } from '../../../domain/moon/lunarCalendar';
import { useAppStore } from '../../../hooks/useAppRuntime';
import { spacing } from '../../../theme';
import type { BrowseResults } from '../useBrowseResults';
import { DayPanel } from './DayPanel';
import { MIN_MONTH_GRID_WIDTH, MonthGrid } from './MonthGrid';
import { MonthNavigation } from './MonthNavigation';

const MIN_CARD_WIDTH = MIN_MONTH_GRID_WIDTH + 2;

export function LunarCalendar({
  now,
  selectedDate,
  entryCountsByDate,
}: BrowseResults): ReactElement {
  const hemisphere = useContext(HemisphereContext);
  const { selectDate } = useAppStore('browse', state => state.actions);
  const { width } = useWindowDimensions();
  const today = getDeviceDate(now);
  const month = getMonth(selectedDate);
  const days = useMemo(
    () => computeCalendarDays(month, hemisphere),
    [month, hemisphere],
  );
  // On a narrow phone the card drops its padding and extends into the gutter, so that each day keeps its touch target.
  const spareInset = (width - MIN_CARD_WIDTH) / 2 - spacing.gutter;
  const insetStyle =
    spareInset < 0
      ? { marginHorizontal: spareInset }
      : { paddingHorizontal: Math.min(spareInset, spacing.sm) };

  return (
    <>
      <Card style={[styles.card, insetStyle]}>
        <MonthNavigation
          selectedDate={selectedDate}
          today={today}
          onSelectDate={selectDate}
        />
        <PageTurn key={month}>
          <MonthGrid
            days={days}
            entryCountsByDate={entryCountsByDate}
            selectedDate={selectedDate}
            today={today}
            onSelectDate={selectDate}
          />
        </PageTurn>
      </Card>
      <DayPanel day={days[getNoon(selectedDate).getDate() - 1]} now={now} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 0,
    paddingTop: 2,
    paddingBottom: spacing.sm,
    marginBottom: spacing.xs,
  },
});
