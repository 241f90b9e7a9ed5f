import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components';
import { t } from '../../../i18n';
import { colors, sizes, spacing } from '../../../theme';
import type { StrokeHistory } from './useStrokeHistory';

export const DEFAULT_STROKE_WIDTH = 0.012;

const WIDTH_OPTIONS = [
  { name: 'fine', width: 0.006, iconSize: 6 },
  { name: 'medium', width: DEFAULT_STROKE_WIDTH, iconSize: 10 },
  { name: 'bold', width: 0.026, iconSize: 17 },
] as const;

interface DrawingToolbarProps {
  history: StrokeHistory;
  strokeWidth: number;
  onStrokeWidthChange(strokeWidth: number): void;
}

export function DrawingToolbar({
  history,
  strokeWidth,
  onStrokeWidthChange,
}: DrawingToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View
        role="radiogroup"
        aria-label={t('sigil.strokeWidth')}
        style={styles.group}
      >
        {WIDTH_OPTIONS.map(({ name, width, iconSize }) => (
          <IconButton
            key={name}
            role="radio"
            aria-checked={width === strokeWidth}
            label={t(`sigil.width.${name}`)}
            icon="circle"
            iconSize={iconSize}
            color="accent"
            isOutlined
            onPress={() => onStrokeWidthChange(width)}
            style={width === strokeWidth && styles.selected}
          />
        ))}
      </View>
      <View style={styles.group}>
        <IconButton
          icon="undo"
          label={t('sigil.undo')}
          isOutlined
          disabled={!history.canUndo}
          onPress={history.undoChange}
        />
        <IconButton
          icon="redo"
          label={t('sigil.redo')}
          isOutlined
          disabled={!history.canRedo}
          onPress={history.redoChange}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('sigil.clear')}
          isOutlined
          disabled={!history.canClear}
          onPress={history.clearStrokes}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  group: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 3 * sizes.touchTarget + 2 * spacing.md,
  },
  selected: { borderColor: colors.accent },
});
