import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { t } from '../../../i18n';
import { colors, radii, sizes, spacing } from '../../../theme';
import { formatAudioTime } from '../formatAudioTime';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_SEC = 5;
// A drag seeks after this horizontal distance, so a vertical one still scrolls the page.
const DRAG_THRESHOLD = 6;

interface SeekBarProps {
  label: string;
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({
  label,
  positionSec,
  durationSec,
  onSeek,
}: SeekBarProps): ReactElement {
  const [width, setWidth] = useState(1);
  const [dragX, setDragX] = useState<number | null>(null);

  function clampPosition(timeSec: number): number {
    return Math.min(Math.max(timeSec, 0), durationSec);
  }

  function convertToPosition(x: number): number {
    return clampPosition((x / width) * durationSec);
  }

  const seekToX = useStableCallback((x: number) =>
    onSeek(convertToPosition(x)),
  );
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
          .onUpdate(({ x }) => setDragX(x))
          .onEnd(({ x }, isCompleted) => isCompleted && seekToX(x))
          .onFinalize(() => setDragX(null)),
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(DRAG_THRESHOLD)
          .onEnd(({ x }, isCompleted) => isCompleted && seekToX(x)),
      ),
    [seekToX],
  );

  const displayedSec = dragX === null ? positionSec : convertToPosition(dragX);
  const position = formatAudioTime(displayedSec);
  const duration = formatAudioTime(durationSec);
  const progressX = (displayedSec / durationSec) * width;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={t('voice.player.progress', { position, duration })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSeek(
            clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC),
          );
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.container}
      >
        <View style={styles.track}>
          <View style={[styles.progress, { width: progressX }]} />
          <View style={[styles.thumb, { left: progressX }]} />
        </View>
        <View style={styles.times}>
          <AppText variant="caption" color="accent">
            {position}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {duration}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const TRACK_HEIGHT = 4;
const THUMB_SIZE = 14;

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.lg,
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  progress: {
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
