import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  AppText,
  Card,
  createSectorPath,
  HemisphereContext,
  Icon,
} from '../../../components';
import { SABBAT_ICONS } from '../../../components/sabbatIcons';
import { SABBATS, type Sabbat } from '../../../data/sabbats';
import { getNextSabbatDate } from '../../../domain/sabbatDates';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { colors, spacing } from '../../../theme';

const RING_SIZE = 64;
// Each 45° sector leaves a gap of 5°.
const RING_PATHS = SABBATS.map((_, index) =>
  createSectorPath(42, 50, index * 45 - 20, index * 45 + 20),
);

/** The sabbat's position on the wheel, its theme and its next date. */
export function SabbatCard({ sabbat }: { sabbat: Sabbat }): ReactElement {
  const now = useNow();
  const hemisphere = useContext(HemisphereContext);
  const { formatDate } = useDateFormatter();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.ring}>
        <Svg
          width={RING_SIZE}
          height={RING_SIZE}
          viewBox="-50 -50 100 100"
          style={StyleSheet.absoluteFill}
        >
          {RING_PATHS.map((path, index) => (
            <Path
              key={index}
              d={path}
              fill={SABBATS[index] === sabbat ? colors.accent : colors.track}
            />
          ))}
        </Svg>
        <Icon name={SABBAT_ICONS[sabbat]} size={30} />
      </View>
      <View accessible style={styles.text}>
        <AppText variant="heading">{t(`ritual.sabbat.${sabbat}`)}</AppText>
        <AppText variant="italic" color="accent">
          {t(`ritual.sabbatTheme.${sabbat}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('ritual.nextDate', {
            date: formatDate(
              getNextSabbatDate(sabbat, now, hemisphere),
              'dateLong',
            ),
          })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
