import type { AlertsDeps } from './types';

import { toIso } from '@remote-alarm/protocol';

import { inTurn } from '@/services/push/inTurn';
import { createLocalPush } from '@/services/push/localPush';
import { createSystemAlerts } from '@/services/push/systemAlerts';
import { accountCleared } from '@/store/accountEvents';
import { follow } from '@/store/follow';
import { alertTapped } from '@/store/reducers/inbox';

import { holdAlertsLine } from './alertsLine';
import { watchInBackground } from './backgroundWatch';
import { createInboxSync } from './inboxSync';
import { alertPrefsKey } from './prefsKey';
import { raise } from './raise';

/** Deleting a site, or signing out, unsubscribes. */
function followSites({ push, queryClient, store }: AlertsDeps) {
  return follow(
    store,
    ({ sites }) => sites.byId,
    (sites, before = {}) => {
      Object.keys(sites).forEach(push.subscribe);
      for (const siteId of Object.keys(before).filter((id) => !sites[id])) {
        push.unsubscribe(siteId);
        queryClient.removeQueries({ queryKey: alertPrefsKey(siteId) });
      }
    },
  );
}

export function createAlerts(base: Omit<AlertsDeps, 'push' | 'system'>) {
  const { clock, listen, store } = base;
  const system = inTurn(createSystemAlerts());
  const push = createLocalPush(store, system);
  const deps = { ...base, push, system };
  const inbox = createInboxSync(deps);

  return {
    inbox,
    openSettings: system.openSettings,
    push,
    raiseTest: () =>
      system.show({
        at: toIso(clock.now()),
        body: 'An alarm looks and sounds like this.',
        severity: 'alarm',
        title: 'Test alert',
      }),
    start() {
      const stops = [
        push.onNotification((alert) => raise(deps, alert)),
        system.start((target) => store.dispatch(alertTapped(target))),
        listen({
          actionCreator: accountCleared,
          effect: () => system.withdraw(() => true),
        }),
        followSites(deps),
        inbox.start(),
        holdAlertsLine(deps),
        watchInBackground(deps),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
