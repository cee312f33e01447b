import type { ThisDevice } from './types';

import { Platform } from 'react-native';

import Handset from '@/native/NativeHandset';
import { oneAtATime } from '@/utils/oneAtATime';

export const thisDevice: ThisDevice = {
  createMutex: oneAtATime,
  name() {
    if (Platform.OS === 'ios') {
      return Platform.isPad ? 'iPad' : 'iPhone';
    }
    const model = Platform.OS === 'android' && Platform.constants.Model;
    return model || 'Android device';
  },
  uptimeMs: () => Handset.millisSinceBoot(),
};
