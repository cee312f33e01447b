import { waitFor } from '@testing-library/react-native';

import { launchDashboard } from '../../../screens/Dashboard/__tests__/dashboard';

test('a fog test whose reply is lost, asked for twice, fires once and is acked', async () => {
  const { app, commandsSeen, site, world } = await launchDashboard();
  await world.link.stall({ direction: 'fromRelay', only: 'http' });
  const fire = () =>
    app.runtime.commands.send(site.id, {
      kind: 'fog',
      payload: { action: 'test', seconds: 3, unitId: 'fog-1' },
    });

  const [first, second] = await Promise.all([fire(), fire()]);

  expect(first.status).toBe('acked');
  expect(second).toBe(first);
  expect(await commandsSeen()).toEqual(['fog']);
});

test("a proxy's error page is no refusal: the outcome stays unknown and nothing is resent", async () => {
  const { app, commandsSeen, site, world } = await launchDashboard();
  const path = `/sites/${site.id}/commands`;
  await world.link.answerWith({ body: 'Forbidden', path, status: 403 });

  const outcome = app.runtime.commands.send(site.id, {
    kind: 'set',
    payload: {},
  });
  await waitFor(async () =>
    expect(await world.link.requests()).toContain(`POST ${path}`),
  );
  await world.link.restore();
  await app.advance(15_000);

  expect((await outcome).status).toBe('timeout');
  expect(await commandsSeen()).toEqual([]);
});
