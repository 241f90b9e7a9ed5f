import type { ReactElement } from 'react';
import {
  AppText,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import { useServices } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { JournalSection } from './JournalSection';
import { PrivacySection } from './PrivacySection';
import { RemindersSection } from './RemindersSection';
import { SettingRow } from './SettingRow';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollBody>
        <PrivacySection />
        <RemindersSection />
        <JournalSection />
        <Section title={t('settings.sections.about')}>
          <RowGroup>
            <SettingRow
              icon="shield-moon-outline"
              title={t('settings.privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <SettingRow
              icon="book-open-page-variant-outline"
              title={t('settings.credits.title')}
              onPress={() => navigation.navigate('Credits')}
            />
          </RowGroup>
        </Section>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('settings.version', { appVersion })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
