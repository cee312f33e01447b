import type { User } from '@remote-alarm/protocol';
import type { Writer } from '../context';
import type { Transaction } from '../delivery/commit';

import { randomUUID } from 'node:crypto';
import { emailSchema, newPasswordSchema } from '@remote-alarm/protocol';

import {
  insertUser,
  lockUser,
  selectUser,
  updatePassword,
} from '../accounts/queries';
import { endSignIns } from '../accounts/signIns';
import { commitWithNotice } from '../delivery/commit';
import { parseOrFail } from '../shared/failures';
import { slowHash } from '../shared/secrets';
import { deleteUser, selectUserList } from './queries';

const hashPassword = (password: string) =>
  slowHash(parseOrFail(newPasswordSchema, password));

/** Ends all of the user's sign-ins, together with whatever `andThen` does. */
function signOut(
  writer: Writer,
  typedEmail: string,
  andThen?: (tx: Transaction, id: string) => Promise<unknown>,
) {
  const email = parseOrFail(emailSchema, typedEmail);
  return commitWithNotice(writer, async (tx) => {
    const [user] = await selectUser(tx.sql, { email });
    if (!user) {
      throw new Error(`There is no user ${email}`);
    }
    await lockUser(tx.sql, { id: user.id });
    await endSignIns(tx, user.id);
    await andThen?.(tx, user.id);
  });
}

export async function addUser(
  { store }: Writer,
  typedEmail: string,
  password: string,
): Promise<User> {
  const email = parseOrFail(emailSchema, typedEmail);
  const row = {
    email,
    id: randomUUID(),
    notificationSeq: 0,
    passwordHash: await hashPassword(password),
  };
  const [user] = await store.write('ordinary', (sql) => insertUser(sql, row));
  if (!user) {
    throw new Error(`There is already a user ${email}`);
  }
  return user;
}

export const listUsers = ({ store }: Writer) => selectUserList(store, {});

export async function setPassword(
  writer: Writer,
  email: string,
  password: string,
) {
  const passwordHash = await hashPassword(password);
  await signOut(writer, email, ({ sql }, id) =>
    updatePassword(sql, { id, passwordHash }),
  );
}

export const signOutUser = (writer: Writer, email: string) =>
  signOut(writer, email);

export const removeUser = (writer: Writer, email: string) =>
  signOut(writer, email, ({ sql }, id) => deleteUser(sql, { id }));
