import { Settings } from 'luxon';

import { agoText, dayText, whenText } from '../time';

beforeAll(() => {
  Settings.defaultLocale = 'en-GB';
  Settings.defaultZone = 'Europe/London';
});

// The morning after the clocks went forward, so yesterday had 23 hours.
const NOW = Date.parse('2026-03-30T08:00:00Z');

it.each([
  ['2026-03-29T23:30:00Z', 'Today', '00:30'],
  ['2026-03-29T00:10:00Z', 'Yesterday', 'yesterday 00:10'],
  ['2026-03-28T23:50:00Z', 'Saturday 28 March', '28 Mar 23:50'],
])('places %s in the device’s own day', (time, day, when) => {
  expect(dayText(time, NOW)).toBe(day);
  expect(whenText(time, NOW)).toBe(when);
});

it('names the year only when it is another', () => {
  expect(whenText('2025-12-31T12:00:00Z', NOW)).toBe('31 Dec 2025 12:00');
});

it.each([
  ['2026-03-30T08:00:20Z', 'just now'],
  ['2026-03-30T07:01:00Z', '59 min ago'],
  ['2026-03-30T07:00:00Z', '08:00'],
])('tells how long ago %s was', (time, words) => {
  expect(agoText(time, NOW)).toBe(words);
});
