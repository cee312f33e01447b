import type { Haptics } from './types';

// Safari and desktop Firefox have no `vibrate`.
const buzz = (pattern: number[]) => () => void navigator.vibrate?.(pattern);

export const haptics: Haptics = {
  error: buzz([60, 60, 60, 60, 60]),
  success: buzz([30]),
  tap: buzz([10]),
  warning: buzz([40, 80, 40]),
};
