import type { Socket } from 'socket.io';
import type { Context } from '../context';
import type { KeypadSource } from '../keypad/fromBridge';
import type { KeypadSession } from '../keypad/queries';
import type { PanelChange } from '../panels/panelChange';
import type { Lane } from '../store/store';

import {
  describeProblem,
  PANEL_SILENCE_MS,
  reportSchema,
} from '@remote-alarm/protocol';
import { z } from 'zod';

import { commit } from '../delivery/commit';
import { toBridge } from '../delivery/deliveries';
import { changePanel } from '../panels/panelChange';
import { selectPanelSecrets } from '../panels/queries';
import { Allowance } from '../shared/allowance';
import { RelayFailure } from '../shared/failures';
import { Turns } from '../shared/turns';
import { storeUnavailable } from '../store/store';
import { saveHeartbeat } from './queries';
import { dropLink, logOutageIfDue, takeOffline } from './reachability';
import { applyReport, laneOf } from './report';

const compiledReportSchema = z.compile(reportSchema);

export interface Claim {
  nodeId: number;
  /** When the connection was opened, which a stall cannot move as it can the handshake. */
  openedAt: number;
  secretHash: string;
}

/** One bridge's connection. Its work takes `turns`, so it has one job in the store at a time. */
export class Link implements KeypadSource {
  readonly allowance: Allowance;
  keypad?: KeypadSession;
  /** Whether the store holds this link's panel as online. */
  online = false;
  readonly panelId: string;
  readonly socket: Socket;
  readonly turns = new Turns();
  readonly #context: Context;
  #heardAt = 0;
  #heardAtMonotonic = 0;

  constructor(context: Context, socket: Socket, panelId: string) {
    this.#context = context;
    this.allowance = new Allowance(context.limits.bridgeMessagesPerSecond);
    this.panelId = panelId;
    this.socket = socket;
  }

  /** Closes the transport, after which a bridge dials again. */
  hangUp() {
    this.socket.conn.close();
  }

  heard() {
    this.#heardAt = this.#context.clock.now();
    this.#heardAtMonotonic = this.#context.clock.monotonic();
  }

  /** Negative once the panel has been silent for too long. */
  silenceLeft(monotonic: number) {
    return this.#heardAtMonotonic + PANEL_SILENCE_MS - monotonic;
  }

  /** Takes the panel from any older link. The panel is offline until this one's snapshot. */
  async claim({ nodeId, openedAt, secretHash }: Claim) {
    const claimed = await commit(this.#context, 'ordinary', (tx) =>
      changePanel(tx, this.panelId, async (change) => {
        const { panel } = change;
        const [secrets] = await selectPanelSecrets(tx.sql, { id: panel.id });
        const older = panel.linkId;
        if (
          secrets?.secretHash !== secretHash ||
          (older && panel.linkOpenedAt > openedAt)
        ) {
          return false;
        }
        if (older) {
          await takeOffline(change);
          change.deliveries.push(toBridge(older, 'replaced'), {
            kind: 'closeLink',
            linkId: older,
          });
        }
        Object.assign(panel, {
          linkId: this.socket.id,
          linkOpenedAt: openedAt,
          nodeId,
        });
        return true;
      }),
    );
    if (!claimed) {
      this.hangUp();
    }
  }

  async report(message: unknown) {
    const { data: report, error } = compiledReportSchema.safeParse(message);
    if (error) {
      // The panel has changed in a way that cannot be read, so the stored state is not live.
      if (
        error.issues.some(
          ({ path }) => path[0] === 'changes' || path[0] === 'snapshot',
        )
      ) {
        await this.panelGone();
      }
      throw new RelayFailure('badRequest', describeProblem(error));
    }
    if (report.snapshot) {
      this.heard();
    }
    const hasState = Boolean(report.snapshot ?? report.changes);
    if (
      !(await this.#record(laneOf(report), hasState, (change) =>
        applyReport(change, report),
      ))
    ) {
      throw storeUnavailable('this link no longer speaks for the panel');
    }
  }

  async saveHeartbeat() {
    const heartbeat = {
      lastSeen: this.#heardAt,
      linkId: this.socket.id,
      panelId: this.panelId,
    };
    const [current] = await this.#context.store.write('ordinary', (sql) =>
      saveHeartbeat(sql, heartbeat),
    );
    if (!current) {
      this.hangUp();
    }
  }

  async panelGone() {
    await this.#record('urgent', true, async (change) => {
      await takeOffline(change, this.#heardAt);
      await logOutageIfDue(change);
    });
  }

  async closed() {
    await this.#record('ordinary', true, (change) =>
      dropLink(change, this.#heardAt),
    );
  }

  /** Changes the panel only while this is its newest link, and gives whether it is. */
  async #record(
    lane: Lane,
    hasState: boolean,
    edit: (change: PanelChange) => Promise<void>,
  ) {
    const { unrecorded } = this.#context;
    try {
      const panel = await commit(this.#context, lane, (tx) =>
        changePanel(tx, this.panelId, async (change) => {
          if (change.panel.linkId !== this.socket.id) {
            return undefined;
          }
          await edit(change);
          return change.panel;
        }),
      );
      this.online = panel?.online === 1;
      if (hasState) {
        unrecorded.delete(this.panelId);
      }
      if (!panel) {
        this.hangUp();
      }
      return panel !== undefined;
    } catch (error) {
      if (hasState && this.online) {
        unrecorded.add(this.panelId);
      }
      // A fault that is not the store's would recur, and must cost this panel alone.
      if (!(error instanceof RelayFailure)) {
        this.hangUp();
      }
      throw error;
    }
  }
}
