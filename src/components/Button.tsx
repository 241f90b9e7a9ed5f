import type { ReactElement, ReactNode } from 'react';
import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  type ColorName,
  type TextVariantName,
} from '../theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'compact' | 'text';

const LABEL_STYLES: Record<
  ButtonVariant,
  { variant: TextVariantName; color: ColorName }
> = {
  primary: { variant: 'heading', color: 'onAccent' },
  secondary: { variant: 'heading', color: 'text' },
  danger: { variant: 'heading', color: 'danger' },
  compact: { variant: 'labelStrong', color: 'accent' },
  text: { variant: 'body', color: 'accent' },
};

interface ButtonProps extends Omit<PressTargetProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  onPress,
  ...pressProps
}: ButtonProps): ReactElement {
  const labelStyle = LABEL_STYLES[variant];
  return (
    <PressTarget
      aria-label={label}
      aria-busy={isBusy}
      {...pressProps}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      {variant !== 'text' && (
        <GradientFill
          gradient={variant === 'primary' ? 'primary' : 'secondary'}
          style={styles.fill}
        />
      )}
      {isBusy ? (
        <ActivityIndicator color={colors[labelStyle.color]} />
      ) : (
        icon && <Icon name={icon} color={labelStyle.color} />
      )}
      <AppText {...labelStyle} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressTarget>
  );
}

/** Lays buttons out at equal widths, and stacks them on a narrow screen. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.rowItem}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  fill: { borderRadius: radii.pill, overflow: 'hidden' },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  rowItem: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});

const variantStyles = {
  primary: { boxShadow: shadows.glow },
  secondary: { borderWidth: 1, borderColor: colors.accent },
  danger: { borderWidth: 1, borderColor: colors.danger },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  text: { minHeight: sizes.touchTarget },
};
