import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { SigilFrame } from '../../../components/SigilFrame';
import {
  createStrokePath,
  SIGIL_STROKE_PROPS,
  SIGIL_VIEW_BOX,
  SIGIL_VIEW_SIZE,
} from '../../../components/sigilPath';
import type { SigilPoint, SigilStroke } from '../../../domain/entry/sigil';
import { colors, radii, spacing } from '../../../theme';
import { appendPoint, convertToSigilPoint } from './strokePoints';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SigilCanvasProps {
  strokes: SigilStroke[];
  size: number;
  strokeWidth: number;
  /** Shown in the centre while the canvas is empty. */
  prompt: ReactElement;
  /** Must be stable between renders. */
  onStrokeEnd(stroke: SigilStroke): void;
}

/** The active stroke is a shared value on the UI thread, so React renders once for each finished stroke. */
export function SigilCanvas({
  strokes,
  size,
  strokeWidth,
  prompt,
  onStrokeEnd,
}: SigilCanvasProps): ReactElement {
  const activePoints = useSharedValue<SigilPoint[]>([]);
  const isDrawing = useSharedValue(false);

  const drawGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sigilCanvas')
        // Activates before the enclosing scroll view can.
        .minDistance(0)
        .maxPointers(1)
        .onBegin(event => {
          isDrawing.set(true);
          activePoints.set([convertToSigilPoint(event, size)]);
        })
        .onUpdate(event => {
          activePoints.set(
            appendPoint(activePoints.get(), convertToSigilPoint(event, size)),
          );
        })
        // Unlike onEnd, this also runs for a tap, which leaves a dot.
        .onFinalize(() => {
          if (isDrawing.get()) {
            isDrawing.set(false);
            scheduleOnRN(onStrokeEnd, {
              points: activePoints.get(),
              width: strokeWidth,
            });
          }
        }),
    [activePoints, isDrawing, size, strokeWidth, onStrokeEnd],
  );

  // A finished stroke stays in the active layer until `strokes` has it, so that it does not flicker.
  useEffect(() => {
    scheduleOnUI(() => {
      if (!isDrawing.get()) {
        activePoints.set([]);
      }
    });
  }, [strokes, activePoints, isDrawing]);

  const activePathProps = useAnimatedProps(() => ({
    d: createStrokePath(activePoints.get()),
  }));
  const promptStyle = useAnimatedStyle(() => ({
    opacity: activePoints.get().length === 0 ? 1 : 0,
  }));

  return (
    <GestureDetector gesture={drawGesture}>
      <View collapsable={false} style={styles.canvas}>
        <SigilFrame strokes={strokes} size={size} hasGuides />
        <Svg
          width={size}
          height={size}
          viewBox={SIGIL_VIEW_BOX}
          style={StyleSheet.absoluteFill}
        >
          <AnimatedPath
            animatedProps={activePathProps}
            strokeWidth={strokeWidth * SIGIL_VIEW_SIZE}
            {...SIGIL_STROKE_PROPS}
          />
        </Svg>
        {strokes.length === 0 && (
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.prompt, promptStyle]}
          >
            {prompt}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // An outline, unlike a border, does not offset the drawing from the touch coordinates.
  canvas: {
    alignSelf: 'center',
    borderRadius: radii.card,
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: colors.borderStrong,
    backgroundColor: colors.input,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  prompt: { justifyContent: 'center', padding: spacing.xxxl },
});
