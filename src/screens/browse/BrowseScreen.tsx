import { useEffect, useState, type ReactElement } from 'react';
import { IconButton, Screen } from '../../components';
import type { BrowseCounts } from '../../database/browseRepository';
import type { EntryStatus } from '../../domain/browseCriteria';
import { getDeviceDate } from '../../domain/calendarDate';
import { useAppStore } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import type { BrowsePreset, TabScreenProps } from '../../navigation/routes';
import type { BrowseActions } from '../../store/browseStore';
import { NewEntryButton } from '../shared/NewEntryButton';
import { EntryList } from './EntryList';
import { FilterSheet } from './filters/FilterSheet';
import { SearchBar } from './SearchBar';
import { useBrowseResults } from './useBrowseResults';

/** For example "128 entries" or "2 of 6 archived entries". */
function formatCounts(
  { total, matching }: BrowseCounts,
  status: EntryStatus,
): string {
  const totalText = t(`browse.count.${status}`, { count: total[status] });
  return matching
    ? t('browse.count.matching', {
        matchCount: matching[status],
        total: totalText,
      })
    : totalText;
}

function applyPreset(preset: BrowsePreset, actions: BrowseActions): void {
  switch (preset.kind) {
    case 'calendar':
      return actions.showCalendar();
    case 'filtered':
      return actions.showFilteredEntries(preset.filters);
  }
}

export function BrowseScreen({
  navigation,
  route,
}: TabScreenProps<'Browse'>): ReactElement {
  const view = useAppStore('browse', state => state.view);
  const actions = useAppStore('browse', state => state.actions);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const results = useBrowseResults();
  const { counts, status, selectedDate, now } = results;

  const preset = route.params?.preset;
  useEffect(() => {
    if (preset) {
      applyPreset(preset, actions);
      navigation.setParams({ preset: undefined });
    }
  }, [preset, actions, navigation]);

  const isAnotherDaySelected =
    view === 'calendar' && selectedDate !== getDeviceDate(now);
  const countText = counts && formatCounts(counts, status);
  return (
    <Screen
      isTab
      title={t('browse.title')}
      subtitle={countText}
      action={
        isAnotherDaySelected && (
          <IconButton
            icon="calendar-today"
            color="accent"
            label={t('browse.calendar.backToToday')}
            onPress={() => actions.selectDate(null)}
          />
        )
      }
    >
      <SearchBar onOpenFilters={() => setIsFilterSheetVisible(true)} />
      <EntryList results={results} />
      {view !== 'calendar' && <NewEntryButton />}
      <FilterSheet
        isVisible={isFilterSheetVisible}
        countText={countText}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </Screen>
  );
}
