import type { ReactElement } from 'react';
import type { DetailProps } from '../DetailProps';
import { EntryHeading } from '../EntryHeading';

export function RitualDetail({ entry }: DetailProps<'ritual'>): ReactElement {
  return <EntryHeading entry={entry} />;
}
