import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { SigilStroke } from '../domain/entry/sigil';
import {
  createStrokePath,
  SIGIL_STROKE_PROPS,
  SIGIL_VIEW_BOX,
  SIGIL_VIEW_SIZE,
} from './sigilPath';

// In points. A thinner line disappears in a thumbnail.
const MIN_LINE_WIDTH = 1;
// In characters of path data. Batches keep native views few, and a new stroke re-parses only the last batch.
const MAX_BATCH_LENGTH = 10_000;

// A stroke never changes, so adding one to a drawing builds one path.
const pathsByStroke = new WeakMap<SigilStroke, string>();

interface StrokeBatch {
  width: number;
  path: string;
}

/** Joins consecutive strokes of one width into one path. */
function batchStrokes(strokes: SigilStroke[]): StrokeBatch[] {
  const batches: StrokeBatch[] = [];
  for (const stroke of strokes) {
    const path = pathsByStroke.get(stroke) ?? createStrokePath(stroke.points);
    pathsByStroke.set(stroke, path);
    const batch = batches.at(-1);
    if (batch?.width === stroke.width && batch.path.length < MAX_BATCH_LENGTH) {
      batch.path += path;
    } else {
      batches.push({ width: stroke.width, path });
    }
  }
  return batches;
}

interface SigilGlyphProps {
  strokes: SigilStroke[];
  size: number;
}

/** Decorative. The view around it carries the label. */
export const SigilGlyph = memo(function SigilGlyph({
  strokes,
  size,
}: SigilGlyphProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={SIGIL_VIEW_BOX}>
        <G {...SIGIL_STROKE_PROPS}>
          {batchStrokes(strokes).map(({ width, path }, index) => (
            <Path
              key={index}
              d={path}
              strokeWidth={
                Math.max(width, MIN_LINE_WIDTH / size) * SIGIL_VIEW_SIZE
              }
            />
          ))}
        </G>
      </Svg>
    </View>
  );
});
