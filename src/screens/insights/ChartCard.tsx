import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components';
import { spacing } from '../../theme';

interface ChartCardProps {
  title: string;
  /** The finding in one sentence, or what to record when there is no chart. */
  summary: string;
  /** Explains the numbers. Shown only with a chart. */
  note?: string;
  leading?: ReactNode;
  isHighlighted?: boolean;
  /** The chart. */
  children?: ReactNode;
}

export function ChartCard({
  title,
  summary,
  note,
  leading,
  isHighlighted,
  children,
}: ChartCardProps): ReactElement {
  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <AppText variant="section" color="accent" role="heading">
            {title}
          </AppText>
          <AppText
            variant={children ? 'lead' : 'italic'}
            color={children ? 'text' : 'textSecondary'}
          >
            {summary}
          </AppText>
        </View>
      </View>
      {children ? (
        <>
          <View>{children}</View>
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, gap: 2 },
});
