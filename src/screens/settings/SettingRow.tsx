import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressTarget, type IconName } from '../../components';
import { spacing } from '../../theme';

interface SettingRowProps {
  icon: IconName;
  title: string;
  value?: string;
  /** Says what is wrong and how to fix it. */
  warning?: string;
  onPress(): void;
}

/** A row of a RowGroup that opens a setting. Its value wraps under the title when both do not fit. */
export function SettingRow({
  icon,
  title,
  value,
  warning,
  onPress,
}: SettingRowProps): ReactElement {
  return (
    <PressTarget
      aria-label={title}
      aria-valuetext={value}
      accessibilityHint={warning}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText style={styles.title}>{title}</AppText>
          {value ? (
            <AppText color={warning ? 'danger' : 'textSecondary'}>
              {value}
            </AppText>
          ) : null}
        </View>
        {warning ? (
          <AppText variant="caption" color="textSecondary">
            {warning}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingVertical: 13 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
