import type { Writer } from '../context';
import type { UserRow } from '../store/tables';

import { randomSecret } from '../shared/secrets';
import { fillCodesKey } from './queries';

/** Made at its first use and never changed, or the codes sealed under it would be lost. */
export async function codesKeyOf(
  { store }: Writer,
  { codesKey, id }: Pick<UserRow, 'codesKey' | 'id'>,
) {
  const [user] = codesKey
    ? [{ codesKey }]
    : await store.write('urgent', (sql) =>
        fillCodesKey(sql, { id, key: randomSecret() }),
      );
  return user?.codesKey ?? undefined;
}
