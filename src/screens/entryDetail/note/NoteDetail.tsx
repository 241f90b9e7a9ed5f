import type { ReactElement } from 'react';
import type { DetailProps } from '../DetailProps';
import { EntryHeading } from '../EntryHeading';

export function NoteDetail({ entry }: DetailProps<'note'>): ReactElement {
  return <EntryHeading entry={entry} />;
}
