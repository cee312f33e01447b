import type { Watched } from '@/services/keypad/watched';

import { useSyncExternalStore } from 'react';

export const useWatched = <Value>({ get, subscribe }: Watched<Value>) =>
  useSyncExternalStore(subscribe, get);
