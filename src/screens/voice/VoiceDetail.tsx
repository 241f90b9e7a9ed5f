import type { ReactElement } from 'react';
import type { DetailProps } from '../entryDetail/DetailProps';
import { EntryHeading } from '../entryDetail/EntryHeading';

export function VoiceDetail({ entry }: DetailProps<'voice'>): ReactElement {
  return <EntryHeading entry={entry} />;
}
