import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

import { root } from './checkout.js';

const { dependencies, version } = JSON.parse(
  readFileSync(join(root, 'package.json'), 'utf8'),
);

/** `import { z }` would keep all of zod's translations, which are half of its size. */
const englishZod = {
  name: 'english-zod',
  setup: (bundler) =>
    bundler.onLoad({ filter: /zod.v4.locales.index\.js$/ }, () => ({
      contents: "export { default as en } from './en.js';",
    })),
};

/** Bundles Node programs as the package ships them. */
export const bundle = (entryPoints, outdir) =>
  build({
    absWorkingDir: root,
    banner: {
      // Bundled CommonJS packages call `require` for Node's own modules.
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
    bundle: true,
    define: { PACKAGE_VERSION: JSON.stringify(version) },
    entryPoints,
    // The package's only dependencies are native modules, which cannot be bundled.
    external: Object.keys(dependencies),
    format: 'esm',
    logLevel: 'warning',
    outdir,
    platform: 'node',
    plugins: [englishZod],
    // Each command then loads only its own part.
    splitting: true,
    target: 'node20',
  });
