/**
 * Loads the adapter as on `platform`. notifee's JavaScript, with its input validators, is real;
 * only the native module behind it is replaced.
 */
export function loadNotifeeAdapter(platform: 'android' | 'ios') {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const triggersById = new Map();
  const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    createChannel: jest.fn(async () => {}),
    setNotificationCategories: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    isChannelBlocked: jest.fn(async () => false),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
    createTriggerNotification: async (notification, trigger) =>
      triggersById.set(notification.id, { notification, trigger }),
    getTriggerNotificationIds: async () => [...triggersById.keys()],
    getTriggerNotifications: async () => [...triggersById.values()],
    cancelAllNotificationsWithIds: async ids => ids.forEach(id => triggersById.delete(id)),
    cancelTriggerNotificationsWithIds: async ids => ids.forEach(id => triggersById.delete(id)),
  };
  const eventName = 'app.notifee.notification-event';
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  return {
    ...require('@notifee/react-native'),
    ...require('../native/reminders/scheduler'),
    nativeModule,
    settings,
    listTriggers: () => [...triggersById.values()],
    emitForegroundEvent: event => DeviceEventEmitter.emit(eventName, event),
    runHeadlessTask: event => new Map(registerHeadlessTask.mock.calls).get(eventName)()(event),
  };
}
