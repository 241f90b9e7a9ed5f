import type { NotificationContent } from '../../src/domain/followUp/notificationContent';
import {
  createBufferedEmitter,
  createEmitter,
} from '../../src/services/emitter';
import type {
  NotificationPermission,
  Scheduler,
} from '../../src/services/Scheduler';
import type { FakeClock } from './fakeClock';

const ANDROID_TRIGGER_LIMIT = 50;

export interface FakeNotification extends NotificationContent {
  dueAt: Date;
  data: { followUpId: string };
}

export class FakeScheduler implements Scheduler {
  readonly pending = new Map<string, FakeNotification>();
  readonly displayed = new Map<string, FakeNotification>();
  /** Starts as on Android, which reports `denied` before the first request. */
  permission: NotificationPermission = {
    notifications: 'denied',
    exactAlarms: 'granted',
  };
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission['notifications'] = 'granted';
  permissionRequestCount = 0;
  openedSettings: ('notifications' | 'exactAlarms')[] = [];
  shouldFailScheduling = false;
  /** Simulates an inexact alarm. */
  deliveryDelayMs = 0;

  private readonly clock: FakeClock;
  private readonly taps = createBufferedEmitter<string>();
  private readonly deliveries = createEmitter<string>();
  onOpen = this.taps.subscribe;
  onDeliver = this.deliveries.subscribe;

  constructor(clock: FakeClock) {
    this.clock = clock;
    clock.onChange(() => {
      for (const [id, { dueAt }] of [...this.pending]) {
        if (
          dueAt.getTime() + this.deliveryDelayMs <=
          clock.getNow().getTime()
        ) {
          this.deliverNotification(id);
        }
      }
    });
  }

  deliverNotification(id: string) {
    const notification = this.pending.get(id);
    this.pending.delete(id);
    if (notification && this.permission.notifications === 'granted') {
      this.displayed.set(id, notification);
      this.deliveries.emit(id);
    }
  }

  tapNotification(id: string) {
    this.displayed.delete(id);
    this.taps.emit(id);
  }

  async schedule(
    followUpId: string,
    dueAt: Date,
    content: NotificationContent,
  ) {
    if (this.shouldFailScheduling) {
      throw new Error('shouldFailScheduling is true');
    }
    if (dueAt <= this.clock.getNow()) {
      throw new Error(
        `dueAt must be in the future, received ${dueAt.toISOString()}`,
      );
    }
    if (
      !this.pending.has(followUpId) &&
      this.pending.size >= ANDROID_TRIGGER_LIMIT
    ) {
      throw new Error(`${ANDROID_TRIGGER_LIMIT} triggers are already pending`);
    }
    this.pending.set(followUpId, { ...content, dueAt, data: { followUpId } });
    return followUpId;
  }

  async cancel(id: string) {
    this.pending.delete(id);
  }

  async dismissNotification(id: string) {
    this.displayed.delete(id);
  }

  async listPendingNotificationIds() {
    return [...this.pending.keys()];
  }

  async listDisplayedNotificationIds() {
    return [...this.displayed.keys()];
  }

  async getPermission() {
    return { ...this.permission };
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    if (this.promptAnswer === 'granted') {
      this.permission.notifications = 'granted';
    }
    return this.getPermission();
  }

  async openNotificationSettings() {
    this.openedSettings.push('notifications');
  }

  async openExactAlarmSettings() {
    this.openedSettings.push('exactAlarms');
  }
}
