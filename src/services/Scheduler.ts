import type { NotificationContent } from '../domain/followUp/notificationContent';
import type { Unsubscribe } from './emitter';

export interface NotificationPermission {
  notifications: 'granted' | 'denied';
  /** Without exact alarms Android still delivers a reminder, but late. */
  exactAlarms: 'granted' | 'denied' | 'notRequired';
}

/** Local notifications. The id of a notification is the id of its follow-up. */
export interface Scheduler {
  /** Creates or replaces a trigger and returns its notification id. Rejects when `dueAt` is not in the future. */
  schedule(
    followUpId: string,
    dueAt: Date,
    content: NotificationContent,
  ): Promise<string>;
  /** Removes a pending trigger and leaves a displayed notification. */
  cancel(notificationId: string): Promise<void>;
  /** Removes a displayed notification and leaves a pending trigger. */
  dismissNotification(notificationId: string): Promise<void>;
  listPendingNotificationIds(): Promise<string[]>;
  listDisplayedNotificationIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Reports taps, including one that happened before `handler` was registered. */
  onOpen(handler: (followUpId: string) => void): Unsubscribe;
  /** iOS reports a delivery only while the app is in the foreground. */
  onDeliver(handler: (followUpId: string) => void): Unsubscribe;
}
