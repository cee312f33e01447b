import type { RootState } from '@/store';

import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import { selectReachability } from '@/store/reducers/connection';
import { selectSite, selectSitesAsOf } from '@/store/reducers/sites';

export interface SiteControls {
  /** When the state shown was last known to be right. Absent while live, or if it never was. */
  asOf?: string;
  /** Why nothing can be sent, and so why the state shown is not live. */
  blocked?: string;
}

export const PANEL_NOT_REACHABLE = 'Panel not reachable';
export const LINK_OBSTACLES = {
  connecting: 'Connecting…',
  live: undefined,
  phoneOffline: 'This device is offline',
  relayUnreachable: 'Relay not reachable',
} as const;

export function selectSiteControls(
  state: RootState,
  siteId: string,
): SiteControls {
  const site = selectSite(state, siteId);
  const linkObstacle = LINK_OBSTACLES[selectReachability(state)];
  if (!site?.online) {
    return {
      asOf: site?.lastSeen ?? undefined,
      blocked: linkObstacle ?? PANEL_NOT_REACHABLE,
    };
  }
  return linkObstacle
    ? { asOf: selectSitesAsOf(state) ?? undefined, blocked: linkObstacle }
    : {};
}

export const useSiteControls = (siteId: string) =>
  useAppSelector((state) => selectSiteControls(state, siteId), shallowEqual);
