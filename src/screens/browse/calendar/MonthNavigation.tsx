import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, PressTarget } from '../../../components';
import {
  getDeviceDate,
  getMonth,
  getNoon,
  shiftMonth,
} from '../../../domain/calendarDate';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { sizes, spacing } from '../../../theme';
import { useDatePicker } from '../../shared/useDatePicker';

interface MonthNavigationProps {
  selectedDate: string;
  today: string;
  /** Null selects today. */
  onSelectDate(localDate: string | null): void;
}

export function MonthNavigation({
  selectedDate,
  today,
  onSelectDate,
}: MonthNavigationProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const { openDatePicker, datePickerSheet } = useDatePicker('date', date =>
    onSelectDate(getDeviceDate(date)),
  );
  const monthName = formatDate(getNoon(selectedDate), 'monthYearLong');

  function changeMonth(monthOffset: number): void {
    const month = shiftMonth(getMonth(selectedDate), monthOffset);
    onSelectDate(month === getMonth(today) ? null : `${month}-01`);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color="accent"
        label={t('browse.calendar.previousMonth')}
        onPress={() => changeMonth(-1)}
      />
      <PressTarget
        aria-label={t('browse.calendar.chooseDate', { month: monthName })}
        onPress={() => openDatePicker(getNoon(selectedDate))}
        style={styles.title}
      >
        <AppText variant="heading" align="center" style={styles.monthName}>
          {monthName}
        </AppText>
        <Icon name="menu-down" size={18} color="textSecondary" />
      </PressTarget>
      <IconButton
        icon="chevron-right"
        color="accent"
        label={t('browse.calendar.nextMonth')}
        onPress={() => changeMonth(1)}
      />
      {datePickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
  },
  monthName: { flexShrink: 1 },
});
