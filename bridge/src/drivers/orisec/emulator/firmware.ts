import type { Actor, CommandKind } from '@remote-alarm/protocol';
import type { Block } from '../codec/frame';
import type { ArmingAction } from '../codec/requests';
import type { LogBook } from './logBook';
import type { Premises } from './premises';
import type { Quirks } from './quirks';

import { WALL_USER } from '../../standIn';
import { uint16 } from '../codec/frame';
import { Id, PanelError } from '../codec/ids';
import { LogCode } from '../codec/log';
import { ARMING_ACTIONS, Control, KEY_CHARACTERS } from '../codec/requests';
import { maskOf, numbersIn } from '../codec/tables';
import { readTable } from './tables';

/** The real number is unknown. */
const NOT_LOGGED_IN = PanelError.badCode;

interface Login {
  actor: Actor;
  areaIds: readonly number[];
  port: number;
}

/** Undefined when the stand-in has been told to stay silent. */
type Answer = Block | undefined;

const errorFor = (id: number, error: number): Block => ({
  count: 1,
  data: uint16(error, id),
  id: Id.error,
  start: 1,
});
const acknowledgement = (id: number): Block => ({
  count: 0,
  data: Buffer.alloc(0),
  id,
  start: 1,
});

/** Answers blocks as an Orisec panel does, with the stand-in's logic behind it. */
export class Firmware {
  /** Writes that no careful client sends: a panic, a disputed key, a write to a table. */
  readonly forbidden: Block[] = [];
  /** The link serves one client, so each login ends the one before. */
  login?: Login;

  constructor(
    private readonly premises: Premises,
    private readonly log: LogBook,
    private readonly quirks: Quirks,
  ) {}

  answer(block: Block, port: number): Answer {
    const { data, id } = block;
    if (id === Id.login) {
      return this.logIn(block, port);
    }
    const { login } = this;
    if (!login || (this.quirks.loginByPort && login.port !== port)) {
      return errorFor(id, NOT_LOGGED_IN);
    }
    if (this.quirks.lacks.includes(id)) {
      return errorFor(id, PanelError.unsupported);
    }
    return data.length > 0 ? this.write(block, login) : this.read(block, login);
  }

  /** A command is acknowledged whether or not it is carried out. */
  private acknowledge(
    id: number,
    kind: CommandKind,
    carryOut: () => void,
  ): Answer {
    const reply = this.premises.standIn.receive(kind);
    if (reply === 'ack') {
      carryOut();
    }
    return reply === 'silent' ? undefined : acknowledgement(id);
  }

  private arm(
    action: ArmingAction,
    mask: number,
    { actor, areaIds: rights }: Login,
  ): Answer {
    const { standIn } = this.premises;
    const areas = standIn.status.areas.filter(
      ({ id }) => numbersIn(mask).includes(id) && rights.includes(id),
    );
    const idsWhere = (test: (area: (typeof areas)[number]) => boolean) =>
      areas.filter(test).map(({ id }) => id);
    if (action === 'unset' || action === 'reset') {
      return this.acknowledge(Id.arming, action, () =>
        standIn[action]({ actor, areaIds: idsWhere(() => true) }),
      );
    }
    const level = action === 'full' ? undefined : action;
    return this.acknowledge(Id.arming, level ? 'partSet' : 'set', () => {
      // A set in exit time skips the rest of it, and one for a set area is ignored.
      standIn.finishExit(idsWhere(({ phase }) => phase === 'exit'));
      standIn.set({
        actor,
        areaIds: idsWhere(({ arm, phase }) => arm === 'unset' && !phase),
        level,
      });
    });
  }

  private logIn(block: Block, port: number): Block {
    const { standIn } = this.premises;
    const code = block.data.toString('latin1');
    const isWallUser = standIn.accepts(code);
    const areaIds = isWallUser
      ? standIn.status.areas.map(({ id }) => id)
      : this.quirks.users[code];
    const actor: Actor = isWallUser
      ? WALL_USER
      : { name: 'User 2', via: 'panel' };
    this.login = areaIds && { actor, areaIds, port };
    if (!this.login) {
      return { ...block, data: Buffer.of(PanelError.badCode) };
    }
    this.log.add(LogCode.remoteAccess, `Remote Access ${actor.name}`);
    return acknowledgement(Id.login);
  }

  private read(block: Block, { areaIds }: Login): Block {
    if (block.id === Id.log) {
      return { ...block, data: this.log.read(block.start) };
    }
    if (block.id === Id.user) {
      return { ...block, data: uint16(0, 0, 0, 1, maskOf(areaIds), 0, 0) };
    }
    return (
      readTable(block, this.premises, this.quirks) ??
      errorFor(block.id, PanelError.unsupported)
    );
  }

  private write(block: Block, login: Login): Answer {
    const { data, id } = block;
    const { standIn } = this.premises;
    const key = [...KEY_CHARACTERS].find(
      ([, character]) => character === data.toString(),
    )?.[0];
    const action = (Object.keys(ARMING_ACTIONS) as ArmingAction[]).find(
      (name) => ARMING_ACTIONS[name] === data[0],
    );
    const operation =
      id === Id.control && data.length === 4 ? data[3] : undefined;

    if (id === Id.key && key) {
      standIn.keypad.press(key);
      return acknowledgement(id);
    }
    if (id === Id.arming && data.length === 4 && action) {
      return this.arm(action, data.readUIntLE(1, 3), login);
    }
    if (operation === Control.omit) {
      standIn.omit(data.readUInt16LE(0), data[2] === 1);
      return acknowledgement(id);
    }
    if (operation === Control.output) {
      const number = data.readUInt16LE(0) - Control.firstOutput + 1;
      return this.acknowledge(id, 'output', () =>
        this.premises.switchOutput(number, data[2] === 1, login.actor),
      );
    }
    this.forbidden.push(block);
    return errorFor(id, PanelError.unsupported);
  }
}
