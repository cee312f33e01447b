import type { CodeStore } from './types';

import { keystore } from '.';

/** A phone keeps the keystore from everything but this app, so the relay's key is not used. */
export const codeStore: CodeStore = {
  read: (name) => keystore.read(name),
  upgrade: () => Promise.resolve(),
  write: (name, codes) => keystore.write(name, codes),
};
