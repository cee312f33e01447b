import { Platform } from 'react-native';

const VERSION = { android: 36, ios: '18.0' };

export const platform = {
  reset: () => platform.set('ios'),
  /** Call before launching. Only code that asks `Platform` as it runs sees the change. */
  set(os: 'android' | 'ios') {
    Object.defineProperties(Platform, {
      OS: { configurable: true, value: os },
      select: {
        configurable: true,
        value: (choices) =>
          choices[[os, 'native'].find((key) => key in choices) ?? 'default'],
      },
      Version: { configurable: true, value: VERSION[os] },
    });
  },
};
