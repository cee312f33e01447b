import type { ThisDevice } from './types';

import { Platform } from 'react-native';

import Handset from '@/native/NativeHandset';

export const thisDevice: ThisDevice = {
  createMutex() {
    let last: Promise<unknown> = Promise.resolve();
    return (task) => {
      const result = last.then(task);
      last = result.catch(() => undefined);
      return result;
    };
  },
  name() {
    if (Platform.OS === 'ios') {
      return Platform.isPad ? 'iPad' : 'iPhone';
    }
    const model = Platform.OS === 'android' && Platform.constants.Model;
    return model || 'Android device';
  },
  uptimeMs: () => Handset.millisSinceBoot(),
};
