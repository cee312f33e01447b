import fc from 'fast-check';

import { BARS, holdsTokens, MAX_FAILURES, nextGate, STARTING } from '../gate';

const OUTCOMES = [
  'broken',
  'cancelled',
  'failed',
  'fallback',
  'gone',
  'lockedOut',
  'notEnrolled',
  'released',
  'sensorBusy',
];
const plain = (type) => fc.constant({ type });
const anyEvent = fc.oneof(
  {
    arbitrary: fc.record({
      outcome: fc.constantFrom(...OUTCOMES),
      type: fc.constant('readEnded'),
    }),
    weight: 6,
  },
  {
    arbitrary: fc.constant({ outcome: 'failed', type: 'readEnded' }),
    weight: 6,
  },
  { arbitrary: plain('readStarted'), weight: 10 },
  { arbitrary: plain('stayedAway'), weight: 4 },
  fc.record({ offer: fc.boolean(), type: fc.constant('passwordAccepted') }),
  ...['lapsed', 'offerAnswered', 'passwordChosen', 'relaunch', 'signedOut'].map(
    plain,
  ),
);

/** A relaunch keeps what the record keeps. */
function apply(gate, event) {
  if (event.type !== 'relaunch') {
    return nextGate(gate, event);
  }
  return gate.phase === 'signedOut'
    ? nextGate(STARTING, { type: 'signedOut' })
    : nextGate(STARTING, { ...gate, type: 'accountFound' });
}

const LOCKED = nextGate(STARTING, { failures: 0, type: 'accountFound' });

function forEveryStep(check) {
  fc.assert(
    fc.property(
      fc.array(anyEvent, { maxLength: 80, size: 'max' }),
      (events) => {
        const memory = {};
        events.reduce((before, event) => {
          const after = apply(before, event);
          check({ after, before, event, memory });
          return after;
        }, LOCKED);
      },
    ),
    { numRuns: 500, seed: 20_270_106 },
  );
}

const isPassword = (event) => event.type === 'passwordAccepted';

it('opens only for a password, or for a read that it asked for and that succeeded', () => {
  let openings = 0;
  forEveryStep(({ after, before, event }) => {
    if (holdsTokens(after) && !holdsTokens(before)) {
      openings += 1;
      const read = before.phase === 'prompting' && event.outcome === 'released';
      expect(read || isPassword(event)).toBe(true);
    }
  });
  expect(openings).toBeGreaterThan(500);
});

it('prompts no more after three failures, until a password has been given', () => {
  let barredSteps = 0;
  forEveryStep(({ after, before, event, memory }) => {
    if (holdsTokens(after) || after.phase === 'signedOut') {
      memory.failures = 0;
    } else if (before.phase === 'prompting' && event.outcome === 'failed') {
      memory.failures = (memory.failures ?? 0) + 1;
    }
    if (memory.failures >= MAX_FAILURES) {
      barredSteps += 1;
      expect(after.phase).toBe('password');
    }
  });
  expect(barredSteps).toBeGreaterThan(0);
});

it.each(BARS)('does not prompt while barred as %s', (bar) => {
  const gate = nextGate(STARTING, { bar, failures: 0, type: 'accountFound' });

  expect(nextGate(gate, { type: 'readStarted' })).toEqual(gate);
  expect(gate).toMatchObject({ phase: 'password', reason: bar });
});
