import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components';
import { MAX_RECORDING_SEC } from '../../../domain/audioNote';
import { t } from '../../../i18n';
import { joinWithDots } from '../../../i18n/formatText';
import { colors, radii, spacing } from '../../../theme';
import { formatAudioTime } from '../formatAudioTime';
import type { RecorderProps } from './useRecorder';

export function RecorderTimer({ recorder }: RecorderProps): ReactElement {
  const status = useStore(recorder, state => state.status);
  const time = useStore(recorder, state => formatAudioTime(state.elapsedSec));
  return (
    <View>
      <AppText
        variant="timer"
        align="center"
        role="timer"
        aria-label={t('voice.recorder.elapsed', { time })}
        style={styles.time}
      >
        {time}
      </AppText>
      <View style={styles.status}>
        {status === 'recording' && <View style={styles.indicator} />}
        <AppText color="textSecondary" align="center" style={styles.statusText}>
          {joinWithDots([
            t(`voice.recorder.status.${status}`),
            t('voice.recorder.limit', {
              time: formatAudioTime(MAX_RECORDING_SEC),
            }),
          ])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['lining-nums', 'tabular-nums'] },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  statusText: { flexShrink: 1 },
  indicator: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
