export interface BridgeLimits {
  /** Keys that one keypad session may send within a key's deadline. */
  keyBurst: number;
  /** Events kept for a relay that cannot be reached. */
  outboxEvents: number;
}

export const DEFAULT_LIMITS: BridgeLimits = {
  keyBurst: 120,
  outboxEvents: 20_000,
};
