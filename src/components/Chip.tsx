import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

interface ChipProps extends Omit<PressTargetProps, 'children'> {
  label: string;
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  leading?: ReactElement;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'checkbox',
  isSelected = false,
  leading,
  trailingIcon,
  style,
  ...pressProps
}: ChipProps): ReactElement {
  return (
    <PressTarget
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...pressProps}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {isSelected && <GradientFill gradient="secondary" />}
      {leading}
      <AppText
        variant={isSelected ? 'labelStrong' : 'label'}
        color={isSelected ? 'accent' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color="textSecondary" />
      )}
    </PressTarget>
  );
}

export function ChipRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.row, style]} />;
}

/** Read-only labels, such as the tags of an entry. */
export function BadgeList({
  labels,
  style,
}: { labels: string[] } & Pick<ViewProps, 'style'>): ReactElement {
  return (
    <ChipRow style={style}>
      {labels.map(label => (
        <View key={label} style={styles.badge}>
          <AppText variant="label" color="accent">
            {label}
          </AppText>
        </View>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.cardBottom,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
});
