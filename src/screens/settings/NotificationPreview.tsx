import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Emblem } from '../../components';
import type { NotificationContent } from '../../domain/followUp/notificationContent';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';

/** Draws a notification as an onlooker would see it. */
export function NotificationPreview({
  title,
  body,
}: NotificationContent): ReactElement {
  return (
    <View style={styles.notification}>
      <Emblem size={40} />
      <View style={styles.text}>
        <AppText variant="overline" color="accent">
          {t('common.appName')}
        </AppText>
        <AppText variant="labelStrong">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.input,
  },
  text: { flex: 1 },
});
