import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../i18n';
import { colors, radii, spacing } from '../theme';
import { EmptyState } from './EmptyState';

const PULSE_DURATION_MS = 900;

/** Pulsing cards that stand in for content while it loads. */
export function Skeleton({
  cardHeights = [72, 140, 72],
}: {
  cardHeights?: number[];
}): ReactElement {
  const opacity = useSharedValue(0.3);
  useEffect(
    () =>
      opacity.set(
        withRepeat(withTiming(0.7, { duration: PULSE_DURATION_MS }), -1, true),
      ),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]} />
      ))}
    </Animated.View>
  );
}

export interface QueryResult<Data> {
  /** Undefined until the first load ends. A reload keeps the previous value. */
  data: Data | undefined;
  hasError: boolean;
  reload(): void;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  /** Replaces the default skeleton, which is padded to fill a Screen. */
  placeholder?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading, error or loaded state of `query`. */
export function QueryView<Data>({
  query,
  placeholder,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.hasError) {
    return (
      <EmptyState
        title={t('common.loadError.title')}
        message={t('common.loadError.message')}
        action={{ label: t('common.tryAgain'), onPress: query.reload }}
      />
    );
  }
  if (query.data === undefined) {
    return (
      placeholder ?? (
        <View style={styles.page}>
          <Skeleton />
        </View>
      )
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  skeleton: { gap: spacing.md },
  card: { borderRadius: radii.card, backgroundColor: colors.cardTop },
});
