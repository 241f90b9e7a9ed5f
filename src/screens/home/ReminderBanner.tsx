import type { ReactElement } from 'react';
import { Banner, Icon, ListRow, RowGroup } from '../../components';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import { enableNotifications } from '../../operations/notificationPermission';
import { reconcileFollowUps } from '../../operations/reconcileFollowUps';

/** Explains why reminders will not arrive, with the action that fixes it. */
export function ReminderBanner(): ReactElement | null {
  const runOperation = useRunOperation();
  const isDenied = useAppStore(
    'reminders',
    state => state.permission?.notifications === 'denied',
  );
  const hasSchedulingError = useAppStore(
    'reminders',
    state => state.hasSchedulingError,
  );

  if (isDenied) {
    return (
      <Banner
        icon="bell-off-outline"
        message={t('followUp.banner.denied')}
        action={{
          label: t('followUp.banner.deniedAction'),
          onPress: () => runOperation(enableNotifications),
        }}
      />
    );
  }
  if (hasSchedulingError) {
    return (
      <Banner
        icon="bell-alert-outline"
        message={t('followUp.banner.failed')}
        action={{
          label: t('common.tryAgain'),
          onPress: () => runOperation(reconcileFollowUps),
        }}
      />
    );
  }
  return null;
}

/** Reminders still arrive without exact alarms, so this offer is a quiet row. */
export function ExactAlarmBanner(): ReactElement | null {
  const runOperation = useRunOperation();
  const isInexact = useAppStore(
    'reminders',
    ({ permission, nextDueAt }) =>
      nextDueAt !== null &&
      permission?.notifications === 'granted' &&
      permission.exactAlarms === 'denied',
  );
  if (!isInexact) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="alarm"
        title={t('followUp.banner.inexactAction')}
        caption={t('followUp.banner.inexact')}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={() =>
          runOperation(({ services }) =>
            services.scheduler.openExactAlarmSettings(),
          )
        }
      />
    </RowGroup>
  );
}
