import type { Pulse } from '@remote-alarm/protocol';
import type { RelayLink } from '@/sockets/types';
import type { HistoryDeps, SiteWork } from './types';

import { accountCleared, siteRemoved } from '@/store/accountEvents';
import { foregroundChanged } from '@/store/reducers/connection';
import {
  archivesChanged,
  logForgotten,
  selectArchive,
  selectTail,
} from '@/store/reducers/history';
import { selectSite, selectSites } from '@/store/reducers/sites';

import { keptSince } from './allowance';
import { createArchiver } from './archiver';
import { hasGaps, joinBySeq } from './bySeq';
import { readChunks, removeChunks, removeOtherSites } from './chunks';
import { createTails } from './tails';
import { logKey } from './types';

/** Follows every site's log while connected, and keeps its last 30 days for reading offline. */
export function createHistory(
  deps: HistoryDeps & { link: Pick<RelayLink, 'on'> },
) {
  const { clock, link, listen, queryClient, store } = deps;
  const work = new Map<string, AbortController>();
  let following = false;
  let catchingUp = false;

  function workOn(siteId: string): SiteWork {
    const controller = work.get(siteId) ?? new AbortController();
    work.set(siteId, controller);
    return { signal: controller.signal, siteId };
  }

  const siteIds = () => selectSites(store.getState()).map(({ id }) => id);
  const isHeld = (id: string) => selectSite(store.getState(), id) !== undefined;
  const tails = createTails(deps);
  const archiver = createArchiver(deps, () =>
    following ? siteIds().map(workOn) : [],
  );

  function abandon(siteId: string) {
    work.get(siteId)?.abort();
    work.delete(siteId);
  }

  /** A relay restored from a backup gives the lost events' numbers to new ones. */
  function forgetIfRewound({ eventSeq, id }: Pulse['sites'][number]) {
    const tail = selectTail(store.getState(), id);
    // A live tail may be ahead of the pulse by a push that overtook it.
    const known =
      tail && !tail.live ? tail : selectArchive(store.getState(), id);
    if (eventSeq < (known?.seq ?? 0)) {
      abandon(id);
      store.dispatch(logForgotten({ siteId: id }));
      void removeChunks(id);
      void queryClient.resetQueries({ queryKey: logKey(id) });
    }
  }

  async function onPulse({ serverTime, sites }: Pulse) {
    const latest = sites.filter(({ id }) => isHeld(id));
    latest.forEach(forgetIfRewound);
    tails.confirm(latest, serverTime);
    if (!catchingUp) {
      catchingUp = true;
      const behind = latest.map(({ eventSeq, id }) => ({
        eventSeq,
        site: workOn(id),
      }));
      for (const { eventSeq, site } of behind) {
        await tails.catchUp(site, eventSeq);
      }
      catchingUp = false;
      await archiver.save();
    }
  }

  return {
    /** A site's stored events of the last 30 days, newest first. Call it only to show them. */
    async readSaved(siteId: string) {
      const chunks = await readChunks(siteId);
      const log = joinBySeq(...chunks.map(({ events }) => events));
      const archive = selectArchive(store.getState(), siteId);
      const damaged =
        chunks.some(({ found }) => found !== 'data') || hasGaps(log);
      if (damaged && archive) {
        // What could be read stays until the relay has sent the whole log again.
        store.dispatch(archivesChanged({ [siteId]: { ...archive, seq: 0 } }));
      }
      const since = keptSince(clock.now());
      const events = log.filter(({ at }) => Date.parse(at) >= since);
      return { damaged, events };
    },
    /** Resolves once all that has been heard is stored, or could not be. */
    save: archiver.save,
    start() {
      following = true;
      const stops = [
        link.on('up', () => {
          archiver.forgive();
          // Finishes a wipe that the app was closed in the middle of.
          void removeOtherSites(siteIds());
        }),
        link.on('pulse', onPulse),
        link.on('event:new', (event) => {
          if (isHeld(event.siteId)) {
            tails.heard(workOn(event.siteId), event);
          }
        }),
        link.on('down', archiver.save),
        listen({ actionCreator: foregroundChanged, effect: archiver.save }),
        listen({
          actionCreator: siteRemoved,
          effect({ payload: { siteId } }) {
            abandon(siteId);
            queryClient.removeQueries({ queryKey: logKey(siteId) });
            return removeChunks(siteId);
          },
        }),
        listen({
          actionCreator: accountCleared,
          effect() {
            [...work.keys()].forEach(abandon);
            return removeOtherSites([]);
          },
        }),
      ];
      return () => {
        following = false;
        [...work.keys()].forEach(abandon);
        stops.forEach((stop) => stop());
      };
    },
  };
}
