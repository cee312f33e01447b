/** The limits that a caller may override. docs/relay.md lists them all. */
export const DEFAULT_LIMITS = {
  bodyBytes: 32 * 1024,
  bridgeMessagesPerSecond: 500,
  commandsPerMinute: 6000,
  keysPerSecond: 50,
  phoneMessagesPerSecond: 50,
  requestsPerMinute: 12_000,
  signInsPerMinute: 300,
  sitesPerPanel: 100,
  sitesPerUser: 500,
  socketMessageBytes: 1024 * 1024,
  socketsPerUser: 100,
  unsetsPerMinute: 6000,
};
export type Limits = typeof DEFAULT_LIMITS;
