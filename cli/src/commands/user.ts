import type { Admin } from '@remote-alarm/relay';
import type { StoreOptions } from '../relayStore';

import { emailSchema } from '@remote-alarm/protocol';
import { Command } from 'commander';

import { parsedBy } from '../options';
import { print } from '../output';
import { printList, storeCommand, withAdmin } from '../relayStore';
import { readSecret } from '../secrets';

const readPassword = () => readSecret('The password', 'REMOTE_ALARM_PASSWORD');

const forUser = (
  name: string,
  description: string,
  act: (admin: Admin, email: string) => Promise<void>,
) =>
  storeCommand(name, description)
    .argument('<email>', "the account's email address", parsedBy(emailSchema))
    .action((email: string, options: StoreOptions) =>
      withAdmin(options, (admin) => act(admin, email)),
    );

export const userCommand = () =>
  new Command('user')
    .description('manage accounts')
    .addCommand(
      forUser(
        'add',
        'make an account; reads the password',
        async (admin, email) => {
          await admin.addUser(email, await readPassword());
          print(`Added ${email}`);
        },
      ),
    )
    .addCommand(
      storeCommand('list', 'list the accounts').action(
        async (options: StoreOptions) => {
          const users = await withAdmin(options, (admin) => admin.listUsers());
          printList(
            options,
            ['Email', 'Sites', 'Devices'],
            users.map(({ email, signIns, sites }) => [
              email,
              String(sites),
              String(signIns),
            ]),
          );
        },
      ),
    )
    .addCommand(
      forUser(
        'password',
        'set a new password, and sign out every device',
        async (admin, email) => {
          await admin.setPassword(email, await readPassword());
          print(`Changed the password of ${email}`);
        },
      ),
    )
    .addCommand(
      forUser('sign-out', 'sign out every device', async (admin, email) => {
        await admin.signOutUser(email);
        print(`Signed out ${email} everywhere`);
      }),
    )
    .addCommand(
      forUser(
        'remove',
        'delete an account and its sites',
        async (admin, email) => {
          await admin.removeUser(email);
          print(`Removed ${email}`);
        },
      ),
    );
