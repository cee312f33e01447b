export type HapticKind = 'error' | 'success' | 'tap' | 'warning';
export type Haptics = Record<HapticKind, () => void>;
