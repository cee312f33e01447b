import type { AxiosInstance } from 'axios';
import type { Account } from '@/store/reducers/session/record';
import type { Context } from './context';

import { idSchema } from '@remote-alarm/protocol';
import { z } from 'zod';

import { signOutDevice } from '@/data/services/account';
import { readRow, writeRow } from '@/store/storedRow';

const MOST_REMEMBERED = 10;

const FORMAT = {
  key: 'signInsLeftBehind',
  schema: z.array(z.object({ signInId: idSchema, userId: idSchema })),
  version: 1,
};
type Entries = z.infer<typeof FORMAT.schema>;

async function edit(change: (entries: Entries) => Entries) {
  const { data = [], found } = await readRow(FORMAT);
  if (found !== 'newer' && found !== 'failure') {
    await writeRow(FORMAT, change(data).slice(-MOST_REMEMBERED));
  }
}

/** Remembers a sign-in whose tokens this device no longer has. Call it in a turn of the mutex. */
export const leaveBehind = ({ signInId, user }: Account) =>
  edit((entries) => [...entries, { signInId, userId: user.id }]);

/** Ends those that belong to the present user, so that they do not stay under Devices. */
export async function endLeftBehind(
  { exclusively, record }: Context,
  http: AxiosInstance,
) {
  const { data = [] } = await readRow(FORMAT);
  for (const { signInId, userId } of data) {
    const { account } = record();
    if (userId === account?.user.id && signInId !== account.signInId) {
      await signOutDevice(http, signInId);
      await exclusively(() =>
        edit((entries) => entries.filter((each) => each.signInId !== signInId)),
      );
    }
  }
}
