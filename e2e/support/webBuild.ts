import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const root = new URL('../../', import.meta.url);

export const webDir =
  process.env.WEB_DIR ?? fileURLToPath(new URL('test-results/web', root));

export default function buildWebApp() {
  if (!process.env.SKIP_WEB_BUILD) {
    execFileSync(
      'npx',
      [
        'vite',
        'build',
        '--outDir',
        webDir,
        '--emptyOutDir',
        '--logLevel',
        'error',
      ],
      {
        cwd: new URL('app', root),
        stdio: 'inherit',
      },
    );
  }
}
