import { useWindowDimensions } from 'react-native';

import { BREAKPOINT } from '@/assets/theme';

export function useBreakpoint() {
  const { fontScale, width } = useWindowDimensions();
  return {
    /** A small phone, or large text: put side-by-side things one above the other. */
    isNarrow: width / fontScale < BREAKPOINT.narrow,
    isWide: width >= BREAKPOINT.wide,
  };
}
