import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldError, type FieldProps } from '../../../components';
import {
  MAX_STROKE_COUNT,
  type SigilStroke,
} from '../../../domain/entry/sigil';
import { useFittedSize } from '../../../hooks/useFittedSize';
import { t } from '../../../i18n';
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
  const fieldError = field.error ? <FieldError message={field.error} /> : null;
  return (
    <View style={[styles.field, { width: size }]}>
      <SigilCanvas
        strokes={field.value}
        size={size}
        strokeWidth={strokeWidth}
        // A failed save scrolls to the message, which must leave the whole canvas visible.
        prompt={
          fieldError ?? (
            <AppText variant="quote" color="textSecondary" align="center">
              {t('sigil.canvasPrompt')}
            </AppText>
          )
        }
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
      {field.value.length > MAX_STROKE_COUNT && fieldError}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { alignSelf: 'center', gap: spacing.md },
});
