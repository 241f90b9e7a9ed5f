import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { createStarPath } from './svgPaths';

export function Ornament(): ReactElement {
  return (
    <View aria-hidden style={styles.ornament}>
      <Svg width={120} height={16}>
        <Path
          d="M0 8H42M78 8H120"
          stroke={colors.accent}
          strokeOpacity={0.45}
        />
        <Path d={createStarPath(60, 8, 7.5)} fill={colors.accent} />
      </Svg>
    </View>
  );
}

interface EmptyStateProps {
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Centres a message and its next step in the free space. Also used for errors. */
export function EmptyState({
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Ornament />
      {title ? (
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
      ) : null}
      <AppText
        variant="quote"
        align="center"
        color={title ? 'textSecondary' : 'text'}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Button variant="secondary" {...action} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: { alignSelf: 'center' },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  message: { maxWidth: 280 },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xxl },
});
