import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { changedAt, npm, root } from './checkout.js';

const SOURCES = [
  'protocol/src',
  'relay/src',
  'bridge/src',
  'cli/src',
  'app/src',
  'app/web',
  'app/assets',
  'scripts',
];
const SETTINGS = ['package.json', 'package-lock.json', 'app/vite.config.mjs'];
const BUILT = ['dist/remote-alarm.js', 'dist/web/index.html'];

const builtAt = Math.min(...BUILT.map(changedAt));
const inputs = SOURCES.flatMap((folder) =>
  readdirSync(join(root, folder), { recursive: true }).map((file) =>
    join(folder, file),
  ),
);

if ([...SETTINGS, ...inputs].some((path) => changedAt(path) >= builtAt)) {
  // For `npm install --global` from git, npm runs this without installing the tools.
  if (!changedAt('node_modules/esbuild')) {
    process.stderr.write(
      'The build tools are missing. In a checkout, run `npm ci && npm pack`, and install that file\n',
    );
    process.exit(1);
  }
  npm('run build');
}
