import type { RootState } from '@/store';

import { useEffect, useId, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { TapShield } from '@/components/atoms';
import { drawerOf, toastStage } from '@/services/toast';
import { selectIsUnlocked } from '@/store/reducers/session';

import ToastFlash from './ToastFlash';

/** The top layer of the app or of a dialog. Only the uppermost one draws anything. */
export default function ToastHost() {
  const id = useId();
  const store = useStore<RootState>();
  const stage = useSyncExternalStore(toastStage.watch, toastStage.read);
  const { hosts, showing } = stage;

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

  return (
    hosts.at(-1) === id && (
      <>
        {/* A dialog has just opened or closed, so the rest of a double tap would hit another button. */}
        <TapShield />
        {showing && drawerOf(stage) === id && (
          <ToastFlash
            edge={hosts.length > 1 ? 'top' : 'besideBack'}
            key={showing.id}
            toast={showing}
          />
        )}
      </>
    )
  );
}
