import type { Sealed } from './sealing';
import type { Keystore } from './types';

import { del, delMany, get, keys, set } from 'idb-keyval';

import { AES_GCM, seal, unseal } from './sealing';
import { ITEM_PREFIX } from './types';

/** Each item has a key of its own that scripts can use but not export, and goes with it. */
interface Item extends Sealed {
  key: CryptoKey;
}

export const keystore: Keystore = {
  async clear() {
    const names = await keys<string>();
    await delMany(names.filter((name) => name.startsWith(ITEM_PREFIX)));
  },
  async read(name) {
    const item = await get<Item>(ITEM_PREFIX + name);
    return item && new TextDecoder().decode(await unseal(item.key, item));
  },
  remove: (name) => del(ITEM_PREFIX + name),
  async write(name, secret) {
    const key = await crypto.subtle.generateKey(AES_GCM, false, [
      'decrypt',
      'encrypt',
    ]);
    const sealed = await seal(key, new TextEncoder().encode(secret));
    await set(ITEM_PREFIX + name, { ...sealed, key } satisfies Item);
  },
};
