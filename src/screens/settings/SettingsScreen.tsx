import type { ReactElement } from 'react';
import { RowGroup, Screen, ScrollBody, Section } from '../../components';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import type { StackScreenProps } from '../../navigation/routes';
import { SettingRow } from './SettingRow';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const lastBackupAt = useAppStore('settings', state => state.lastBackupAt);
  const { formatRecentDate } = useDateFormatter();
  const now = useNow();
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollBody>
        <Section title={t('settings.sections.journal')}>
          <RowGroup>
            <SettingRow
              icon="archive-arrow-up-outline"
              title={t('settings.backup')}
              value={
                lastBackupAt
                  ? formatRecentDate(new Date(lastBackupAt), now)
                  : undefined
              }
              onPress={() => navigation.navigate('Backup')}
            />
            <SettingRow
              icon="star-four-points-outline"
              title={t('settings.premium')}
              onPress={() => navigation.navigate('Premium')}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
