import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, MoonDisc, PressTarget } from '../../../components';
import { SABBAT_ICONS } from '../../../components/sabbatIcons';
import { getNoon } from '../../../domain/calendarDate';
import type { CalendarDay } from '../../../domain/moon/lunarCalendar';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { colors, radii } from '../../../theme';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 4;

interface DayCellProps {
  day: CalendarDay;
  entryCount: number;
  isSelected: boolean;
  isToday: boolean;
  onSelect(localDate: string): void;
}

export const DayCell = memo(function DayCell({
  day: { localDate, moon, exactPhase, sabbat },
  entryCount,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const noon = getNoon(localDate);
  const isExactNewOrFull =
    exactPhase?.phase === 'new' || exactPhase?.phase === 'full';
  const phase = t(`moon.phase.${moon.phase}`);
  const labelParts = [
    formatDate(noon, 'weekdayDateLong'),
    isToday && t('common.today'),
    isExactNewOrFull ? t('browse.calendar.exactPhase', { phase }) : phase,
    sabbat && t(`ritual.sabbat.${sabbat}`),
    entryCount > 0 && t('browse.count.active', { count: entryCount }),
  ];
  return (
    <PressTarget
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(localDate)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <View style={styles.number}>
        <AppText
          variant="fixed"
          color={isToday ? 'accent' : 'text'}
          style={isToday && styles.today}
        >
          {noon.getDate()}
        </AppText>
        {sabbat && <Icon name={SABBAT_ICONS[sabbat]} size={13} />}
      </View>
      <View style={[styles.ring, isExactNewOrFull && styles.exactRing]}>
        <MoonDisc elongation={moon.elongation} size={16} />
      </View>
      <View style={styles.dots}>
        {Array.from(
          { length: Math.min(entryCount, MAX_DOT_COUNT) },
          (_, index) => (
            <View key={index} style={styles.dot} />
          ),
        )}
      </View>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingTop: 1,
    paddingBottom: 3,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.md,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  number: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  today: { textDecorationLine: 'underline' },
  ring: {
    padding: 1.5,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  exactRing: { borderColor: colors.accent },
  dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE, marginTop: 2 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
