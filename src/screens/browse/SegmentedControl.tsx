import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  GradientFill,
  Icon,
  PressTarget,
  type IconName,
} from '../../components';
import { colors, radii, sizes } from '../../theme';
import { CountBadge } from './CountBadge';

// Below this width, Browse's two controls share a row only with less padding.
const MIN_REGULAR_WIDTH = 375;

interface SegmentProps {
  label: string;
  /** Replaces the visible label. */
  icon?: IconName;
  badgeCount?: number;
  isSelected: boolean;
  onPress(): void;
}

export function Segment({
  label,
  icon,
  badgeCount = 0,
  isSelected,
  onPress,
}: SegmentProps): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <PressTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      {isSelected && (
        <GradientFill gradient="secondary" style={styles.selection} />
      )}
      {icon ? (
        <Icon name={icon} size={20} color={color} />
      ) : (
        <AppText
          variant="fixed"
          color={color}
          style={isNarrow ? styles.narrowLabel : styles.label}
        >
          {label}
        </AppText>
      )}
      <CountBadge count={badgeCount} />
    </PressTarget>
  );
}

export function SegmentedControl({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBottom,
  },
  segment: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selection: {
    margin: 2,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  label: { paddingHorizontal: 18 },
  narrowLabel: { paddingHorizontal: 11 },
});
