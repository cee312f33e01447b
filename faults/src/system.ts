import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openAdmin } from '@remote-alarm/relay';
import { signInPhone, startLink, until } from '@remote-alarm/testkit';
import { onTestFinished } from 'vitest';

import { STANDING_CODE } from '../../bridge/src/drivers/orisec/emulator';
import { startApp } from './app';
import { startPremises } from './premises';
import { service } from './service';

const USER = { email: 'owner@example.com', password: 'a long test password' };
const PANEL_IDS = ['PANEL001', 'PANEL002'];
const ACCESS_CODE = '246810';

/** A relay and two bridges as processes, their panels, the app and a script, each on its own link. */
export async function startSystem() {
  const folder = await mkdtemp(join(tmpdir(), 'remote-alarm-faults-'));
  // Vitest runs these last to first.
  onTestFinished(() => rm(folder, { force: true, recursive: true }));

  const dataDir = join(folder, 'relay');
  const admin = await openAdmin({ dataDir });
  await admin.addUser(USER.email, USER.password);
  const secrets = await Promise.all(
    PANEL_IDS.map((id) => admin.addPanel(id, ACCESS_CODE)),
  );
  await admin.close();

  const relay = service(['serve', '--data', dataDir, '--port', '0']);
  onTestFinished(relay.kill);
  relay.start();
  await until(relay.port, 'the relay to listen');

  async function newLink() {
    const link = await startLink(relay.port);
    onTestFinished(link.stop);
    return link;
  }
  const [appLink, scriptLink] = [await newLink(), await newLink()];
  const script = await signInPhone(scriptLink.url, USER);
  onTestFinished(() => void script.socket.close());

  async function addSite(panelId: string, index: number) {
    const [link, premises] = [await newLink(), await startPremises()];
    onTestFinished(premises.stop);
    const { body } = await script.call('POST', '/sites', {
      accessCode: ACCESS_CODE,
      kind: 'premises',
      name: panelId,
      panelId,
    });
    const options = {
      address: premises.address,
      data: join(folder, panelId),
      driver: 'orisec',
      panel: panelId,
      relay: link.url,
      'time-zone': 'UTC',
    };
    const bridge = service(
      [
        'bridge',
        ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
      ],
      {
        REMOTE_ALARM_BRIDGE_SECRET: secrets[index],
        REMOTE_ALARM_PANEL_CODE: STANDING_CODE,
      },
    );
    onTestFinished(bridge.kill);
    bridge.start();
    await script.online(body.id);
    return { ...premises, bridge, id: body.id, link, name: panelId };
  }
  const sites = await Promise.all(PANEL_IDS.map(addSite));

  const app = await startApp(
    { ...USER, relayUrl: appLink.url },
    sites.map(({ id }) => id),
  );
  onTestFinished(app.stop);
  return { app: app.runtime, appLink, relay, script, scriptLink, sites };
}

export type System = Awaited<ReturnType<typeof startSystem>>;
export type Site = System['sites'][number];
