import { announce } from './announce';

export interface Toast {
  kind: 'error' | 'info' | 'success' | 'warning';
  message?: string;
  onPress?: () => void;
  title: string;
}

interface Stage {
  /** The mounted hosts, lowest first. Each dialog adds one, since it covers those below. */
  hosts: string[];
  showing?: Toast & { id: number };
}

let stage: Stage = { hosts: [] };
let lastId = 0;
const watchers = new Set<() => void>();

function change(next: Partial<Stage>) {
  stage = { ...stage, ...next };
  watchers.forEach((watcher) => watcher());
}

/** Shows a passing message above everything, and has the screen reader say it. */
export function toast(next: Toast): void {
  announce([next.title, next.message].filter(Boolean).join('. '));
  if (stage.hosts.length > 0) {
    lastId += 1;
    change({ showing: { ...next, id: lastId } });
  }
}

/** For ToastHost alone. It holds nothing once the last host has gone. */
export const toastStage = {
  addHost(host: string) {
    change({ hosts: [...stage.hosts, host] });
    return () => {
      const hosts = stage.hosts.filter((each) => each !== host);
      change({ hosts, showing: hosts.length > 0 ? stage.showing : undefined });
    };
  },
  clear: () => change({ showing: undefined }),
  read: () => stage,
  watch(watcher: () => void) {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
  },
};
