import { useCallback, useState, type ReactElement } from 'react';
import { Button, Hint, QueryView, Skeleton } from '../../../components';
import type { Database } from '../../../database/Database';
import { listFrequentTerms } from '../../../database/termRepository';
import type { FilterTerm } from '../../../domain/browseCriteria';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';
import { sizes } from '../../../theme';
import { includesValue } from './filterOptions';
import { OptionChips } from './OptionChips';

const INITIAL_TAG_LIMIT = 16;

interface TagOptionsProps {
  values: FilterTerm[];
  onChange(values: FilterTerm[]): void;
}

/** The journal's tags, most used first, and any other chosen tag. */
export function TagOptions({
  values,
  onChange,
}: TagOptionsProps): ReactElement {
  const [limit, setLimit] = useState(INITIAL_TAG_LIMIT);
  const query = useQuery(
    useCallback(
      (database: Database) => listFrequentTerms(database, 'tag', limit + 1),
      [limit],
    ),
  );

  function renderTags(tags: FilterTerm[]): ReactElement {
    const frequentTags = tags.slice(0, limit);
    const options = [
      ...frequentTags,
      ...values.filter(tag => !includesValue(frequentTags, tag)),
    ];
    if (options.length === 0) {
      return <Hint icon="tag-outline" text={t('browse.filters.noTags')} />;
    }
    return (
      <>
        <OptionChips
          options={options}
          values={values}
          getLabel={tag => tag.label}
          onChange={onChange}
        />
        {tags.length > limit && (
          <Button
            variant="text"
            label={t('common.showMore')}
            onPress={() => setLimit(limit * 3)}
          />
        )}
      </>
    );
  }

  return (
    <QueryView
      query={query}
      placeholder={<Skeleton cardHeights={[sizes.touchTarget]} />}
    >
      {renderTags}
    </QueryView>
  );
}
