import type { Cancel } from '@remote-alarm/protocol';
import type { StandInPanel } from '../../standIn';
import type { Block } from '../codec/frame';
import type { OpenPort } from '../session/port';
import type { Quirks } from './quirks';

import { decodeFrame, encodeFrame } from '../codec/frame';
import { Id } from '../codec/ids';
import { Firmware } from './firmware';
import { LogBook } from './logBook';
import { Premises } from './premises';
import { DEFAULT_QUIRKS } from './quirks';

const FOREIGN_DATAGRAM = Buffer.from('CM2 status: link up');

export interface EmulatorOptions extends Partial<Quirks> {
  /** Wires the stand-in's first fog unit to two more outputs and four more zones. */
  wiresFog?: boolean;
}

/** A frame that reached the panel. */
export interface Arrival {
  at: number;
  blocks: Block[];
  port: number;
}

/** Something that the network or the panel does to the next frames with a matching block. */
export interface Mishap {
  /** A number delays the reply by that many milliseconds. `ignored` is acknowledged only. */
  fate: 'ignored' | 'replyLost' | 'requestLost' | number;
  matches?(block: Block): boolean;
  times?: number;
}

function datagramsOf(
  blocks: Block[],
  { foreignDatagrams, split }: Quirks,
): Buffer[] {
  const frame = encodeFrame(blocks);
  const halves = {
    bytes: [
      frame.subarray(0, frame.length >> 1),
      frame.subarray(frame.length >> 1),
    ],
    frames: [blocks.slice(0, 1), blocks.slice(1)]
      .filter((half) => half.length > 0)
      .map(encodeFrame),
    none: [frame],
  };
  return halves[split].flatMap((half) =>
    foreignDatagrams ? [FOREIGN_DATAGRAM, half] : [half],
  );
}

/** An Orisec panel and its network module, for tests. It runs on the stand-in's clock. */
export class OrisecEmulator {
  readonly arrivals: Arrival[] = [];
  readonly log: LogBook;
  readonly premises: Premises;
  readonly quirks: Quirks;
  /** While true, nothing reaches the panel. */
  unplugged = false;
  private readonly firmware: Firmware;
  private readonly mishaps = new Set<Required<Mishap>>();
  private portsOpened = 0;
  private readonly stopListening: Cancel;

  constructor(
    standIn: StandInPanel,
    { wiresFog = false, ...quirks }: EmulatorOptions = {},
  ) {
    this.quirks = { ...DEFAULT_QUIRKS, ...quirks };
    this.premises = new Premises(standIn, wiresFog);
    this.log = new LogBook(standIn, this.quirks);
    this.firmware = new Firmware(this.premises, this.log, this.quirks);
    this.stopListening = standIn.onChange((entries) => {
      this.premises.note(entries);
      entries.forEach(({ event }) => this.log.addEvent(event));
    });
  }

  get forbidden(): readonly Block[] {
    return this.firmware.forbidden;
  }

  /** Returns the way to call it off. */
  arrange({ fate, matches = () => true, times = 1 }: Mishap): Cancel {
    const mishap = { fate, matches, times };
    this.mishaps.add(mishap);
    return () => void this.mishaps.delete(mishap);
  }

  /** As after a restart of the network module. */
  forgetLogin(): void {
    this.firmware.login = undefined;
  }

  /** Carries datagrams in memory, for tests that run on fake timers. */
  readonly openPort: OpenPort = ({ received }) => {
    const port = (this.portsOpened += 1);
    let open = true;
    return {
      close: () => void (open = false),
      send: (datagram) =>
        this.receive(datagram, port, (reply) => open && received(reply)),
    };
  };

  receive(
    datagram: Buffer,
    port: number,
    reply: (datagram: Buffer) => void,
  ): void {
    const { clock } = this.premises.standIn;
    const blocks = this.unplugged ? undefined : decodeFrame(datagram);
    const fate = blocks && this.fateOf(blocks);
    if (!blocks || fate === 'requestLost') {
      return;
    }
    this.arrivals.push({ at: clock.monotonic(), blocks, port });
    const answers =
      fate === 'ignored'
        ? blocks.map((block) => ({ ...block, data: Buffer.alloc(0) }))
        : blocks.flatMap((block) => this.firmware.answer(block, port) ?? []);
    if (
      fate !== 'replyLost' &&
      answers.length > 0 &&
      encodeFrame(answers).length <= this.quirks.maxReplyBytes
    ) {
      const datagrams = datagramsOf(answers, this.quirks);
      clock.after(typeof fate === 'number' ? fate : this.quirks.replyMs, () =>
        datagrams.forEach((each) => reply(each)),
      );
    }
  }

  stop(): void {
    this.stopListening();
  }

  /** The data, in hex, of each command with this id that has reached the panel. */
  writes(id: number = Id.arming): string[] {
    return this.arrivals
      .flatMap(({ blocks }) => blocks)
      .filter((block) => block.id === id && block.data.length > 0)
      .map(({ data }) => data.toString('hex'));
  }

  private fateOf(blocks: Block[]) {
    const mishap = [...this.mishaps].find(
      ({ matches, times }) => times > 0 && blocks.some(matches),
    );
    if (mishap) {
      mishap.times -= 1;
    }
    return mishap?.fate;
  }
}
