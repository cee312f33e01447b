import type { Admin } from '@remote-alarm/relay';
import type { StoreOptions } from '../relayStore';

import { panelIdSchema } from '@remote-alarm/protocol';
import { Command } from 'commander';

import { parsedBy } from '../options';
import { print } from '../output';
import { printList, storeCommand, withAdmin } from '../relayStore';
import { readSecret } from '../secrets';

const readAccessCode = () =>
  readSecret('The remote access code', 'REMOTE_ALARM_ACCESS_CODE');

const forPanel = (
  name: string,
  description: string,
  act: (admin: Admin, panelId: string) => Promise<void>,
) =>
  storeCommand(name, description)
    .argument(
      '<panel-id>',
      '6 to 20 letters and digits',
      parsedBy(panelIdSchema),
    )
    .action((panelId: string, options: StoreOptions) =>
      withAdmin(options, (admin) => act(admin, panelId)),
    );

export const panelCommand = () =>
  new Command('panel')
    .description('enrol and manage panels')
    .addCommand(
      forPanel(
        'add',
        "enrol a panel; reads its access code and prints the bridge's secret",
        async (admin, panelId) =>
          print(await admin.addPanel(panelId, await readAccessCode())),
      ),
    )
    .addCommand(
      storeCommand('list', 'list the panels').action(
        async (options: StoreOptions) => {
          const panels = await withAdmin(options, (admin) =>
            admin.listPanels(),
          );
          printList(
            options,
            ['Panel ID', 'Users', 'Link', 'Last seen'],
            panels.map(({ id, lastSeen, online, sites }) => [
              id,
              String(sites),
              online ? 'online' : 'offline',
              lastSeen ?? 'never',
            ]),
          );
        },
      ),
    )
    .addCommand(
      forPanel(
        'code',
        'set a new access code, which unlinks every user',
        async (admin, panelId) => {
          await admin.setAccessCode(panelId, await readAccessCode());
          print(
            `Changed the access code of ${panelId}. Its users must add the site again.`,
          );
        },
      ),
    )
    .addCommand(
      forPanel(
        'secret',
        'print a new bridge secret, and end the old one',
        async (admin, panelId) => print(await admin.rotateSecret(panelId)),
      ),
    )
    .addCommand(
      forPanel(
        'remove',
        'delete a panel, its log and its links',
        async (admin, panelId) => {
          await admin.removePanel(panelId);
          print(`Removed ${panelId}`);
        },
      ),
    );
