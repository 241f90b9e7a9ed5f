import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError, type FieldProps } from '../../../components';
import type { SigilStroke } from '../../../domain/entry/sigil';
import { useFittedSize } from '../../../hooks/useFittedSize';
import { spacing } from '../../../theme';
import { DEFAULT_STROKE_WIDTH, DrawingToolbar } from './DrawingToolbar';
import { ShapeMenu } from './ShapeMenu';
import { SigilCanvas } from './SigilCanvas';
import { useStrokeHistory } from './useStrokeHistory';

const MAX_CANVAS_SIZE = 480;

export const DrawingField = memo(function DrawingField(
  field: FieldProps<SigilStroke[]>,
): ReactElement {
  const size = useFittedSize(MAX_CANVAS_SIZE);
  const history = useStrokeHistory(field);
  const [strokeWidth, setStrokeWidth] = useState(DEFAULT_STROKE_WIDTH);
  return (
    <View style={[styles.field, { width: size }]}>
      <SigilCanvas
        strokes={field.value}
        size={size}
        strokeWidth={strokeWidth}
        onStrokeEnd={history.addStrokes}
      />
      <ShapeMenu
        onAdd={lines =>
          history.addStrokes(
            ...lines.map(points => ({ points, width: strokeWidth })),
          )
        }
      />
      <DrawingToolbar
        history={history}
        strokeWidth={strokeWidth}
        onStrokeWidthChange={setStrokeWidth}
      />
      {field.error ? <FieldError message={field.error} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { alignSelf: 'center', gap: spacing.md },
});
