import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Chip } from '../../../components';
import {
  EMPTY_FILTERS,
  type BrowseFilters,
} from '../../../domain/browseCriteria';
import { useAppStore } from '../../../hooks/useAppRuntime';
import { t } from '../../../i18n';
import {
  useDateFormatter,
  type DateFormatter,
} from '../../../i18n/dateFormatter';
import { spacing } from '../../../theme';
import { DATE_BOUNDS, formatDateBound } from './dateBounds';
import { toggleValue } from './filterOptions';

interface FilterChip {
  label: string;
  /** The change that removes the chip's value. */
  removal: Partial<BrowseFilters>;
}

function listFilterChips(
  filters: BrowseFilters,
  dateFormatter: DateFormatter,
): FilterChip[] {
  const { types, phases, signs, tags, ingredients } = filters;
  return [
    ...types.map(type => ({
      label: t(`entry.type.${type}`),
      removal: { types: toggleValue(types, type) },
    })),
    ...phases.map(phase => ({
      label: t(`moon.phase.${phase}`),
      removal: { phases: toggleValue(phases, phase) },
    })),
    ...signs.map(sign => ({
      label: t(`moon.sign.${sign}`),
      removal: { signs: toggleValue(signs, sign) },
    })),
    ...tags.map(tag => ({
      label: tag.label,
      removal: { tags: toggleValue(tags, tag) },
    })),
    ...ingredients.map(ingredient => ({
      label: ingredient.label,
      removal: { ingredients: toggleValue(ingredients, ingredient) },
    })),
    ...DATE_BOUNDS.filter(bound => filters[bound] !== null).map(bound => ({
      label: formatDateBound(bound, filters[bound], dateFormatter),
      removal: { [bound]: null },
    })),
  ];
}

/** The chosen filters. Pressing one removes it. */
export function FilterChips(): ReactElement | null {
  const filters = useAppStore('browse', state => state.criteria.filters);
  const { updateFilters } = useAppStore('browse', state => state.actions);
  const chips = listFilterChips(filters, useDateFormatter());
  if (chips.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chips.map(({ label, removal }, index) => (
          <Chip
            key={index}
            isSelected
            role="button"
            label={label}
            aria-label={t('common.removeItem', { name: label })}
            trailingIcon="close"
            onPress={() => updateFilters(removal)}
          />
        ))}
      </ScrollView>
      <Button
        variant="text"
        label={t('browse.filters.clear')}
        aria-label={t('browse.filters.clearLabel')}
        onPress={() => updateFilters(EMPTY_FILTERS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edge of the screen, and Clear stays in view.
  row: {
    flexDirection: 'row',
    marginLeft: -spacing.gutter,
    marginRight: -spacing.md,
  },
  chips: { gap: spacing.sm, paddingLeft: spacing.gutter },
});
