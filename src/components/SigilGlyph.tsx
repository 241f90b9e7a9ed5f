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

// A stroke never changes, so adding one to a drawing builds one path.
const pathsByStroke = new WeakMap<SigilStroke, string>();

/** Joins the strokes of each width into one path, so that a sigil needs few native views. */
function joinPathsByWidth(strokes: SigilStroke[]): Map<number, string> {
  const pathsByWidth = new Map<number, string>();
  for (const stroke of strokes) {
    const path = pathsByStroke.get(stroke) ?? createStrokePath(stroke.points);
    pathsByStroke.set(stroke, path);
    pathsByWidth.set(
      stroke.width,
      (pathsByWidth.get(stroke.width) ?? '') + path,
    );
  }
  return pathsByWidth;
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
          {[...joinPathsByWidth(strokes)].map(([width, path]) => (
            <Path
              key={width}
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
