import type { SetOptions, STORAGE_TYPE } from 'react-native-keychain';

import {
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

type Protection = Required<Pick<SetOptions, 'accessible' | 'service'>> &
  SetOptions & { storage: STORAGE_TYPE };

/** Android falls back to another storage without saying so, hence the look at what it used. */
export async function writeItem(secret: string, protection: Protection) {
  const result = await setGenericPassword('remote-alarm', secret, protection);
  const used = result && result.storage;
  if (used !== 'keychain' && used !== protection.storage) {
    await resetGenericPassword({ service: protection.service });
    throw new Error(`The keystore used ${used}, not ${protection.storage}`);
  }
}
