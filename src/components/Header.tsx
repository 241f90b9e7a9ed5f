import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { sizes } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back chevron. */
  onBack?(): void;
  /** Shows a cross in place of the chevron. */
  onClose?(): void;
  /** An IconButton at the trailing edge. */
  action?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  onClose,
  action,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onClose ? (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        ) : (
          onBack && (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={onBack}
            />
          )
        )}
      </View>
      <View style={styles.titles}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="fixed" color="accent" align="center">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: 10,
  },
  side: { width: sizes.touchTarget },
  titles: { flex: 1 },
});
