import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** When a file of the checkout last changed; 0 if it is missing. */
export const changedAt = (path) =>
  statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Runs npm with its output on standard error, and exits if it fails. */
export function npm(commandLine) {
  const { status } = spawnSync(`npm ${commandLine}`, {
    cwd: root,
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
