import type { ReactElement } from 'react';
import { RowGroup, Section } from '../../components';
import { getNotificationContent } from '../../domain/followUp/notificationContent';
import { useAppStore, useServices } from '../../hooks/useAppRuntime';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import { enableNotifications } from '../../operations/notificationPermission';
import { setDiscreetText } from '../../operations/setDiscreetText';
import { ChoiceSetting, type Choice } from './ChoiceSetting';
import { NotificationPreview } from './NotificationPreview';
import { SettingRow } from './SettingRow';

function createWordingChoice(isDiscreet: boolean): Choice<boolean> {
  const content = getNotificationContent(isDiscreet);
  return {
    value: isDiscreet,
    label: t(`settings.wording.${isDiscreet ? 'discreet' : 'open'}`),
    caption: `${content.title}: ${content.body}`,
    preview: <NotificationPreview {...content} />,
  };
}

const WORDING_CHOICES = [true, false].map(createWordingChoice);

export function RemindersSection(): ReactElement {
  const { scheduler } = useServices();
  const runOperation = useRunOperation();
  const settings = useAppStore('settings', state => state);
  const permission = useAppStore('reminders', state => state.permission);
  const notificationStatus =
    permission?.notifications === 'denied' &&
    !settings.hasRequestedNotifications
      ? 'notRequested'
      : permission?.notifications;

  return (
    <Section title={t('settings.sections.reminders')}>
      <RowGroup>
        <SettingRow
          icon="bell-outline"
          title={t('settings.notifications.title')}
          value={
            notificationStatus &&
            t(`settings.notifications.${notificationStatus}`)
          }
          warning={
            notificationStatus === 'denied'
              ? t('settings.notifications.warning')
              : undefined
          }
          onPress={() =>
            runOperation(context =>
              notificationStatus === 'granted'
                ? scheduler.openNotificationSettings()
                : enableNotifications(context),
            )
          }
        />
        {permission && permission.exactAlarms !== 'notRequired' && (
          <SettingRow
            icon="alarm"
            title={t('settings.exactAlarms.title')}
            value={t(`settings.exactAlarms.${permission.exactAlarms}`)}
            warning={
              permission.exactAlarms === 'denied'
                ? t('settings.exactAlarms.warning')
                : undefined
            }
            onPress={() =>
              runOperation(() => scheduler.openExactAlarmSettings())
            }
          />
        )}
        <ChoiceSetting
          icon="eye-off-outline"
          title={t('settings.wording.title')}
          description={t('settings.wording.description')}
          choices={WORDING_CHOICES}
          value={settings.discreetText}
          onChange={isDiscreet =>
            runOperation(context => setDiscreetText(context, isDiscreet))
          }
        />
      </RowGroup>
    </Section>
  );
}
