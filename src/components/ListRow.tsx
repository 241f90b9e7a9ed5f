import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface ListRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  /** Applies to the icon and the title. */
  color?: ColorName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

/** One row of a RowGroup. */
export function ListRow({
  title,
  caption,
  icon,
  color,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <View style={styles.text}>
        <AppText color={color}>{title}</AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <PressTarget onPress={onPress} style={styles.row}>
      {content}
    </PressTarget>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
