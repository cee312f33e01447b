import type { Notification } from '@remote-alarm/protocol';
import type { AppStore } from '@/store';
import type { PushService, SystemAlerts } from './types';

import {
  alertArrived,
  alertingFound,
  alertRaised,
  alertsCaughtUp,
  selectDelivery,
} from '@/store/reducers/inbox';

import { gravityOf } from './gravity';

export interface LocalPush extends PushService {
  /** Takes the alerts that a socket may have missed, up to this arrival number. */
  catchUp(alerts: Notification[], upTo: number): void;
  /** Asks the system what it allows now. */
  checkAlerting(): Promise<boolean>;
  /** Takes an alert from either socket. */
  receive(alert: Notification): void;
}

/** Push with no vendor: the relay's own alerts become inbox items, and each is raised once. */
export function createLocalPush(
  store: AppStore,
  system: SystemAlerts,
): LocalPush {
  const handlers = new Set<(alert: Notification) => void>();
  // Kept this way round so that a site added on another device alerts before this one has heard of it.
  const unsubscribed = new Set<string>();
  const delivery = () => selectDelivery(store.getState());

  function receive(alert: Notification) {
    if (unsubscribed.has(alert.siteId)) {
      return;
    }
    store.dispatch(alertArrived(alert));
    if (!alert.read && !delivery().raisedEventIds.includes(alert.eventId)) {
      store.dispatch(alertRaised(alert));
      handlers.forEach((handler) => handler(alert));
    }
  }

  async function checkAlerting() {
    const alerting = await system.alerting();
    store.dispatch(alertingFound(alerting));
    return alerting.permission === 'granted';
  }

  return {
    catchUp(alerts, upTo) {
      // What came before this device's sign-in is for the inbox alone.
      const since = delivery().caughtUpTo ?? Number.POSITIVE_INFINITY;
      alerts
        .filter(({ read, seq }) => !read && seq > since)
        // Gravest first, since a phone sounds only the first of a burst.
        .sort(
          (a, b) =>
            gravityOf(b.severity) - gravityOf(a.severity) || a.seq - b.seq,
        )
        .forEach(receive);
      store.dispatch(alertsCaughtUp(upTo));
    },
    checkAlerting,
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    receive,
    async requestPermission() {
      // A managed phone may refuse even to ask. The check then says so.
      await system.requestPermission().catch(() => undefined);
      return checkAlerting();
    },
    subscribe(siteId) {
      unsubscribed.delete(siteId);
    },
    unsubscribe(siteId) {
      unsubscribed.add(siteId);
      system.withdraw((target) => target.siteId === siteId);
    },
  };
}
