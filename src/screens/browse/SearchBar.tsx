import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Hint, IconButton, SearchField } from '../../components';
import { countFilterValues } from '../../domain/browseCriteria';
import { MAX_QUERY_LENGTH } from '../../domain/searchText';
import { useAppStore } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { CountBadge } from './CountBadge';

export function SearchBar({
  onOpenFilters,
}: {
  onOpenFilters(): void;
}): ReactElement {
  const { searchText, filters } = useAppStore(
    'browse',
    state => state.criteria,
  );
  const { updateCriteria } = useAppStore('browse', state => state.actions);
  const filterCount = countFilterValues(filters);

  function openFilters(): void {
    Keyboard.dismiss();
    onOpenFilters();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <SearchField
          label={t('browse.search')}
          value={searchText}
          onChange={text => updateCriteria({ searchText: text })}
          style={styles.field}
        />
        <View>
          <IconButton
            isOutlined
            icon="tune-variant"
            iconSize={22}
            color="accent"
            label={t('browse.filters.open', { count: filterCount })}
            onPress={openFilters}
          />
          <CountBadge count={filterCount} />
        </View>
      </View>
      {searchText.trim().length > MAX_QUERY_LENGTH && (
        <Hint
          icon="information-outline"
          text={t('browse.searchTooLong', { limit: MAX_QUERY_LENGTH })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
