import notifee, { AndroidImportance } from 'react-native-notify-kit';

import { ANDROID_LOOK, CONNECTION_CHANNEL, createChannels } from './channels';

/** Android's foreground service. Its type, which has no daily cap, is in the manifest. */
export function createForegroundService() {
  let running: undefined | { end(): void; ended: Promise<void> };

  async function start(status: string) {
    if (!running) {
      let end: () => void = () => undefined;
      const ended = new Promise<void>((resolve) => (end = resolve));
      running = { end, ended };
      // In the background, JavaScript's timers run only while this task does.
      notifee.registerForegroundService(() => ended);
    }
    await createChannels();
    await notifee.displayNotification({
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
      title: status,
    });
  }

  async function stop() {
    if (running) {
      running.end();
      running = undefined;
      await notifee.stopForegroundService();
    }
  }

  return (status: string | undefined) => (status ? start(status) : stop());
}
