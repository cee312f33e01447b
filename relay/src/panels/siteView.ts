import type { Capabilities, PanelArea, Site } from '@remote-alarm/protocol';
import type { PanelState, SiteRow } from '../store/tables';

import {
  areaState,
  sitePartSetLevel,
  siteState,
  toIso,
} from '@remote-alarm/protocol';

type PanelFacts = Pick<
  PanelState,
  'areas' | 'capabilities' | 'lastEventAt' | 'lastSeen' | 'online' | 'version'
>;
type SiteFacts = Pick<
  SiteRow,
  'id' | 'kind' | 'name' | 'panelId' | 'unreadCount' | 'userId' | 'version'
>;

export const isoOrNull = (time: null | number) =>
  time === null ? null : toIso(time);

export const areasOf = (panel: Pick<PanelState, 'areas'>) =>
  JSON.parse(panel.areas) as PanelArea[];

export const capabilitiesOf = (panel: Pick<PanelState, 'capabilities'>) =>
  JSON.parse(panel.capabilities) as Capabilities;

/** One user's view of a panel. */
export function toSite(site: SiteFacts, panel: PanelFacts): Site {
  const areas = areasOf(panel);
  return {
    areas: areas.map((area) => ({ state: areaState(area), ...area })),
    capabilities: capabilitiesOf(panel),
    id: site.id,
    kind: site.kind,
    lastEventAt: isoOrNull(panel.lastEventAt),
    lastSeen: isoOrNull(panel.lastSeen),
    name: site.name,
    online: panel.online === 1,
    panelId: site.panelId,
    partSetLevel: sitePartSetLevel(areas),
    state: siteState(areas),
    unreadCount: site.unreadCount,
    userId: site.userId,
    version: site.version + panel.version,
  };
}
