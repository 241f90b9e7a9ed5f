import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotificationContent } from '../../domain/followUp/notificationContent';
import { createBufferedEmitter, createEmitter, type Emitter } from '../emitter';
import type { NotificationPermission, Scheduler } from '../Scheduler';

const CHANNEL_ID = 'reminders';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

function getExactAlarmStatus(
  settings: NotificationSettings,
): NotificationPermission['exactAlarms'] {
  if (Platform.OS !== 'android') {
    return 'notRequired';
  }
  return settings.android.alarm === AndroidNotificationSetting.DISABLED
    ? 'denied'
    : 'granted';
}

async function getPermission(): Promise<NotificationPermission> {
  const settings = await notifee.getNotificationSettings();
  const isGranted =
    isAuthorized(settings) && !(await notifee.isChannelBlocked(CHANNEL_ID));
  return {
    notifications: isGranted ? 'granted' : 'denied',
    exactAlarms: getExactAlarmStatus(settings),
  };
}

async function scheduleNotification(
  followUpId: string,
  dueAt: Date,
  { title, body }: NotificationContent,
): Promise<string> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Android silently drops an exact alarm that lacks permission.
  const isExact =
    getExactAlarmStatus(await notifee.getNotificationSettings()) !== 'denied';
  return notifee.createTriggerNotification(
    {
      id: followUpId,
      title,
      body,
      data: { followUpId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Android 7 has no channels and reads the sound here.
        sound: 'default',
        pressAction: { id: 'default', launchActivity: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      // iOS truncates to whole seconds, which would deliver before dueAt.
      timestamp: Math.ceil(dueAt.getTime() / 1000) * 1000,
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

async function openNotificationSettings(): Promise<void> {
  if (Platform.OS === 'ios') {
    // Notifee's method does nothing on iOS.
    return Linking.openSettings();
  }
  const isOnlyChannelBlocked =
    isAuthorized(await notifee.getNotificationSettings()) &&
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return notifee.openNotificationSettings(
    isOnlyChannelBlocked ? CHANNEL_ID : undefined,
  );
}

function emitFollowUpId(
  emitter: Emitter<string>,
  notification: Notification | undefined,
): void {
  const followUpId = notification?.data?.followUpId;
  if (typeof followUpId === 'string') {
    emitter.emit(followUpId);
  }
}

/** Call once, before React mounts: Notifee needs its background handler at startup. */
export function createNotifeeScheduler(): Scheduler {
  const taps = createBufferedEmitter<string>();
  const deliveries = createEmitter<string>();

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      emitFollowUpId(taps, detail.notification);
    } else if (type === EventType.DELIVERED) {
      emitFollowUpId(deliveries, detail.notification);
    }
  }

  // One tap can arrive by two of these routes. Opening a follow-up is idempotent.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee
    .getInitialNotification()
    .then(initial => emitFollowUpId(taps, initial?.notification));

  return {
    schedule: scheduleNotification,
    cancel: id => notifee.cancelTriggerNotification(id),
    dismissNotification: id => notifee.cancelDisplayedNotification(id),
    listPendingNotificationIds: () => notifee.getTriggerNotificationIds(),
    async listDisplayedNotificationIds() {
      const notifications = await notifee.getDisplayedNotifications();
      return notifications.flatMap(({ id }) => id ?? []);
    },
    getPermission,
    async requestPermission() {
      await notifee.requestPermission({
        alert: true,
        sound: true,
        badge: false,
        carPlay: false,
      });
      return getPermission();
    },
    openNotificationSettings,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onOpen: taps.subscribe,
    onDeliver: deliveries.subscribe,
  };
}
