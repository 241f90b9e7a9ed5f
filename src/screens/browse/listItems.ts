import { getMonth } from '../../domain/calendarDate';
import type { EntrySummary } from '../../domain/entry/entrySummary';
import { getLocalDate } from '../../domain/localTime';
import type { BrowseView } from '../../store/browseStore';
import { splitIntoRows } from './splitIntoRows';

export type ListItem = { key: string } & (
  | { kind: 'monthHeading'; summary: EntrySummary }
  | { kind: 'entryRow'; summary: EntrySummary }
  | { kind: 'tileRow'; summaries: (EntrySummary | null)[] }
);

function createEntryRow(summary: EntrySummary): ListItem {
  return { kind: 'entryRow', key: summary.entry.id, summary };
}

function groupByMonth(summaries: EntrySummary[]): ListItem[] {
  const months = summaries.map(({ entry }) => getMonth(getLocalDate(entry)));
  return summaries.flatMap((summary, index): ListItem[] =>
    months[index] === months[index - 1]
      ? [createEntryRow(summary)]
      : [
          { kind: 'monthHeading', key: months[index], summary },
          createEntryRow(summary),
        ],
  );
}

export function createListItems(
  summaries: EntrySummary[],
  view: BrowseView,
  columnCount: number,
): ListItem[] {
  switch (view) {
    case 'grid':
      return splitIntoRows(summaries, columnCount).map((row, index) => ({
        kind: 'tileRow',
        key: String(index),
        summaries: row,
      }));
    case 'list':
      return groupByMonth(summaries);
    case 'calendar':
      return summaries.map(createEntryRow);
  }
}
