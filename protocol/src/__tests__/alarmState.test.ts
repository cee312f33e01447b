import fc from 'fast-check';
import { expect, test } from 'vitest';

import { areaState, panelAreaSchema, sitePartSetLevel, siteState } from '..';

const area = (facts = {}) => ({
  alarm: false,
  arm: 'unset',
  faults: [],
  id: 1,
  name: 'House',
  needsReset: false,
  ...facts,
});
const SET = area({ arm: 'set' });
const partSet = (partSetLevel) => area({ arm: 'partSet', partSetLevel });

test.each([
  [{}, 'unset'],
  [{ phase: 'exit' }, 'unset'],
  [{ arm: 'set', phase: 'entry' }, 'set'],
  [{ faults: ['Battery'] }, 'fault'],
  [{ arm: 'set', faults: ['Battery'] }, 'set'],
  [{ alarm: true }, 'alarm'],
  [{ alarm: true, arm: 'unknown' }, 'alarm'],
  [{ arm: 'unknown', faults: ['Battery'] }, 'unknown'],
])('an area with %j is %s', (facts, state) => {
  expect(areaState(area(facts))).toBe(state);
});

test.each([
  ['no areas yet', [], 'unknown'],
  ['all unset', [area(), area()], 'unset'],
  ['all set', [SET, SET], 'set'],
  ['one of two set', [area(), SET], 'partSet'],
  ['a fault beside a set area', [area({ faults: ['Mains'] }), SET], 'partSet'],
  ['a fault while unset', [area({ faults: ['Mains'] }), area()], 'fault'],
  [
    'one area in alarm',
    [area({ arm: 'unknown' }), area({ alarm: true })],
    'alarm',
  ],
  ['one unknown area', [SET, area({ arm: 'unknown' })], 'unknown'],
])('a site with %s', (_name, areas, state) => {
  expect(siteState(areas)).toBe(state);
});

test('a site reads Set or Unset only when every area does', () => {
  const anyArea = fc
    .record({
      alarm: fc.boolean(),
      arm: fc.constantFrom('unset', 'set', 'partSet', 'unknown'),
    })
    .map(area);
  fc.assert(
    fc.property(fc.array(anyArea, { maxLength: 4, minLength: 1 }), (areas) => {
      for (const state of ['set', 'unset']) {
        expect(siteState(areas) === state).toBe(
          areas.every(({ alarm, arm }) => !alarm && arm === state),
        );
      }
    }),
    { numRuns: 500, seed: 1 },
  );
});

test('a site takes a part-set level only when no area is unset and none disagrees', () => {
  expect(sitePartSetLevel([partSet('B'), partSet('B'), SET])).toBe('B');
  expect(sitePartSetLevel([partSet('B'), partSet('A')])).toBeUndefined();
  expect(sitePartSetLevel([partSet('B'), area()])).toBeUndefined();
});

test('an arm state from a newer panel reads unknown, never unset', () => {
  expect(siteState([panelAreaSchema.parse(area({ arm: 'stay' }))])).toBe(
    'unknown',
  );
});
