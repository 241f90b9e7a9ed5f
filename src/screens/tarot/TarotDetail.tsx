import type { ReactElement } from 'react';
import type { DetailProps } from '../entryDetail/DetailProps';
import { EntryHeading } from '../entryDetail/EntryHeading';

export function TarotDetail({ entry }: DetailProps<'tarot'>): ReactElement {
  return <EntryHeading entry={entry} />;
}
