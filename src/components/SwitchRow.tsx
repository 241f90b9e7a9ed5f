import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, durations, radii } from '../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { PressTarget } from './PressTarget';

interface SwitchRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB_TRAVEL = 18;

/** A row of a RowGroup that toggles when any part of it is pressed. */
export function SwitchRow({
  title,
  caption,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: durations.fast,
        }),
      },
    ],
  }));
  return (
    <PressTarget
      role="switch"
      aria-label={title}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        caption={caption}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View
              style={[styles.thumb, value && styles.activeThumb, thumbStyle]}
            />
          </View>
        }
      />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { backgroundColor: colors.onAccent },
});
