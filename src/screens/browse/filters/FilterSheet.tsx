import type { ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  ENTRY_TYPE_ICONS,
  Icon,
  MoonDisc,
  Section,
  Sheet,
} from '../../../components';
import { ZODIAC_SIGNS } from '../../../data/zodiac';
import {
  countFilterValues,
  EMPTY_FILTERS,
} from '../../../domain/browseCriteria';
import { ENTRY_TYPES } from '../../../domain/entry/entry';
import {
  getPhaseElongation,
  MOON_PHASES,
} from '../../../domain/moon/moonPosition';
import { useAppStore } from '../../../hooks/useAppRuntime';
import { t } from '../../../i18n';
import { DateRangeField } from './DateRangeField';
import { OptionChips } from './OptionChips';
import { TagOptions } from './TagOptions';

const ICON_SIZE = 17;

function FilterFields(): ReactElement {
  const filters = useAppStore('browse', state => state.criteria.filters);
  const { updateFilters } = useAppStore('browse', state => state.actions);
  return (
    <>
      <Section title={t('browse.filters.type')}>
        <OptionChips
          options={ENTRY_TYPES}
          values={filters.types}
          getLabel={type => t(`entry.type.${type}`)}
          renderIcon={type => (
            <Icon name={ENTRY_TYPE_ICONS[type]} size={ICON_SIZE} />
          )}
          onChange={types => updateFilters({ types })}
        />
      </Section>
      <Section title={t('browse.filters.dates')}>
        <DateRangeField filters={filters} onChange={updateFilters} />
      </Section>
      <Section title={t('browse.filters.phase')}>
        <OptionChips
          options={MOON_PHASES}
          values={filters.phases}
          getLabel={phase => t(`moon.phase.${phase}`)}
          renderIcon={phase => (
            <MoonDisc elongation={getPhaseElongation(phase)} size={ICON_SIZE} />
          )}
          onChange={phases => updateFilters({ phases })}
        />
      </Section>
      <Section title={t('browse.filters.sign')}>
        <OptionChips
          options={ZODIAC_SIGNS}
          values={filters.signs}
          getLabel={sign => t(`moon.sign.${sign}`)}
          renderIcon={sign => <Icon name={`zodiac-${sign}`} size={ICON_SIZE} />}
          onChange={signs => updateFilters({ signs })}
        />
      </Section>
      <Section
        title={t('browse.filters.tags')}
        note={filters.tags.length > 1 ? t('browse.filters.anyTag') : undefined}
      >
        <TagOptions
          values={filters.tags}
          onChange={tags => updateFilters({ tags })}
        />
      </Section>
    </>
  );
}

interface FilterSheetProps {
  isVisible: boolean;
  /** The number of results, such as "12 of 128 entries". */
  countText: string | undefined;
  onClose(): void;
}

/** Each choice applies at once, so `countText` follows it. */
export function FilterSheet({
  isVisible,
  countText,
  onClose,
}: FilterSheetProps): ReactElement {
  const hasFilters = useAppStore(
    'browse',
    state => countFilterValues(state.criteria.filters) > 0,
  );
  const { updateFilters } = useAppStore('browse', state => state.actions);
  return (
    <Sheet
      isVisible={isVisible}
      title={t('browse.filters.title')}
      subtitle={countText}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('browse.filters.clear')}
            disabled={!hasFilters}
            onPress={() => updateFilters(EMPTY_FILTERS)}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <FilterFields />
    </Sheet>
  );
}
