import type { ReactNode } from 'react';
import type { SigilStroke } from '../domain/entry/sigil';

export function SigilGlyph(_props: {
  strokes: SigilStroke[];
  size: number;
}): ReactNode {
  return null;
}
