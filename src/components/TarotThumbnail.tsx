import type { ReactNode } from 'react';
import type { DrawnCard } from '../domain/entry/tarot';

export function TarotThumbnail(_props: {
  cards: DrawnCard[];
  height: number;
}): ReactNode {
  return null;
}
