import type { ReactElement } from 'react';
import { RowGroup, Section } from '../../components';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { useStackNavigation } from '../shared/useStackNavigation';
import { DeleteAllRow } from './DeleteAllRow';
import { HemisphereSetting } from './HemisphereSetting';
import { SettingRow } from './SettingRow';

export function JournalSection(): ReactElement {
  const navigation = useStackNavigation();
  const lastBackupAt = useAppStore('settings', state => state.lastBackupAt);
  const billingStatus = useAppStore('premium', state => state.billingStatus);
  const { formatRecentDate } = useDateFormatter();
  const now = useNow();
  return (
    <Section title={t('settings.sections.journal')}>
      <RowGroup>
        <HemisphereSetting />
        <SettingRow
          icon="archive-arrow-up-outline"
          title={t('settings.backup.title')}
          value={
            lastBackupAt
              ? formatRecentDate(new Date(lastBackupAt), now)
              : t('settings.backup.never')
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <SettingRow
          icon="star-four-points-outline"
          title={t('settings.premium.title')}
          value={
            billingStatus ? t(`settings.premium.${billingStatus}`) : undefined
          }
          onPress={() => navigation.navigate('Premium')}
        />
      </RowGroup>
      <RowGroup>
        <DeleteAllRow />
      </RowGroup>
    </Section>
  );
}
