import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { bundle } from './bundle.js';
import { root } from './checkout.js';

const outdir = resolve(root, process.argv[2] ?? 'dist');

const oldChunks = existsSync(outdir)
  ? readdirSync(outdir).filter((file) => file.endsWith('.js'))
  : [];
oldChunks.forEach((file) => rmSync(join(outdir, file)));

await bundle({ 'remote-alarm': 'cli/src/main.ts' }, outdir);
