import type { GuessRule } from '../shared/guesses';

import { belowLimitAt } from '../shared/guesses';

const WINDOW_MS = 15 * 60_000;
const FREE_GUESSES = 5;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
const GUESSES_AN_ADDRESS = 100;
const GUESSES_UNDER_SIEGE = 50;

function afterBackOff(failures: number[]) {
  const doublings = failures.length - FREE_GUESSES;
  const wait = Math.min(FIRST_WAIT_MS * 2 ** doublings, LONGEST_WAIT_MS);
  return doublings < 0 ? 0 : (failures.at(-1) ?? 0) + wait;
}

const tally = (...key: string[]) => ({
  key: key.join(' '),
  windowMs: WINDOW_MS,
});

/** A device that has signed in before answers only for its own mistakes. */
export const fromKnownDevice = (signInId: string): GuessRule => ({
  openAt: ([own = []]) => afterBackOff(own),
  tallies: [tally('device', signInId)],
  what: 'passwords',
});

/**
 * Every wait falls on the address that guessed wrong, so a stranger cannot lock the owner
 * out. While many addresses guess at one account, each gets one try a window.
 */
export const fromAddress = (address: string, email: string): GuessRule => ({
  openAt: ([own = [], ofAddress = [], ofAccount = []]) =>
    Math.max(
      ofAccount.length >= GUESSES_UNDER_SIEGE
        ? belowLimitAt(own, 1, WINDOW_MS)
        : afterBackOff(own),
      belowLimitAt(ofAddress, GUESSES_AN_ADDRESS, WINDOW_MS),
    ),
  tallies: [
    tally('guesser', address, email),
    tally('address', address),
    tally('account', email),
  ],
  what: 'passwords',
});
