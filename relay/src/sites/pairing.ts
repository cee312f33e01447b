import type { NewSite, Sender } from '@remote-alarm/protocol';
import type { Context } from '../context';
import type { PanelChange } from '../panels/panelChange';
import type { GuessJudge, GuessRule } from '../shared/guesses';
import type { SiteRow } from '../store/tables';

import { randomUUID } from 'node:crypto';

import { lockUser } from '../accounts/queries';
import { revoked } from '../accounts/tokens';
import { SECURITY_WARNING } from '../alerts/raise';
import { commit } from '../delivery/commit';
import { toUser } from '../delivery/deliveries';
import { logRelayEvent } from '../events/eventLog';
import { evictUser } from '../keypad/holders';
import { changePanel } from '../panels/panelChange';
import { selectPanelSecrets } from '../panels/queries';
import { toSite } from '../panels/siteView';
import { RelayFailure } from '../shared/failures';
import { belowLimitAt } from '../shared/guesses';
import { matchesSlowHash } from '../shared/secrets';
import { deleteSite, insertSite, selectUserSites } from './queries';

const AN_ACCOUNT = { failures: 5, windowMs: 15 * 60_000 };
const A_PANEL = { failures: 20, windowMs: 60 * 60_000 };

const pairingFailed = () =>
  new RelayFailure(
    'pairingFailed',
    'The panel ID or remote access code is wrong',
  );

// An ID that does not exist is counted too, so that the limit does not tell which do.
const pairingRule = (userId: string, panelId: string): GuessRule => ({
  openAt: ([ofAccount = [], ofPanel = []]) =>
    Math.max(
      belowLimitAt(ofAccount, AN_ACCOUNT.failures, AN_ACCOUNT.windowMs),
      belowLimitAt(ofPanel, A_PANEL.failures, A_PANEL.windowMs),
    ),
  tallies: [
    { key: `pairing by ${userId}`, windowMs: AN_ACCOUNT.windowMs },
    { key: `pairing with ${panelId}`, windowMs: A_PANEL.windowMs },
  ],
  what: 'panel IDs or codes',
});

/** Gives the hash that the code matched. */
export async function proveAccess(
  { store }: Context,
  judge: GuessJudge,
  { userId }: Sender,
  { accessCode, panelId }: Pick<NewSite, 'accessCode' | 'panelId'>,
) {
  const [panel] = await selectPanelSecrets(store, { id: panelId });
  const right = await judge(pairingRule(userId, panelId), () =>
    matchesSlowHash(panel?.accessCodeHash, accessCode),
  );
  if (!right || !panel) {
    throw pairingFailed();
  }
  return panel.accessCodeHash;
}

async function checkRoom(
  { limits }: Context,
  change: PanelChange,
  userId: string,
) {
  const linked = await change.sites();
  if (linked.some((site) => site.userId === userId)) {
    throw new RelayFailure(
      'alreadyLinked',
      'You have already added this panel',
    );
  }
  if (linked.length >= limits.sitesPerPanel) {
    throw new RelayFailure(
      'limitReached',
      `A panel can have at most ${limits.sitesPerPanel} users`,
    );
  }
  if ((await lockUser(change.sql, { id: userId })).length === 0) {
    throw revoked();
  }
  if (
    (await selectUserSites(change.sql, { userId })).length >=
    limits.sitesPerUser
  ) {
    throw new RelayFailure(
      'limitReached',
      `An account can have at most ${limits.sitesPerUser} sites`,
    );
  }
}

export async function addSite(
  context: Context,
  judge: GuessJudge,
  sender: Sender,
  details: NewSite,
) {
  const { kind, name, panelId } = details;
  const { userId } = sender;
  const provenHash = await proveAccess(context, judge, sender, details);

  const added = await commit(context, 'ordinary', (tx) =>
    changePanel(tx, panelId, async (change) => {
      // The code may have been changed while it was being checked.
      const [panel] = await selectPanelSecrets(tx.sql, { id: panelId });
      if (panel?.accessCodeHash !== provenHash) {
        throw pairingFailed();
      }
      await checkRoom(context, change, userId);
      const sites = await change.sites();
      if (sites.length > 0) {
        await logRelayEvent(
          change,
          'tamper',
          `${sender.name} added this panel to their app`,
          SECURITY_WARNING,
        );
      }
      const site: SiteRow = {
        alertPrefs: '{}',
        createdAt: tx.now,
        id: randomUUID(),
        kind,
        name,
        panelId,
        readThrough: 0,
        unreadCount: 0,
        userId,
        version: 0,
      };
      await insertSite(tx.sql, site);
      sites.push(site);
      change.edited(site);
      return toSite(site, change.panel);
    }),
  );
  if (!added) {
    throw pairingFailed();
  }
  return added;
}

/** Ends the links that `which` picks, with their inboxes and any hold on the keypad. */
export async function removeSites(
  change: PanelChange,
  which: (site: SiteRow) => boolean,
) {
  const sites = await change.sites();
  for (const site of sites.filter(which)) {
    await deleteSite(change.sql, { id: site.id });
    sites.splice(sites.indexOf(site), 1);
    evictUser(change, site.userId, { reason: 'closed' });
    change.deliveries.push(
      toUser(site.userId, 'site:removed', { siteId: site.id }),
    );
  }
}
