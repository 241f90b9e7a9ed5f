import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionSheet,
  getPolarPoint,
  IconButton,
  type IconName,
} from '../../../components';
import type { SigilPoint } from '../../../domain/entry/sigil';
import { t } from '../../../i18n';
import { convertToSigilPoint } from './strokePoints';

// As a fraction of the canvas side. Every shape is inscribed in one circle, so that they combine.
const SHAPE_RADIUS = 0.33;

function getVertex(degrees: number): SigilPoint {
  const { x, y } = getPolarPoint(SHAPE_RADIUS, degrees);
  return convertToSigilPoint({ x: 0.5 + x, y: 0.5 + y }, 1);
}

/** Returns one line for each edge, because a single stroke would round the corners. */
function createPolygon(vertexDegrees: number[]): SigilPoint[][] {
  const vertices = vertexDegrees.map(getVertex);
  return vertices.map((vertex, index) => [
    vertex,
    vertices[(index + 1) % vertices.length],
  ]);
}

const SHAPES: { label: string; icon: IconName; lines: SigilPoint[][] }[] = [
  {
    label: t('sigil.shape.circle'),
    icon: 'circle-outline',
    lines: [Array.from({ length: 61 }, (_, index) => getVertex(index * 6))],
  },
  {
    label: t('sigil.shape.triangle'),
    icon: 'triangle-outline',
    lines: createPolygon([0, 120, 240]),
  },
  {
    label: t('sigil.shape.invertedTriangle'),
    icon: 'triangle-down-outline',
    lines: createPolygon([60, 180, 300]),
  },
  {
    label: t('sigil.shape.pentagram'),
    icon: 'pentagram',
    lines: createPolygon([0, 144, 288, 72, 216]),
  },
  {
    label: t('sigil.shape.cross'),
    icon: 'plus',
    lines: [[0, 180].map(getVertex), [90, 270].map(getVertex)],
  },
];

/** A button in the corner of the canvas that adds a shape without dragging. */
export function ShapeMenu({
  onAdd,
}: {
  onAdd(lines: SigilPoint[][]): void;
}): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View style={styles.corner}>
      <IconButton
        icon="shape-outline"
        iconSize={20}
        color="textSecondary"
        label={t('sigil.addShape')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title={t('sigil.addShape')}
        actions={SHAPES.map(({ label, icon, lines }) => ({
          label,
          icon,
          onPress: () => onAdd(lines),
        }))}
        onClose={() => setIsVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 2, right: 2 },
});
