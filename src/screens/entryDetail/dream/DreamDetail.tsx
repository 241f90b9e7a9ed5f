import type { ReactElement } from 'react';
import type { DetailProps } from '../DetailProps';
import { EntryHeading } from '../EntryHeading';

export function DreamDetail({ entry }: DetailProps<'dream'>): ReactElement {
  return <EntryHeading entry={entry} />;
}
