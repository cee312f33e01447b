import type { Archive } from '@/store/reducers/history';
import type { HistoryDeps, SiteWork } from './types';

import {
  archivesChanged,
  selectArchive,
  selectTail,
} from '@/store/reducers/history';

import { allowanceFor } from './allowance';
import {
  EMPTY_ARCHIVE,
  isSettled,
  StorageRefusal,
  updateArchive,
} from './archive';

/** Brings the stored logs up to date, one site at a time, so that commands never queue behind it. */
export function createArchiver(deps: HistoryDeps, sites: () => SiteWork[]) {
  const { clock, store } = deps;
  const refused = new Set<string>();
  let running: Promise<void> | undefined;
  let again = false;

  function jobFor(site: SiteWork, siteCount: number) {
    const state = store.getState();
    const tail = selectTail(state, site.siteId);
    return (
      tail && {
        ...site,
        allowance: allowanceFor(siteCount, clock.now()),
        archive: selectArchive(state, site.siteId) ?? EMPTY_ARCHIVE,
        tail,
      }
    );
  }

  async function pass() {
    const all = sites();
    const settled: Record<string, Archive> = {};
    const behind = all.filter((site) => {
      const job = jobFor(site, all.length);
      if (job && isSettled(job)) {
        settled[site.siteId] = { ...job.archive, asOf: job.tail.asOf };
      }
      return !settled[site.siteId] && !refused.has(site.siteId);
    });
    store.dispatch(archivesChanged(settled));

    for (const site of behind) {
      const job = jobFor(site, all.length);
      try {
        const archive = job && (await updateArchive(deps, job));
        if (archive && !site.signal.aborted) {
          store.dispatch(archivesChanged({ [site.siteId]: archive }));
        }
      } catch (error) {
        // A request that failed is simply made again at the next pulse.
        if (error instanceof StorageRefusal) {
          refused.add(site.siteId);
        }
      }
    }
  }

  async function passUntilDone() {
    while (again) {
      again = false;
      await pass();
    }
    running = undefined;
  }

  return {
    /** Gives sites whose storage failed another try. */
    forgive: () => refused.clear(),
    save(): Promise<void> {
      again = true;
      running ??= Promise.resolve().then(passUntilDone);
      return running;
    },
  };
}
