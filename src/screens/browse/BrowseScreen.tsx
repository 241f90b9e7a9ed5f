import { useEffect, useState, type ReactElement } from 'react';
import { IconButton, Screen } from '../../components';
import { getDeviceDate } from '../../domain/calendarDate';
import { useAppStore } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import type { BrowsePreset, TabScreenProps } from '../../navigation/routes';
import type { BrowseActions } from '../../store/browseStore';
import { NewEntryButton } from '../shared/NewEntryButton';
import { formatCounts, isJournalEmpty } from './entryCounts';
import { EntryList } from './EntryList';
import { FilterSheet } from './filters/FilterSheet';
import { SearchBar } from './SearchBar';
import { useBrowseResults } from './useBrowseResults';

function applyPreset(preset: BrowsePreset, actions: BrowseActions): void {
  switch (preset.kind) {
    case 'calendar':
      return actions.showCalendar();
    case 'spellsInPhase':
      return actions.showFilteredEntries({
        types: ['spell'],
        phases: [preset.phase],
      });
    case 'spellsWithIngredient':
      return actions.showFilteredEntries({
        types: ['spell'],
        ingredients: [preset.ingredient],
      });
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

  // The search text and tag chips repeat the user's words, so they must not outlast "Delete all data".
  const isEmpty = counts !== undefined && isJournalEmpty(counts);
  useEffect(() => {
    if (isEmpty) {
      actions.clearSearchAndFilters();
    }
  }, [isEmpty, actions]);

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
      <NewEntryButton />
      <FilterSheet
        isVisible={isFilterSheetVisible}
        countText={countText}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </Screen>
  );
}
