import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GradientFill, Icon, PressTarget } from '../../components';
import { t } from '../../i18n';
import { radii, shadows, sizes, spacing } from '../../theme';
import { useStackNavigation } from './useStackNavigation';

/** Bottom padding that lets a list scroll clear of the button. */
export const NEW_ENTRY_BUTTON_CLEARANCE = sizes.floatingButton + spacing.xxl;

export function NewEntryButton(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <PressTarget
      aria-label={t('entry.picker.open')}
      onPress={() => navigation.navigate('EntryTypePicker')}
      style={styles.button}
    >
      <GradientFill gradient="primary" style={styles.fill} />
      <Icon name="plus" size={28} color="onAccent" />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
  fill: { borderRadius: radii.pill, overflow: 'hidden' },
});
