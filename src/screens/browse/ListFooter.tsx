import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  QueryView,
  Skeleton,
} from '../../components';
import type { BrowseCounts } from '../../database/browseRepository';
import {
  hasSearchOrFilters,
  type BrowseCriteria,
  type EntryStatus,
} from '../../domain/browseCriteria';
import { useAppStore } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { useStackNavigation } from '../shared/useStackNavigation';
import type { BrowseResults } from './useBrowseResults';

function NoEntries({
  criteria,
  counts,
}: {
  criteria: BrowseCriteria;
  counts: BrowseCounts;
}): ReactElement {
  const navigation = useStackNavigation();
  const actions = useAppStore('browse', state => state.actions);

  function getContent(): ComponentProps<typeof EmptyState> {
    if (counts.total.active + counts.total.archived === 0) {
      return {
        message: t('browse.empty.journal'),
        action: {
          label: t('browse.beginEntry'),
          onPress: () => navigation.navigate('EntryTypePicker'),
        },
      };
    }
    if (hasSearchOrFilters(criteria)) {
      return {
        message: t('browse.noMatches'),
        action: {
          label: t('browse.showAll'),
          onPress: actions.clearSearchAndFilters,
        },
      };
    }
    if (criteria.status === 'archived') {
      return { message: t('browse.empty.archived') };
    }
    return {
      message: t('browse.empty.active'),
      action: {
        label: t('browse.openArchive'),
        onPress: () => actions.updateCriteria({ status: 'archived' }),
      },
    };
  }

  return (
    <View style={styles.message}>
      <EmptyState {...getContent()} />
    </View>
  );
}

function NoEntriesOnDay({ counts }: { counts: BrowseCounts }): ReactElement {
  return (
    <AppText variant="italic" color="textSecondary" align="center">
      {t(counts.matching ? 'browse.noMatches' : 'browse.empty.day')}
    </AppText>
  );
}

/** Leads to the matches that the Active/Archived switch hides. */
function OtherMatchesButton({
  status,
  counts,
}: {
  status: EntryStatus;
  counts: BrowseCounts;
}): ReactElement | null {
  const { updateCriteria } = useAppStore('browse', state => state.actions);
  const otherStatus = status === 'active' ? 'archived' : 'active';
  const count = counts.matching?.[otherStatus];
  if (!count) {
    return null;
  }
  return (
    <Button
      variant="text"
      label={t(`browse.otherMatches.${otherStatus}`, { count })}
      onPress={() => updateCriteria({ status: otherStatus })}
    />
  );
}

function ListSkeleton({ columnCount }: { columnCount: number }): ReactElement {
  const cardHeights = columnCount > 1 ? [200, 200] : [88, 88, 88];
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} aria-hidden={index > 0} style={styles.column}>
          <Skeleton cardHeights={cardHeights} />
        </View>
      ))}
    </View>
  );
}

/** The loading, error and empty states, and the end of a list that has entries. */
export function ListFooter({
  pages,
  counts,
  status,
  columnCount,
}: BrowseResults & { columnCount: number }): ReactElement {
  const isCalendar = useAppStore('browse', state => state.view === 'calendar');
  const EmptyMessage = isCalendar ? NoEntriesOnDay : NoEntries;
  const skeleton = <ListSkeleton columnCount={columnCount} />;
  return (
    <View style={pages.hasError && styles.message}>
      <QueryView query={pages} placeholder={skeleton}>
        {({ summaries, nextCursor, criteria }) =>
          nextCursor !== null || !counts ? (
            skeleton
          ) : (
            <>
              {summaries.length === 0 && (
                <EmptyMessage criteria={criteria} counts={counts} />
              )}
              {/* The counts cover every date, and the calendar lists one. */}
              {!isCalendar && (
                <OtherMatchesButton status={status} counts={counts} />
              )}
            </>
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  skeleton: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
