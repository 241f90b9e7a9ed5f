import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Section } from '../../components';
import { getDeviceUtcOffset, type Occurrence } from '../../domain/localTime';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { spacing } from '../../theme';
import { NEW_ENTRY_BUTTON_CLEARANCE } from '../shared/NewEntryButton';
import { BrowseControls } from './BrowseControls';
import { LunarCalendar } from './calendar/LunarCalendar';
import { EntryRow } from './entries/EntryRow';
import { EntryTile } from './entries/EntryTile';
import { FilterChips } from './filters/FilterChips';
import { ListFooter } from './ListFooter';
import { createListItems, type ListItem } from './listItems';
import type { BrowseResults } from './useBrowseResults';

const MIN_SINGLE_COLUMN_FONT_SCALE = 1.5;
// In list heights from the end, so that the next page arrives before a fast scroll does.
const NEXT_PAGE_THRESHOLD = 3;

function MonthHeading({
  occurrence,
}: {
  occurrence: Occurrence;
}): ReactElement {
  const { formatDate } = useDateFormatter();
  return (
    <View style={styles.monthHeading}>
      <Section title={formatDate(occurrence, 'monthYearLong')} />
    </View>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  switch (item.kind) {
    case 'monthHeading':
      return <MonthHeading occurrence={item.summary.entry} />;
    case 'entryRow':
      return (
        <View style={styles.entryRow}>
          <EntryRow summary={item.summary} />
        </View>
      );
    case 'tileRow':
      return (
        <View style={styles.tileRow}>
          {/* Index keys let FlashList recycle the tiles. */}
          {item.summaries.map((summary, index) => (
            <View key={index} style={styles.column}>
              {summary && <EntryTile summary={summary} />}
            </View>
          ))}
        </View>
      );
  }
}

/** One virtualized list serves all three views. The controls and the calendar are its header. */
export function EntryList({
  results,
}: {
  results: BrowseResults;
}): ReactElement {
  const view = useAppStore('browse', state => state.view);
  const criteria = useAppStore('browse', state => state.criteria);
  const { fontScale, height } = useWindowDimensions();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { pages } = results;

  const summaries = pages.hasError ? undefined : pages.data?.summaries;
  const columnCount =
    view === 'grid' && fontScale < MIN_SINGLE_COLUMN_FONT_SCALE ? 2 : 1;
  const items = useMemo(
    () => createListItems(summaries ?? [], view, columnCount),
    [summaries, view, columnCount],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [criteria, view]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      drawDistance={height}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      // Anchoring to the first visible row would hide a new entry above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <BrowseControls counts={results.counts} />
          <FilterChips />
          {view === 'calendar' && (
            // The key recomputes the month after a change of time zone.
            <LunarCalendar key={getDeviceUtcOffset(results.now)} {...results} />
          )}
        </View>
      }
      ListFooterComponent={
        <ListFooter {...results} columnCount={columnCount} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: NEW_ENTRY_BUTTON_CLEARANCE,
  },
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  monthHeading: { paddingTop: spacing.sm, paddingBottom: 10 },
  entryRow: { paddingBottom: spacing.md },
  tileRow: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  column: { flex: 1 },
});
