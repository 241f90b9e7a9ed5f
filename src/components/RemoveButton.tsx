import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { spacing } from '../theme';
import { IconButton } from './IconButton';

/** The cross at the end of a row in a card. */
export function RemoveButton({
  itemName,
  onPress,
}: {
  itemName: string;
  onPress(): void;
}): ReactElement {
  return (
    <IconButton
      icon="close"
      iconSize={18}
      color="textSecondary"
      label={t('common.removeItem', { name: itemName })}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
});
