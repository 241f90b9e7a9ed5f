import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  Ornament,
  Screen,
  ScrollBody,
} from '../../components';
import { useServices } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const TOPICS = [
  { name: 'storage', icon: 'cellphone-lock' },
  { name: 'backups', icon: 'cloud-off-outline' },
  { name: 'lock', icon: 'fingerprint' },
  { name: 'reminders', icon: 'bell-outline' },
  { name: 'voice', icon: 'microphone-outline' },
  { name: 'diagnostics', icon: 'chart-box-outline' },
  { name: 'deletion', icon: 'trash-can-outline' },
] as const;

export function PrivacyScreen({
  navigation,
}: StackScreenProps<'Privacy'>): ReactElement {
  const { hasEndpoint } = useServices().diagnostics;
  const delivery = t(
    `settings.privacy.diagnostics.${hasEndpoint ? 'sent' : 'notSent'}`,
  );
  return (
    <Screen title={t('settings.privacy.title')} onBack={navigation.goBack}>
      <ScrollBody style={styles.body}>
        <AppText variant="quote" align="center">
          {t('settings.privacy.summary')}
        </AppText>
        <Ornament />
        {TOPICS.map(({ name, icon }) => (
          <Card key={name} style={styles.card}>
            <View style={styles.heading}>
              <Icon name={icon} />
              <AppText variant="bodyStrong" role="heading" style={styles.title}>
                {t(`settings.privacy.${name}.title`)}
              </AppText>
            </View>
            <AppText variant="label" color="textSecondary">
              {t(`settings.privacy.${name}.text`, { delivery })}
            </AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
