import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { atKeypad, displayShows, touch, type } from '../../../../jest/atKeypad';
import { device } from '../../../../jest/device';

test('a code typed with two thumbs sets the panel, each key going as it is touched', async () => {
  const { keysReach } = await atKeypad();
  expect(screen.getByLabelText('Ready lamp on')).toBeOnTheScreen();

  const lifts = [touch('1'), touch('2')];
  await keysReach(['1', '2']);
  await displayShows('Enter code. 2 digits');
  lifts.forEach((lift) => lift());
  type('3', '4', 'yes');

  await displayShows(/Set$/);
  expect(screen.getByLabelText('Set lamp on')).toBeOnTheScreen();
  expect(device.haptics.felt).toEqual(Array(5).fill('impactLight'));
});

test('a held arrow repeats until it is lifted, and a held digit does not', async () => {
  const { app, keysAtPanel, keysReach } = await atKeypad();
  const liftDigit = touch('5');
  await displayShows('1 digit');
  await app.advance(2000);
  liftDigit();
  await keysReach(['5']);

  const liftArrow = touch('down');
  await waitFor(async () =>
    expect((await keysAtPanel()).slice(1, 4)).toEqual(['down', 'down', 'down']),
  );
  liftArrow();
  type('no');
  await displayShows(/Home/);
  await app.advance(2000);
  expect((await keysAtPanel()).at(-1)).toBe('no');
});

test('a held arrow does not run ahead of a slow panel', async () => {
  const { app, world } = await atKeypad();
  const sendKey = jest.spyOn(app.runtime.link, 'sendKey');
  await world.link.stall();
  touch('down');
  await app.advance(2000);
  expect(sendKey).toHaveBeenCalledTimes(1);
});

test('a screen reader can press keys by name, and hears the display but not each tick', async () => {
  const { app, panel } = await atKeypad();
  const heard = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const said = (words) =>
    heard.mock.calls.filter(([text]) => words.test(text)).length;
  await panel.standIn.configure({ exitSeconds: 600 });

  for (const name of ['1', '2', '3', '4']) {
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction');
  }
  await waitFor(() => expect(said(/^Enter code. 4 digits$/)).toBe(1));
  fireEvent(screen.getByRole('button', { name: 'Yes' }), 'accessibilityTap');
  await waitFor(() => expect(said(/^Exit time/)).toBe(1));

  await app.advance(11_000);
  await displayShows(/Exit time, 5[0-8]\ds/);
  expect(said(/^Exit time/)).toBe(1);
});

test('a key press draws that key and the display again, and nothing else', async () => {
  await atKeypad();
  const natives = (root) =>
    root.findAll(({ type }) => typeof type === 'string');
  const before = new Map(
    natives(screen.root).map((node) => [node, node.props]),
  );

  touch('7');
  await displayShows('1 digit');

  const key = screen.getByTestId('key-7');
  const display = screen.getByTestId('keypad-display');
  const allowed = [
    ...natives(display),
    ...natives(key),
    // The gesture detector's own view.
    natives(screen.root).findLast(
      (node) => node !== key && natives(node).includes(key),
    ),
  ];
  const redrawn = natives(screen.root).filter(
    (node) => before.get(node) !== node.props,
  );
  expect(redrawn.includes(key) && redrawn.includes(display)).toBe(true);
  expect(
    redrawn.filter((node) => !allowed.includes(node)).map(({ type }) => type),
  ).toEqual([]);
});

test('keys and display text reach no action, storage, log or crash report', async () => {
  const { app, world } = await atKeypad();
  const actions = [];
  app.runtime.listen({
    effect: (action) => void actions.push(action),
    predicate: () => true,
  });

  type('9', '0', '8', '1');
  await displayShows('Enter code. 4 digits');
  await act(() => app.runtime.persistor.flush());

  const kept = JSON.stringify([
    actions,
    app.state(),
    [...device.storage.rows],
    device.crashReports,
    await world.logs(),
  ]);
  expect(kept).not.toMatch(/Enter code|\*{4}|"key\\*":\\*"\d|"9081/);
});
