import { loadBrowsePage } from '../../src/database/browseRepository';
import {
  DEFAULT_CRITERIA,
  EMPTY_FILTERS,
} from '../../src/domain/browseCriteria';

/** Each field other than `searchText` and `status` is a filter. */
export function createCriteria({
  searchText = '',
  status = DEFAULT_CRITERIA.status,
  ...filters
} = {}) {
  return { searchText, status, filters: { ...EMPTY_FILTERS, ...filters } };
}

/** Returns the titles on the first page of Browse. */
export async function listPageTitles({ database }, criteriaFields) {
  const { summaries } = await loadBrowsePage(
    database,
    createCriteria(criteriaFields),
  );
  return summaries.map(({ entry }) => entry.title);
}
