import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

interface IconButtonProps extends Omit<PressTargetProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconSize?: number;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  iconSize = 24,
  isOutlined = false,
  style,
  ...pressProps
}: IconButtonProps): ReactElement {
  return (
    <PressTarget
      aria-label={label}
      {...pressProps}
      style={[styles.button, isOutlined && styles.outlined, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.cardBottom,
  },
});
