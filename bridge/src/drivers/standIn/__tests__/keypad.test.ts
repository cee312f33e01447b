import { keypadFaceSchema, KEYS } from '@remote-alarm/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { actor, standIn } from './rig';

function atKeypad(settings) {
  const rig = standIn(settings);
  const judged = [];
  let face;
  const take = (who = actor) =>
    rig.panel.keypad.take(who, {
      codeJudged: (accepted) => judged.push(accepted),
      display: (next) => (face = next),
    });
  return {
    ...rig,
    face: () => face,
    judged,
    release: take(),
    /** The display as its holder last saw it, without padding. */
    shown: () => face.lines.join(' / ').replaceAll(/ +/g, ' '),
    take,
    type: (keys) =>
      keys
        .split(' ')
        .flatMap((word) => (/^\d+$/.test(word) ? [...word] : word))
        .forEach((key) => rig.panel.keypad.press(key)),
  };
}

test('at rest it shows the name, the time and the state', () => {
  const { face, panel, shown } = atKeypad();
  expect(shown()).toMatch(/^Home \d\d:\d\d \/ Unset$/);
  expect(face().lamps).toEqual({ fault: false, ready: true, set: false });

  panel.wall({ action: 'set', areaIds: [2] });
  panel.configure({ mains: false });
  expect(shown()).toMatch(/1 of 2 areas set$/);
  expect(face().lamps).toEqual({ fault: true, ready: false, set: true });
});

test('a masked code sets, unsets and part sets in the holder’s name', () => {
  const { area, events, judged, shown, type } = atKeypad();
  type('0129 left 3');
  expect(shown()).toBe('Enter code / ****');
  type('yes');
  expect(area().arm).toBe('set');
  type('0123 yes 0123 B');
  expect(shown()).toMatch(/Part set B$/);
  expect(events('unset')).toMatchObject([{ actor }]);
  expect(judged).toEqual([true, true, true]);
});

test('no code, a short code and a long code all leave it set', () => {
  const { area, clock, judged, panel, shown, type } = atKeypad();
  panel.wall({ action: 'set' });
  type('yes 123 yes 01230 yes');
  expect(shown()).toBe('Wrong code / Try again');
  clock.jump(3000);
  expect(shown()).toMatch(/Set$/);
  expect([area().arm, judged]).toEqual(['set', [false, false]]);
});

test('it counts exit and entry time down, then names the alarm’s cause', () => {
  const { clock, panel, shown, type } = atKeypad({ exitSeconds: 600 });
  type('0123 yes');
  clock.jump(300_000);
  expect(shown()).toMatch(/^Exit time (?:300|2\d\d)s \/ Please leave now$/);
  clock.jump(300_000);
  panel.setZone(1, 'open');
  expect(shown()).toMatch(/^Entry time \d+s \/ Enter code to unset$/);
  clock.jump(30_000);
  expect(shown()).toBe('ALARM House / Front door');
  type('0123 yes');
  expect(shown()).toMatch(/Unset, needs reset$/);
});

test('five wrong codes lock out that person alone for 90 s, reopened or not', () => {
  const { area, clock, shown, take, type } = atKeypad();
  type('9 yes 9 yes 9 yes 9 yes 9 yes');
  take();
  type('0123 yes');
  expect(shown()).toMatch(/^Keypad locked \/ Wait \d+s$/);
  expect(area().arm).toBe('unset');

  take({ name: 'bob@example.com', via: 'app' });
  expect(shown()).toMatch(/Unset$/);
  take();
  clock.jump(90_000);
  type('0123 yes');
  expect(area().arm).toBe('set');
});

test('the menu finds an open zone and omits it, and then the panel sets', () => {
  const { area, panel, shown, type } = atKeypad();
  panel.setZone(3, 'open');
  type('0123 yes');
  expect(shown()).toBe('Not set: zone 3 / Kitchen window');
  type('menu yes');
  expect(shown()).toBe('Zone 3 Open / Kitchen window');
  type('no down yes down yes');
  expect(shown()).toBe('Zone 3 Omitted / Kitchen window');
  type('menu 0123 yes');
  expect(area().arm).toBe('set');
});

test('the menu switches an output and reads the log, newest first', () => {
  const { panel, shown, type } = atKeypad();
  panel.setZone(2, 'active');
  type('menu up up yes yes');
  expect(shown()).toBe('Output 1 On / Porch light');
  type('left down yes');
  expect(shown()).toMatch(/Output > \/ Porch light switched$/);
  type('right');
  expect(shown()).toMatch(/on by$/);
  type('down');
  expect(shown()).toMatch(/Zone > \/ Hall \(zone 2\) active$/);
});

test.each(['01', 'menu down yes'])(
  'letting go after "%s" leaves nothing for the next person',
  (keys) => {
    const { panel, release, type } = atKeypad();
    type(keys);
    release();
    expect(panel.keypad.face().lines[1]).toBe('Unset');
  },
);

test('whatever is pressed, the face fits the display and nothing unsets without the code', () => {
  const withoutZero = KEYS.filter((key) => key !== '0');
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...withoutZero), { size: 'medium' }),
      (keys) => {
        const { arms, face, panel, zone } = atKeypad();
        panel.wall({ action: 'set' });
        for (const key of keys) {
          panel.keypad.press(key);
          const { lines } = keypadFaceSchema.parse(face());
          expect(lines.map((line) => line.length <= 20)).toEqual([true, true]);
        }
        expect([...arms(), zone(2)]).toEqual(['set', 'set', 'closed']);
      },
    ),
    { numRuns: 60, seed: 4 },
  );
});
