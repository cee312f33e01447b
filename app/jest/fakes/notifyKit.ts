import { Platform } from 'react-native';

// By path, since the package exports its constants only together with its native module.
import {
  AuthorizationStatus,
  EventType,
} from '../../../node_modules/react-native-notify-kit/dist/types/Notification';
import { AndroidImportance } from '../../../node_modules/react-native-notify-kit/dist/types/NotificationAndroid';
import validateChannel from '../../../node_modules/react-native-notify-kit/dist/validators/validateAndroidChannel';
import validateAndroid from '../../../node_modules/react-native-notify-kit/dist/validators/validateAndroidNotification';
import validateIos from '../../../node_modules/react-native-notify-kit/dist/validators/validateIOSNotification';
import AppState from './appState';

export * from '../../../node_modules/react-native-notify-kit/dist/types/Notification';
export * from '../../../node_modules/react-native-notify-kit/dist/types/NotificationAndroid';

const ANDROID_MOST_SHOWING = 50;
const STATUS = {
  denied: AuthorizationStatus.DENIED,
  granted: AuthorizationStatus.AUTHORIZED,
  unasked: AuthorizationStatus.NOT_DETERMINED,
};

const showing = new Map();
const inFront = new Set();
let inBackground;
let launchedBy;
let serviceStartedWith;
let serviceTask;

const fresh = () => ({
  /** What the user will say to the system's question. */
  answer: 'granted',
  batterySaving: false,
  /** MainApplication.kt makes this one. */
  channels: new Map([['alarms', { importance: AndroidImportance.HIGH }]]),
  /** The notification of the foreground service, while that runs. */
  foregroundService: undefined,
  openedSettings: [],
  permission: 'granted',
  /** Every notification that was ever shown, but for the foreground service's. */
  raised: [],
});

export const notifications = {
  ...fresh(),
  reset() {
    Object.assign(notifications, fresh());
    showing.clear();
    inFront.clear();
    inBackground = launchedBy = serviceTask = undefined;
  },
  showing: () => [...showing.values()].map(({ notification }) => notification),
  /** Android 14 allows this. The library then puts back the service's first notification, not its latest. */
  swipeAwayService() {
    notifications.foregroundService = serviceStartedWith;
  },
  /** Taps a notification. If the app is not running, its next launch is told. */
  tap(notification) {
    const event = { detail: { notification }, type: EventType.PRESS };
    showing.delete(notification.id);
    if (inFront.size === 0) {
      launchedBy = { notification };
    } else if (AppState.currentState === 'active') {
      inFront.forEach((listener) => listener(event));
    } else {
      inBackground(event);
    }
  },
};

async function displayNotification(notification) {
  const { android, id, ios } = notification;
  const onAndroid = Platform.OS === 'android';
  (onAndroid ? validateAndroid : validateIos)(onAndroid ? android : ios);
  if (onAndroid && !notifications.channels.has(android.channelId)) {
    throw new Error(`No channel named ${android.channelId}`);
  }
  if (android?.asForegroundService) {
    if (!notifications.foregroundService) {
      serviceStartedWith = notification;
      serviceTask(notification);
    }
    notifications.foregroundService = notification;
  } else if (
    notifications.permission === 'granted' &&
    showing.size < ANDROID_MOST_SHOWING
  ) {
    const date = String(notifications.raised.push(notification));
    showing.set(id, { date, id, notification });
  }
}

const getNotificationSettings = async () => ({
  authorizationStatus: STATUS[notifications.permission],
});

export default {
  cancelDisplayedNotification: async (id) => void showing.delete(id),
  createChannels: async (channels) =>
    channels.forEach((channel) =>
      notifications.channels.set(channel.id, validateChannel(channel)),
    ),
  displayNotification,
  getChannel: async (id) => notifications.channels.get(id) ?? null,
  getDisplayedNotifications: async () => [...showing.values()],
  async getInitialNotification() {
    const initial = launchedBy ?? null;
    launchedBy = undefined;
    return initial;
  },
  getNotificationSettings,
  isBatteryOptimizationEnabled: async () => notifications.batterySaving,
  onBackgroundEvent: (listener) => void (inBackground = listener),
  onForegroundEvent(listener) {
    inFront.add(listener);
    return () => inFront.delete(listener);
  },
  openBatteryOptimizationSettings: async () =>
    void notifications.openedSettings.push('battery'),
  openNotificationSettings: async (channel = 'notifications') =>
    void notifications.openedSettings.push(channel),
  registerForegroundService: (task) => void (serviceTask = task),
  requestPermission() {
    if (notifications.permission === 'unasked') {
      notifications.permission = notifications.answer;
    }
    return getNotificationSettings();
  },
  async stopForegroundService() {
    notifications.foregroundService = undefined;
  },
};
