import type { Cancel, Clock } from '@remote-alarm/protocol';
import type { KeyInput } from './keyInput';
import type { KeypadSession } from './session';

import { announce } from '@/services/announce';

/** Fast typing is read out once, when it pauses. */
const PAUSE_MS = 350;

/** The display as words: a row of stars is counted, and padding becomes a pause. */
export const spokenLines = (lines: readonly string[]) =>
  lines
    .map((line) =>
      line
        .trim()
        .replaceAll(/\*+/g, ({ length }) =>
          length === 1 ? '1 digit' : `${length} digits`,
        )
        .replaceAll(/\s{2,}/g, ', '),
    )
    .filter(Boolean)
    .join('. ');

const withoutNumbers = (words: string) => words.replaceAll(/\d+/g, '');

/** Reads out changes of the display, but not each tick of its clock or of a countdown. */
export function narrateDisplay(
  { face }: KeypadSession,
  { held }: KeyInput,
  clock: Clock,
): Cancel {
  let cancelTimer: Cancel | undefined;
  let keyed = false;
  let shown = '';

  const stops = [
    held.subscribe(() => (keyed ||= held.get().length > 0)),
    face.subscribe(() => {
      const words = spokenLines(face.get()?.lines ?? []);
      const isNews = keyed
        ? words !== shown
        : withoutNumbers(words) !== withoutNumbers(shown);
      shown = words;
      if (isNews) {
        cancelTimer?.();
        cancelTimer = clock.after(PAUSE_MS, () => {
          keyed = false;
          if (shown) {
            announce(shown);
          }
        });
      }
    }),
    () => cancelTimer?.(),
  ];
  return () => stops.forEach((stop) => stop());
}
