import type { Actor, Key, KeypadFace, Verdict } from '@remote-alarm/protocol';
import type { DriverKeypad, PanelListener } from '../../panelDriver';
import type { Change } from './events/areaChanges';
import type { Parts } from './parts';
import type { Link } from './session/session';

import { isDeepStrictEqual } from 'node:util';
import { ACKED, DIGIT_KEYS, isArmed, refusal } from '@remote-alarm/protocol';

import { decodeDisplay } from './codec/display';
import { Id } from './codec/ids';
import { decodeKeypadTime, TIME_UNITS } from './codec/panelTime';
import { keyCommand, read } from './codec/requests';
import { idsOf } from './commands/readBack';
import { ignoreLinkFault, ReadRefused } from './session/faults';
import { onceMoreIfLost, Rank } from './session/session';

const KEY_GAP_MS = 150;
const REFRESH_MS = 1000;
/** The panel may still be drawing, or setting, when the key's own look is taken. */
const SECOND_LOOK_MS = 250;
/** How long a change of the areas is put down to the last key. */
const KEY_EFFECT_MS = 3000;
const MAX_MENU_DEPTH = 5;
/** The panel has no message for a wrong code typed at the keypad; it only draws one. */
const WRONG_CODE =
  /\b(?:wrong|invalid|incorrect) code|code (?:invalid|incorrect)/i;

const DIGITS_LEFT = refusal(
  'busy',
  'The keypad holds a half-typed code, which can be cleared once exit time ends',
);

const DISPLAY_READS = [Id.display, ...TIME_UNITS.map((unit) => Id[unit])].map(
  (id) => read(id),
);

/** The panel's own keypad, at a distance. The bridge never lets these calls overlap. */
export class RemoteKeypad implements DriverKeypad {
  private cancelRefresh?: () => void;
  /** Whether digits have been typed since the last tick. */
  private digitsTyped = false;
  /** The display without its clock, to tell whether a key has changed it. */
  private drawing = '';
  private face?: KeypadFace;
  private holder?: Actor;
  private lastKeyAt = -Infinity;
  private restingDrawing?: string;
  /** Whether keys may have left digits or a menu behind. */
  private touched = false;

  constructor(
    private readonly parts: Parts,
    private readonly listener: Pick<PanelListener, 'codeJudged' | 'display'>,
  ) {}

  async close(): Promise<void> {
    this.stop();
    await this.backOut().catch(ignoreLinkFault);
  }

  /** An unset is the only sign that the panel has accepted a typed code. */
  observe(changes: readonly Change[]): void {
    const { holder } = this;
    if (
      holder &&
      changes.some(
        ({ event }) => event.type === 'unset' && event.actor === holder,
      )
    ) {
      this.listener.codeJudged(true);
    }
  }

  async open(actor: Actor): Promise<Verdict> {
    const { mirror, session } = this.parts;
    try {
      await onceMoreIfLost(() =>
        session.turn(Rank.command, async (link) => {
          await mirror.glance(link);
          await this.look(link);
        }),
      );
      // The last holder's digits may still be there, and the next must not be able to enter them.
      const left = await this.backOut();
      if (left === 'lost') {
        return refusal('panelOffline');
      }
      if (left === 'exitTime' && this.digitsTyped) {
        return DIGITS_LEFT;
      }
    } catch (error) {
      ignoreLinkFault(error);
      return refusal(
        error instanceof ReadRefused ? 'unsupported' : 'panelOffline',
      );
    }
    this.holder = actor;
    this.restingDrawing = this.drawing;
    if (this.face) {
      this.listener.display(this.face);
    }
    this.refreshIn(REFRESH_MS);
    return ACKED;
  }

  async press(key: Key, inTime: () => boolean) {
    const result = await this.send(key, inTime).catch(ignoreLinkFault);
    this.refreshIn(SECOND_LOOK_MS);
    return result ?? 'lost';
  }

  stop(): void {
    this.holder = undefined;
    this.cancelRefresh?.();
  }

  /** Presses the cross until it changes nothing. Not in exit time, which it might cancel. */
  private async backOut(): Promise<'clear' | 'exitTime' | 'lost'> {
    const { mirror } = this.parts;
    const nobodyIsLeaving = async (link: Link) =>
      (await mirror.glance(link)).areas.every(({ phase }) => phase !== 'exit');
    for (let depth = 1; this.touched; depth += 1) {
      const before = this.drawing;
      const result = mirror.reading && (await this.send('no', nobodyIsLeaving));
      if (result !== 'sent') {
        return result === 'late' ? 'exitTime' : 'lost';
      }
      this.touched =
        depth < MAX_MENU_DEPTH &&
        ![before, this.restingDrawing].includes(this.drawing);
    }
    this.digitsTyped = false;
    return 'clear';
  }

  private async look(link: Link): Promise<void> {
    const blocks = await link.read(DISPLAY_READS);
    const stream = blocks[0]?.data ?? Buffer.alloc(0);
    const areas = this.parts.mirror.reading?.areas ?? [];
    const face = {
      lamps: {
        fault: areas.some(({ faults }) => faults.length > 0),
        ready: areas.every(
          (area) => area.ready && !area.alarm && !isArmed(area),
        ),
        set: areas.some(isArmed),
      },
      lines: decodeDisplay(stream, decodeKeypadTime(blocks)),
    };
    const drawing = decodeDisplay(stream, '').join('\n');
    if (
      this.holder &&
      WRONG_CODE.test(drawing) &&
      !WRONG_CODE.test(this.drawing)
    ) {
      this.listener.codeJudged(false);
    }
    if (this.holder && !isDeepStrictEqual(face, this.face)) {
      this.listener.display(face);
    }
    this.drawing = drawing;
    this.face = face;
  }

  private noteKey(key: Key): void {
    const { causes, clock, mirror } = this.parts;
    this.touched = true;
    this.digitsTyped ||= DIGIT_KEYS.some((digit) => digit === key);
    this.lastKeyAt = clock.monotonic();
    for (const deed of ['set', 'unset', 'reset'] as const) {
      if (this.holder) {
        causes.note(
          deed,
          idsOf(mirror.reading?.areas ?? []),
          this.holder,
          KEY_EFFECT_MS,
        );
      }
    }
  }

  private refreshIn(ms: number): void {
    const { clock, inBackground, mirror, session } = this.parts;
    const refresh = async () => {
      await session
        .turn(Rank.poll, async (link) => {
          if (ms === SECOND_LOOK_MS) {
            await mirror.glance(link);
          }
          await this.look(link);
        })
        .catch(ignoreLinkFault);
      if (this.cancelRefresh === cancel) {
        this.refreshIn(REFRESH_MS);
      }
    };
    this.cancelRefresh?.();
    const cancel =
      this.holder && clock.after(ms, () => inBackground(refresh()));
    this.cancelRefresh = cancel;
  }

  /** A key whose reply is lost is never sent again: it may have been taken. */
  private async send(
    key: Key,
    stillWanted: (link: Link) => boolean | Promise<boolean>,
  ) {
    const { clock, session } = this.parts;
    const command = keyCommand(key);
    if (!command) {
      return 'lost';
    }
    await session.sleep(this.lastKeyAt + KEY_GAP_MS - clock.monotonic());
    return session.turn(Rank.command, async (link) => {
      await link.prepare();
      if (!(await stillWanted(link))) {
        return 'late';
      }
      this.noteKey(key);
      if ((await link.send(command)) !== 'taken') {
        return 'lost';
      }
      this.digitsTyped &&= key !== 'yes';
      await this.look(link).catch(ignoreLinkFault);
      return 'sent';
    });
  }
}
