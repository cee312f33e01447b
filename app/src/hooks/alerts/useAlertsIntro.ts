import { useCallback } from 'react';

import { useRuntime } from '@/runtime/context';
import { alertsIntroWanted, selectAlerting } from '@/store/reducers/inbox';

/** For when the first site is added. A phone explains itself first; a browser just asks. */
export function useAlertsIntro() {
  const { alerts, store } = useRuntime();
  return useCallback(() => {
    if (selectAlerting(store.getState())?.reach === 'whileTabOpen') {
      alerts.push.requestPermission();
    } else {
      store.dispatch(alertsIntroWanted());
    }
  }, [alerts, store]);
}
