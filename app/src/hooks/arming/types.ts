import type { BlockingZone, CommandOf } from '@remote-alarm/protocol';

export type SetCommand = CommandOf<'partSet' | 'set'>;

/** An unset or a reset, before its code is known. Without `areaIds` it is for every area. */
export interface CodedAction {
  areaIds?: number[];
  kind: 'reset' | 'unset';
}

export interface CodeQuestion {
  action: CodedAction;
  /** The saved code has just been rejected, so the new one would take its place. */
  replacing: boolean;
  type: 'code';
}

export interface ZonesQuestion {
  command: SetCommand;
  omittable: boolean;
  type: 'zones';
  zones: BlockingZone[];
}

/** What the dashboard is asking the user. There is never more than one. */
export type Question =
  | CodeQuestion
  | ZonesQuestion
  | { areaId: number; type: 'area' }
  | { type: 'level' };

export const ACTION_NAMES = {
  partSet: 'Part set',
  reset: 'Reset',
  set: 'Full set',
  unset: 'Unset',
} as const;
export type ArmingKind = keyof typeof ACTION_NAMES;
