import type { RootState } from '@/store';

import { useEffect, useId, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { toastStage } from '@/services/toast';
import { selectIsUnlocked } from '@/store/reducers/session';

import ToastFlash from './ToastFlash';

/** Draws the current toast if no dialog has put a host of its own above this one. */
export default function ToastHost() {
  const id = useId();
  const store = useStore<RootState>();
  const { hosts, showing } = useSyncExternalStore(
    toastStage.watch,
    toastStage.read,
  );

  useEffect(() => toastStage.addHost(id), [id]);

  // At the dispatch, not the next render, so that a toast about the lock itself survives.
  useEffect(() => {
    let wasUnlocked = selectIsUnlocked(store.getState());
    return store.subscribe(() => {
      const unlocked = selectIsUnlocked(store.getState());
      if (wasUnlocked && !unlocked) {
        toastStage.clear();
      }
      wasUnlocked = unlocked;
    });
  }, [store]);

  return showing && hosts.at(-1) === id ? (
    <ToastFlash key={showing.id} toast={showing} />
  ) : null;
}
