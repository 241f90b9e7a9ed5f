const CONTENT = { title: 'Reminder', body: 'You have a note to revisit.' };
const DUE_AT = new Date('2100-01-01T09:00:00.400Z');
const NOTIFICATION = { id: 'follow-up-1', data: { followUpId: 'follow-up-1' } };

/** Loads the adapter and Notifee's real JavaScript over a faked native module. */
function loadScheduler(
  platform,
  {
    alarm = 1,
    authorizationStatus = 1,
    isChannelBlocked = false,
    initialNotification = null,
  } = {},
) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  const headlessTasks = {};
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => {
      headlessTasks[name] = getTask;
    });
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    getDisplayedNotifications: async () => [
      { id: NOTIFICATION.id, notification: NOTIFICATION },
    ],
    getInitialNotification: async () => initialNotification,
    getNotificationSettings: async () => ({
      authorizationStatus,
      android: { alarm },
      ios: {},
    }),
    isChannelBlocked: async () => isChannelBlocked,
  };
  NativeModules.NotifeeApiModule = nativeModule;
  return {
    nativeModule,
    Linking,
    library: require('@notifee/react-native'),
    scheduler: require('./notifeeScheduler').createNotifeeScheduler(),
    emitForegroundEvent: type =>
      DeviceEventEmitter.emit('app.notifee.notification-event', {
        type,
        detail: { notification: NOTIFICATION },
      }),
    emitHeadlessEvent: type =>
      headlessTasks['app.notifee.notification-event']()({
        type,
        detail: { notification: NOTIFICATION },
      }),
  };
}

async function scheduleReminder({ scheduler, nativeModule }) {
  await scheduler.schedule(NOTIFICATION.id, DUE_AT, CONTENT);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.calls[0];
  return { notification, trigger };
}

describe('schedule', () => {
  it('sends only the follow-up id as data', async () => {
    const { notification } = await scheduleReminder(loadScheduler('android'));
    expect(notification.data).toEqual({ followUpId: NOTIFICATION.id });
  });

  it('sets the press action that opens the app on Android', async () => {
    const { notification } = await scheduleReminder(loadScheduler('android'));
    expect(notification.android.pressAction).toEqual({
      id: 'default',
      launchActivity: 'default',
    });
  });

  it('creates an audible channel named Reminders', async () => {
    const loaded = loadScheduler('android');
    await scheduleReminder(loaded);
    expect(loaded.nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Reminders', sound: 'default' }),
    );
  });

  it('sets the default sound on iOS', async () => {
    const { notification } = await scheduleReminder(loadScheduler('ios'));
    expect(notification.ios.sound).toBe('default');
  });

  it.each([
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('for the alarm setting %d uses %s', async (alarm, expectedType) => {
    const loaded = loadScheduler('android', { alarm });
    const { trigger } = await scheduleReminder(loaded);
    expect(trigger.alarmManager.type).toBe(
      loaded.library.AlarmType[expectedType],
    );
  });

  it('rounds the timestamp up to a whole second', async () => {
    const { trigger } = await scheduleReminder(loadScheduler('ios'));
    expect(new Date(trigger.timestamp).toISOString()).toBe(
      '2100-01-01T09:00:01.000Z',
    );
  });

  it('rejects a past dueAt instead of throwing synchronously', async () => {
    const { scheduler } = loadScheduler('android');
    await expect(
      scheduler.schedule(NOTIFICATION.id, new Date(0), CONTENT),
    ).rejects.toThrow('must be in the future');
  });
});

describe('removal', () => {
  // Notifee's NotificationType is 1 for displayed notifications and 2 for triggers.
  it.each([
    ['cancel', 2],
    ['dismissNotification', 1],
  ])(
    '%s removes only notification type %d',
    async (methodName, expectedType) => {
      const { scheduler, nativeModule } = loadScheduler('android');
      await scheduler[methodName](NOTIFICATION.id);
      expect(
        nativeModule.cancelAllNotificationsWithIds.mock.calls[0].slice(0, 2),
      ).toEqual([[NOTIFICATION.id], expectedType]);
    },
  );
});

it('lists the ids of displayed notifications', async () => {
  expect(
    await loadScheduler('ios').scheduler.listDisplayedNotificationIds(),
  ).toEqual([NOTIFICATION.id]);
});

describe('permission', () => {
  it.each([
    ['android', {}, { notifications: 'granted', exactAlarms: 'granted' }],
    [
      'android',
      { alarm: 0 },
      { notifications: 'granted', exactAlarms: 'denied' },
    ],
    [
      'android',
      { isChannelBlocked: true },
      { notifications: 'denied', exactAlarms: 'granted' },
    ],
    [
      'ios',
      { authorizationStatus: -1 },
      { notifications: 'denied', exactAlarms: 'notRequired' },
    ],
  ])('on %s with %j is %j', async (platform, settings, expected) => {
    expect(
      await loadScheduler(platform, settings).scheduler.getPermission(),
    ).toEqual(expected);
  });

  it('opens the channel settings when only the channel is blocked', async () => {
    const { scheduler, nativeModule } = loadScheduler('android', {
      isChannelBlocked: true,
    });
    await scheduler.openNotificationSettings();
    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(
      'reminders',
    );
  });

  it('opens the app settings on iOS', async () => {
    const { scheduler, Linking } = loadScheduler('ios');
    await scheduler.openNotificationSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('events', () => {
  it.each([
    ['onOpen', 'emitForegroundEvent', 'PRESS'],
    ['onOpen', 'emitHeadlessEvent', 'PRESS'],
    ['onDeliver', 'emitForegroundEvent', 'DELIVERED'],
  ])('%s reports %s of type %s', async (subscribeName, emitName, eventName) => {
    const loaded = loadScheduler('android');
    const handler = jest.fn();
    loaded.scheduler[subscribeName](handler);
    await loaded[emitName](loaded.library.EventType[eventName]);
    expect(handler.mock.calls).toEqual([[NOTIFICATION.id]]);
  });

  it('holds the tap of a cold start until a handler is registered', async () => {
    const { scheduler } = loadScheduler('android', {
      initialNotification: { notification: NOTIFICATION },
    });
    await scheduler.getPermission();
    const handler = jest.fn();
    scheduler.onOpen(handler);
    expect(handler.mock.calls).toEqual([[NOTIFICATION.id]]);
  });
});
