import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { GradientFill } from './GradientFill';
import { PressTarget } from './PressTarget';

interface CardProps extends Pick<
  ViewProps,
  'style' | 'children' | 'role' | 'aria-label' | 'aria-checked'
> {
  /** Draws the gold border of a card that needs action. */
  isHighlighted?: boolean;
  onPress?(): void;
}

export function Card({
  isHighlighted = false,
  onPress,
  style,
  children,
  ...accessibilityProps
}: CardProps): ReactElement {
  const cardProps = {
    ...accessibilityProps,
    style: [styles.card, isHighlighted && styles.highlighted, style],
  };
  const content = (
    <>
      <GradientFill gradient="card" style={styles.gradient} />
      {children}
    </>
  );
  return onPress ? (
    <PressTarget {...cardProps} onPress={onPress}>
      {content}
    </PressTarget>
  ) : (
    <View {...cardProps}>{content}</View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A card whose children are rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.rowGroup}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 14,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.cardBottom,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accentBorder },
  // Android draws an SVG into a bitmap of its full size, which a very tall card would overflow.
  gradient: { maxHeight: 320 },
  divider: { height: 1, backgroundColor: colors.border },
  rowGroup: { paddingVertical: 2 },
});
