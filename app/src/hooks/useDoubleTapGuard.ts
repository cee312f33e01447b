import { useRef } from 'react';

import { useRuntime } from '@/runtime/context';

const DOUBLE_TAP_MS = 500;

/**
 * For a control that does the opposite next time. A quick panel answers between the two halves of a
 * double tap, and the second would undo the first. The result says whether a tap is such a half.
 */
export function useDoubleTapGuard() {
  const { clock } = useRuntime();
  const lastTapAt = useRef(Number.NEGATIVE_INFINITY);
  return () => {
    const isSecondHalf = clock.monotonic() - lastTapAt.current < DOUBLE_TAP_MS;
    if (!isSecondHalf) {
      lastTapAt.current = clock.monotonic();
    }
    return isSecondHalf;
  };
}
