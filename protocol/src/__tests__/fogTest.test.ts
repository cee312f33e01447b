import { expect, test } from 'vitest';

import { fogTestBlock } from '..';

const READY = { canister: 'ok', enabled: true, status: 'ready' };

test.each([{}, { canister: 'low' }])(
  'a ready unit with %j may be fired',
  (facts) => {
    expect(fogTestBlock({ ...READY, ...facts })).toBeUndefined();
  },
);

test.each([
  [{ canister: 'missing' }, /canister/],
  [{ enabled: false }, /disabled/],
  [{ status: 'heating' }, /heating/],
  [{ status: 'firing' }, /firing/],
  [{ status: 'fault' }, /fault/],
  [{ status: 'unknown' }, /unknown/],
])('a unit with %j is blocked, with the reason', (facts, reason) => {
  expect(fogTestBlock({ ...READY, ...facts })).toMatch(reason);
});
