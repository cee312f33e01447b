import { request, signInPhone } from '@remote-alarm/testkit';
import { testWorld } from '@remote-alarm/testkit/vitest';
import { expect, onTestFinished, test } from 'vitest';

import { press, spawnRelay } from './support';

const clusterKey = 'a test key of thirty-two characters or more';
const OPEN = { action: 'open' };

test('a holder whose node is killed takes the keypad back at once, without the old digits', async () => {
  const world = await testWorld({ clusterKey });
  const { panel, phone: tablet, site, user } = await world.household();
  const doomed = await spawnRelay({ clusterKey, store: world.store });
  const phone = await signInPhone(doomed.url, user);
  onTestFinished(() => void phone.socket.close());
  const { sessionId } = await phone.command(site.id, 'keypad', OPEN);
  press(world, phone, sessionId, 1, '1');
  await phone.awaitPush('keypad:display', { seq: 1 });

  await doomed.kill();

  expect((await tablet.command(site.id, 'keypad', OPEN)).reason).toBe('busy');
  const commands = `${world.url}/sites/${site.id}/commands`;
  const { token } = phone.tokens;
  await request(
    commands,
    'POST',
    { id: 'again', kind: 'keypad', payload: OPEN },
    token,
  );
  await expect
    .poll(
      async () =>
        (await request(`${commands}/again`, 'GET', undefined, token)).body
          .status,
    )
    .toBe('acked');
  expect(panel.standIn.keypad.face().lines[1]).toBe('Unset');
});
