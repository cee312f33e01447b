import type { Keystore } from './types';

import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { writeItem } from './keychainItem';
import { ITEM_PREFIX } from './types';

export const keystore: Keystore = {
  async clear() {
    const services = await getAllGenericPasswordServices({ skipUIAuth: true });
    await Promise.all(
      services
        .filter((service) => service.startsWith(ITEM_PREFIX))
        .map((service) => resetGenericPassword({ service })),
    );
  },
  async read(name) {
    const item = await getGenericPassword({ service: ITEM_PREFIX + name });
    return item ? item.password : undefined;
  },
  async remove(name) {
    await resetGenericPassword({ service: ITEM_PREFIX + name });
  },
  write: (name, secret) =>
    writeItem(secret, {
      // Alerts must arrive while the phone is locked; nothing else is needed then.
      accessible:
        name === 'alertsToken'
          ? ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
          : ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      service: ITEM_PREFIX + name,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
};
