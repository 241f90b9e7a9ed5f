import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  colors,
  typography,
  type ColorName,
  type TextVariantName,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariantName;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[
        typography[variant].style,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
