import notifee, { AndroidImportance } from 'react-native-notify-kit';

import { ANDROID_LOOK, CONNECTION_CHANNEL, createChannels } from './channels';

/** After a swipe, notify-kit puts back the service's first notification, so that one must stay true. */
const FIRST_TITLE = 'Running in the background';

const showTitle = (title: string) =>
  notifee.displayNotification({
    android: {
      ...ANDROID_LOOK,
      asForegroundService: true,
      autoCancel: false,
      channelId: CONNECTION_CHANNEL,
      importance: AndroidImportance.LOW,
      ongoing: true,
      onlyAlertOnce: true,
    },
    id: CONNECTION_CHANNEL,
    title,
  });

/** Android's foreground service. Its type, which has no daily cap, is in the manifest. */
export function createForegroundService() {
  let endTask: (() => void) | undefined;

  async function start(status: string) {
    await createChannels();
    if (!endTask) {
      let end: () => void = () => undefined;
      const ended = new Promise<void>((resolve) => (end = resolve));
      // In the background, JavaScript's timers run only while this task does.
      notifee.registerForegroundService(() => ended);
      await showTitle(FIRST_TITLE);
      endTask = end;
    }
    await showTitle(status);
  }

  async function stop() {
    if (endTask) {
      endTask();
      endTask = undefined;
      await notifee.stopForegroundService();
    }
  }

  return (status: string | undefined) => (status ? start(status) : stop());
}
