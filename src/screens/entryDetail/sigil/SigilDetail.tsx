import type { ReactElement } from 'react';
import type { DetailProps } from '../DetailProps';
import { EntryHeading } from '../EntryHeading';

export function SigilDetail({ entry }: DetailProps<'sigil'>): ReactElement {
  return <EntryHeading entry={entry} />;
}
