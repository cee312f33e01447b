import { expect, test } from 'vitest';

import { blocksSetting, responseTo } from '../panel/zoneRules';

const WATCHES = ['off', 'armed', 'passing'];
const TYPES = ['entry', 'interior', 'perimeter', '24h', 'fire', 'panic'];
const responses = (type, state) =>
  WATCHES.map((watch) => responseTo(type, state, watch));

test.each([
  ['entry', 'none', 'entry', 'none'],
  ['interior', 'none', 'alarm', 'none'],
  ['perimeter', 'none', 'alarm', 'alarm'],
  ['24h', 'alarm', 'alarm', 'alarm'],
  ['fire', 'alarm', 'alarm', 'alarm'],
  ['panic', 'alarm', 'alarm', 'alarm'],
])(
  'a disturbed %s zone gives %s while unset, %s while set and %s in entry time',
  (type, ...expected) => {
    expect(responses(type, 'open')).toEqual(expected);
    expect(responses(type, 'active')).toEqual(expected);
  },
);

test.each(TYPES)('a %s zone’s tamper alarms only while armed', (type) => {
  expect(responses(type, 'tamper')).toEqual(['none', 'alarm', 'alarm']);
  expect(blocksSetting(type, 'tamper', { exitTime: true })).toBe(true);
});

test.each(['closed', 'fault', 'omitted'])(
  'a %s zone neither alarms nor blocks',
  (state) => {
    for (const type of TYPES) {
      expect(responses(type, state)).toEqual(['none', 'none', 'none']);
      expect(blocksSetting(type, state, { exitTime: false })).toBe(false);
    }
  },
);

test('only an entry zone may be open at the start of exit time', () => {
  const allowed = (exitTime) =>
    TYPES.filter((type) => !blocksSetting(type, 'open', { exitTime }));
  expect(allowed(true)).toEqual(['entry']);
  expect(allowed(false)).toEqual([]);
});
