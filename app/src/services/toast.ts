import type { Cancel } from '@remote-alarm/protocol';

import { systemClock } from '@remote-alarm/protocol';

import { announce } from './announce';

export interface Toast {
  /** The site whose alarm this tells of. */
  alarmAt?: string;
  kind: 'error' | 'info' | 'success' | 'warning';
  message?: string;
  onPress?: () => void;
  title: string;
}

export interface ShownToast extends Toast {
  /** On the system's monotonic clock, so that moving to another screen does not prolong it. */
  endsAt: number;
  id: number;
}

interface Stage {
  /** The mounted hosts, lowest first. Each dialog adds one, since it covers those below. */
  hosts: string[];
  showing?: ShownToast;
  /** Places that screens offer. The last one is used while no dialog is open. */
  slots: string[];
}

let stage: Stage = { hosts: [], slots: [] };
let lastId = 0;
const watchers = new Set<() => void>();

function change(next: Partial<Stage>) {
  stage = { ...stage, ...next };
  watchers.forEach((watcher) => watcher());
}

function readingTimeMs({ kind, message = '', onPress, title }: Toast) {
  const least = kind === 'success' && !onPress ? 2200 : 4500;
  return Math.min(least + 40 * (title.length + message.length), 9000);
}

/** Shows a passing message above everything, and has the screen reader say it. */
export function toast(next: Toast): void {
  announce([next.title, next.message].filter(Boolean).join('. '));
  if (stage.hosts.length > 0) {
    lastId += 1;
    const endsAt = systemClock.monotonic() + readingTimeMs(next);
    change({ showing: { ...next, endsAt, id: lastId } });
  }
}

/** The host or slot that draws the toast. */
export const drawerOf = ({ hosts, slots }: Stage) =>
  (hosts.length === 1 ? slots.at(-1) : undefined) ?? hosts.at(-1);

/** It holds nothing once the last host has gone. */
export const toastStage = {
  addHost(host: string): Cancel {
    change({ hosts: [...stage.hosts, host] });
    return () => {
      const hosts = stage.hosts.filter((each) => each !== host);
      change({ hosts, showing: hosts.length > 0 ? stage.showing : undefined });
    };
  },
  addSlot(slot: string): Cancel {
    change({ slots: [...stage.slots, slot] });
    return () => change({ slots: stage.slots.filter((each) => each !== slot) });
  },
  clear: () => change({ showing: undefined }),
  read: () => stage,
  watch(watcher: () => void) {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
  },
};
