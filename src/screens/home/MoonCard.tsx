import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, PressTarget } from '../../components';
import { getMoonGuidance } from '../../domain/moon/guidance';
import { computeMoonPosition } from '../../domain/moon/moonPosition';
import { t } from '../../i18n';
import {
  formatIllumination,
  formatLongitude,
  joinWithDots,
} from '../../i18n/formatText';
import { spacing } from '../../theme';
import { ZodiacRing } from './ZodiacRing';

export function MoonCard({
  now,
  onPress,
}: {
  now: Date;
  onPress(): void;
}): ReactElement {
  const moon = computeMoonPosition(now);
  const phaseName = t(`moon.phase.${moon.phase}`);
  const position = joinWithDots([
    formatIllumination(moon),
    t('moon.moonInSign', { sign: t(`moon.sign.${moon.sign}`) }),
    formatLongitude(moon),
  ]);
  const { summary } = getMoonGuidance(moon);
  return (
    <PressTarget
      aria-label={[phaseName, position, summary, t('home.openCalendar')].join(
        '. ',
      )}
      onPress={onPress}
      style={styles.card}
    >
      <ZodiacRing moon={moon} />
      <AppText variant="display" align="center" style={styles.phase}>
        {phaseName}
      </AppText>
      <AppText variant="label" color="textSecondary" align="center">
        {position}
      </AppText>
      <AppText
        variant="quote"
        color="accent"
        align="center"
        style={styles.guidance}
      >
        {summary}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  phase: { marginTop: spacing.sm },
  guidance: { marginTop: spacing.xs },
});
