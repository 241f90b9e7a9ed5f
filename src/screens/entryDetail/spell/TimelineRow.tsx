import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { colors, sizes, spacing } from '../../../theme';

interface TimelineRowProps {
  marker: ReactNode;
  title: string;
  text: string;
  /** A date, or an element such as a rating, at the end of the title line. */
  trailing: ReactNode;
  isLast: boolean;
  children?: ReactNode;
}

export function TimelineRow({
  marker,
  title,
  text,
  trailing,
  isLast,
  children,
}: TimelineRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.markerColumn}>
        {marker}
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {typeof trailing === 'string' ? (
            <AppText variant="caption" color="textSecondary">
              {trailing}
            </AppText>
          ) : (
            trailing
          )}
        </View>
        <AppText variant="label" color="textSecondary">
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  markerColumn: { width: 22, alignItems: 'center', paddingTop: 1 },
  connector: {
    flex: 1,
    width: 1,
    marginVertical: 2,
    backgroundColor: colors.accentMuted,
  },
  content: { flex: 1 },
  spaced: { paddingBottom: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
