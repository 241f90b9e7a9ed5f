import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  ListRow,
  MoonDisc,
  RowGroup,
  Section,
} from '../../../components';
import { SABBAT_ICONS } from '../../../components/sabbatIcons';
import { getDeviceDate, getNoon } from '../../../domain/calendarDate';
import { getMoonGuidance } from '../../../domain/moon/guidance';
import type { CalendarDay } from '../../../domain/moon/lunarCalendar';
import { computeMoonPosition } from '../../../domain/moon/moonPosition';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import {
  formatIllumination,
  formatPhaseInSign,
} from '../../../i18n/formatText';
import { spacing } from '../../../theme';

/** The moon, guidance and sabbat of the selected day. */
export const DayPanel = memo(function DayPanel({
  day,
  now,
}: {
  day: CalendarDay;
  now: Date;
}): ReactElement {
  const { formatDate } = useDateFormatter();
  const { localDate, exactPhase, signIngress, sabbat } = day;
  const isToday = localDate === getDeviceDate(now);
  // Today shows the present moon, so that it agrees with Home.
  const moon = isToday ? computeMoonPosition(now) : day.moon;
  const guidance = getMoonGuidance(moon);
  return (
    <Section
      title={formatDate(getNoon(localDate), 'weekdayDateLong')}
      note={isToday ? t('common.today') : undefined}
    >
      {sabbat && (
        <RowGroup>
          <ListRow
            icon={SABBAT_ICONS[sabbat]}
            title={t(`ritual.sabbat.${sabbat}`)}
            caption={t(`ritual.sabbatTheme.${sabbat}`)}
          />
        </RowGroup>
      )}
      <Card style={styles.card}>
        <View style={styles.summary}>
          <MoonDisc elongation={moon.elongation} size={56} />
          <View accessible style={styles.text}>
            <AppText variant="bodyStrong">{formatPhaseInSign(moon)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {exactPhase
                ? t('browse.calendar.exactAt', {
                    time: formatDate(exactPhase.time, 'time'),
                  })
                : formatIllumination(moon)}
            </AppText>
            {signIngress && (
              <AppText variant="caption" color="textSecondary">
                {t('browse.calendar.entersSign', {
                  sign: t(`moon.sign.${signIngress.sign}`),
                  time: formatDate(signIngress.time, 'time'),
                })}
              </AppText>
            )}
            <AppText variant="italic" color="accent">
              {guidance.summary}
            </AppText>
          </View>
        </View>
        <AppText variant="label" color="textSecondary">
          {guidance.description}
        </AppText>
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
