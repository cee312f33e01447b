import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { remark } from '../output';

/** The web app is built beside the bundled command. */
export function findWebRoot() {
  const folder = fileURLToPath(new URL('web', import.meta.url));
  if (existsSync(folder)) {
    return folder;
  }
  remark(
    'The web app is not built, so only the API is served. Run: npm run build',
  );
  return undefined;
}
