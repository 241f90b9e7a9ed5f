import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { colors, radii, spacing } from '../../theme';

const MAX_COUNT = 99;

/** Sits on the top right corner of its parent. Decorative: a label or a button nearby gives the number. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="fixedSmall" color="onAccent" align="center">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
