import type { PanelStatus, Verdict } from '@remote-alarm/protocol';
import type {
  CommandContext,
  DriverCommand,
  DriverTools,
  PanelListener,
} from '../../panelDriver';
import type { FogWiring } from './fog/wiring';
import type { Reading } from './panel/mirror';
import type { Parts } from './parts';
import type { OpenPort } from './session/port';

import { isDeepStrictEqual } from 'node:util';
import { refusal } from '@remote-alarm/protocol';

import { hasOmitsToSettle, settleOmits } from './commands/omits';
import { switchOutput } from './commands/outputs';
import { Setting } from './commands/setting';
import { actAsUser } from './commands/unsetting';
import { AreaEvents } from './events/areaEvents';
import { Causes } from './events/causes';
import { ItemEvents } from './events/itemEvents';
import { FogControl } from './fog/fogControl';
import { isFogOutput } from './fog/wiring';
import { RemoteKeypad } from './keypad';
import { Memory } from './memory';
import { Mirror } from './panel/mirror';
import { Monitor } from './panel/monitor';
import { statusOf } from './panel/status';
import { ignoreLinkFault } from './session/faults';
import { Session } from './session/session';
import { Turns } from './session/turns';

export interface ConnectionSettings {
  code: string;
  fogUnits: readonly FogWiring[];
  openPort: OpenPort;
  timeZone: string;
}

/** Commands throw a link fault only before they have written what was asked for. */
const NOT_REACHED = refusal(
  'panelOffline',
  'The panel did not answer, so the command was not sent. Try again',
);

/** One run of the driver, from start to stop: it wires the pieces together. */
export class Connection {
  readonly keypad: RemoteKeypad;
  private readonly areaEvents: AreaEvents;
  /** Every command but unset waits here, so that two cannot act on the same reading. */
  private readonly commands = new Turns();
  private readonly fog: FogControl;
  private readonly itemEvents: ItemEvents;
  private readonly monitoring: Promise<void>;
  private readonly parts: Parts;
  private published?: PanelStatus;
  private readonly setting: Setting;
  private stopping = false;

  constructor(
    private readonly settings: ConnectionSettings,
    tools: DriverTools,
    private readonly listener: PanelListener,
    checkpoint: unknown,
  ) {
    const { code, fogUnits, openPort, timeZone } = settings;
    const record: Parts['record'] = (events, saved) =>
      listener.record(events, saved);
    const parts: Parts = {
      ...tools,
      causes: new Causes(tools.clock),
      inBackground: (work) =>
        void work
          .catch(ignoreLinkFault)
          .catch((error: unknown) =>
            tools.log.error({ err: error }, 'The Orisec driver failed'),
          ),
      memory: new Memory(checkpoint, record),
      mirror: new Mirror((reading) => this.observe(reading)),
      record,
      session: new Session(openPort, code, tools.clock),
    };
    this.parts = parts;
    this.areaEvents = new AreaEvents(parts, timeZone);
    this.fog = new FogControl(fogUnits, parts);
    this.itemEvents = new ItemEvents(parts, fogUnits);
    this.keypad = new RemoteKeypad(parts, listener);
    this.setting = new Setting(parts);
    this.monitoring = new Monitor(
      parts.session,
      parts.mirror,
      { gone: () => this.gone(), polled: (due) => this.polled(due) },
      tools,
    ).run();
  }

  get answering(): boolean {
    return this.published !== undefined;
  }

  async execute(command: DriverCommand, { actor, veto }: CommandContext) {
    const context = {
      actor,
      veto: () =>
        this.stopping || !this.answering ? refusal('panelOffline') : veto(),
    };
    const run = async () => context.veto() ?? this.carryOut(command, context);
    const verdict = command.kind === 'unset' ? run() : this.commands.take(run);
    return (await verdict.catch(ignoreLinkFault)) ?? NOT_REACHED;
  }

  async stop(): Promise<void> {
    this.stopping = true;
    this.keypad.stop();
    await this.fog.stop();
    this.parts.session.close();
    await this.monitoring;
  }

  private async carryOut(
    command: DriverCommand,
    context: CommandContext,
  ): Promise<Verdict> {
    const { kind, payload } = command;
    switch (kind) {
      case 'fog':
        return this.fog.execute(payload, context);
      case 'output':
        return isFogOutput(this.settings.fogUnits, payload.number)
          ? refusal('notAllowed', 'That output belongs to a fog unit')
          : switchOutput(this.parts, payload, context);
      case 'partSet':
        return this.setting.execute(
          { ...payload, mode: payload.level },
          context,
        );
      case 'reset':
      case 'unset':
        return actAsUser(this.parts, command, context);
      case 'set':
        return this.setting.execute({ ...payload, mode: 'full' }, context);
    }
  }

  private gone(): void {
    this.areaEvents.lostContact();
    this.itemEvents.lostContact();
    this.setting.lostContact();
    if (this.published && !this.stopping) {
      this.listener.gone();
    }
    this.published = undefined;
  }

  private observe(reading: Reading): void {
    this.fog.observe(reading);
    this.setting.observe(reading);
    this.itemEvents.observe(reading);
    this.publish(reading);
    this.keypad.observe(this.areaEvents.observe(reading));
  }

  private polled({ counted, log }: { counted: boolean; log: boolean }): void {
    const { inBackground, mirror } = this.parts;
    if (counted && mirror.reading) {
      this.itemEvents.observeCounts(mirror.reading);
      this.publish(mirror.reading);
    }
    if (log) {
      this.areaEvents.readLog();
    }
    if (hasOmitsToSettle(this.parts) && this.commands.nextRank === Infinity) {
      inBackground(this.commands.take(() => settleOmits(this.parts)));
    }
  }

  private publish(reading: Reading): void {
    const status = statusOf(
      reading,
      this.settings.fogUnits,
      this.itemEvents.lastActivity,
    );
    if (!isDeepStrictEqual(status, this.published)) {
      this.published = status;
      this.listener.status(status);
      this.itemEvents.observeFog(status);
    }
  }
}
