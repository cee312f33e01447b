import type { ChildProcess } from 'node:child_process';

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const COMMAND = fileURLToPath(
  new URL('../../dist/remote-alarm.js', import.meta.url),
);
const PINO_ERROR = 50;

/** A real `remote-alarm` process that can be killed and started again. */
export function service(args: string[], env: Record<string, string> = {}) {
  /** Errors that it logged, and ends that nobody asked for. */
  const troubles: string[] = [];
  let child: ChildProcess | undefined;
  let port: number | undefined;

  return {
    async kill() {
      const victim = child;
      child = port = undefined;
      if (victim?.kill('SIGKILL')) {
        await once(victim, 'exit');
      }
    },
    /** Undefined until it says that it listens. */
    port: () => port,
    start() {
      const started = spawn(process.execPath, [COMMAND, ...args], {
        env,
        stdio: ['ignore', 'pipe', 'pipe'],
      });
      child = started;
      let lastWords = '';
      createInterface(started.stdout).on('line', (line) => {
        const url = /listening on (\S+)/.exec(line)?.[1];
        if (url && child === started) {
          port = Number(new URL(url).port);
        }
      });
      createInterface(started.stderr).on('line', (line) => {
        lastWords = line;
        if (Number(/^{"level":(\d+)/.exec(line)?.[1]) >= PINO_ERROR) {
          troubles.push(`${args[0]} logged ${line}`);
        }
      });
      started.on('close', (code) => {
        if (child === started) {
          child = port = undefined;
          troubles.push(
            `${args[0]} exited by itself with ${code}: ${lastWords}`,
          );
        }
      });
    },
    troubles,
  };
}

export type Service = ReturnType<typeof service>;
