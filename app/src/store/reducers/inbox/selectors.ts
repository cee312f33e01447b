import type { DeliveryState } from './delivery';
import type { FeedState } from './feed';

import { createSelector } from '@reduxjs/toolkit';

import { selectSites } from '@/store/reducers/sites';

import { ALL_SITES, isUnreadAlarm, mergeAlerts } from './feed';

type Root = { inbox: { delivery: DeliveryState; feed: FeedState } };

export const selectFeed = ({ inbox }: Root) => inbox.feed;
export const selectDelivery = ({ inbox }: Root) => inbox.delivery;
export const selectAlerting = ({ inbox }: Root) => inbox.delivery.alerting;

/** The relay's own counts, which include alerts too old to be held here. */
export const selectUnreadTotal = createSelector(selectSites, (sites) =>
  sites.reduce((total, site) => total + site.unreadCount, 0),
);

/** The arrival number below which this view has more to fetch. 0 means that it has none. */
export function selectInboxFloor(state: Root, scope: string) {
  const { floor, olderFloors } = selectFeed(state);
  return Math.min(
    floor,
    olderFloors[ALL_SITES] ?? floor,
    olderFloors[scope] ?? floor,
  );
}

/** Unread alarms first, then the rest, each newest first. */
export const selectInboxAlerts = createSelector(
  (state: Root) => selectFeed(state).recent,
  (state: Root) => selectFeed(state).older,
  selectInboxFloor,
  (_state: Root, scope: string) => scope,
  (recent, older, floor, scope) => {
    const alerts = mergeAlerts(older, recent).filter(
      ({ siteId }) => scope === ALL_SITES || siteId === scope,
    );
    return [
      ...alerts.filter(isUnreadAlarm),
      ...alerts.filter((alert) => !isUnreadAlarm(alert) && alert.seq >= floor),
    ];
  },
);
